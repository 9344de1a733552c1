import type {ReactNode} from 'react';

import {useErrorMessage} from '../hooks/app/useErrorMessage';
import {ErrorState} from './ErrorState';
import {ScrollContainer} from './ScrollContainer';
import {SkeletonList} from './Skeleton';

interface QueryFallbackProps {
  query: {error: Error | null; refetch: () => unknown};
  skeleton?: ReactNode;
}

/** A screen's body while its query has no data: a skeleton, or the error with Retry. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
}: QueryFallbackProps) {
  const getErrorMessage = useErrorMessage();

  return (
    <ScrollContainer>
      {query.error ? (
        <ErrorState
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      ) : (
        skeleton
      )}
    </ScrollContainer>
  );
}
