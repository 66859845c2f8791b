import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from './ApiError';

/** Puts the message of `error` on the field that the server rejected, or else on `formState.errors.root`. */
export function setFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.field : undefined;
  const name = field !== undefined && field in form.getValues() ? (field as Path<Values>) : 'root';
  form.setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
}
