import type {UseMutateFunction, UseMutationResult} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';

/**
 * A `mutate` that ignores calls while the mutation runs. `isPending` disables a
 * button only with the next render, which a double tap can precede.
 */
export function useExclusiveMutate<Result, Variables>({
  mutateAsync,
}: UseMutationResult<Result, Error, Variables>): UseMutateFunction<
  Result,
  Error,
  Variables
> {
  const isRunningRef = useRef(false);

  return useCallback(
    async (...parameters) => {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        await Promise.allSettled([mutateAsync(...parameters)]);
        isRunningRef.current = false;
      }
    },
    [mutateAsync],
  );
}
