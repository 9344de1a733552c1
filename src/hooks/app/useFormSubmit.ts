import type {UseMutationResult} from '@tanstack/react-query';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';

import {getErrorCode} from '../../services/ApiError';
import {useIsOffline} from '../connection/useIsOffline';
import {useErrorMessage} from './useErrorMessage';
import {useExclusiveMutate} from './useExclusiveMutate';

interface SubmitOptions<Values extends FieldValues> {
  /** The field at which an API error code is shown. */
  errorFields?: Partial<Record<string, FieldPath<Values>>>;
  onSuccess?: () => void;
}

/** Validates a form and sends it once. `formError` is a failure that no field shows. */
export function useFormSubmit<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  mutation: UseMutationResult<Result, Error, NoInfer<Values>>,
  {errorFields = {}, onSuccess}: SubmitOptions<Values> = {},
): {submitForm: () => void; formError: Error | null} {
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const mutate = useExclusiveMutate(mutation);

  const findErrorField = (error: Error | null) =>
    errorFields[getErrorCode(error) ?? ''];

  const showFieldError = (error: Error) => {
    const field = findErrorField(error);
    if (field !== undefined) {
      form.setError(field, {message: getErrorMessage(error)});
    }
  };

  const submitForm = () => {
    // The keyboard's return key submits even while the button is disabled.
    if (!isOffline) {
      void form.handleSubmit(values =>
        mutate(values, {onSuccess, onError: showFieldError}),
      )();
    }
  };

  return {
    submitForm,
    formError: findErrorField(mutation.error) ? null : mutation.error,
  };
}
