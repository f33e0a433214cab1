// Shows the server's refusal of a form beside the fields that it names.
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '../services/apiError';

/** An error that names no field of `form` goes to `formState.errors.root`. */
export function setServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown
): void {
  const fieldErrors = Object.entries(
    error instanceof ApiError ? error.fieldErrors : {}
  ).filter(([name]) => name in form.getValues());
  for (const [name, message] of fieldErrors) {
    form.setError(
      name as FieldPath<Values>,
      { message },
      { shouldFocus: true }
    );
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
