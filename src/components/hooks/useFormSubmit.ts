import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage, UserError } from '@/types/errors';
import { useAction, type Action } from './useAction';

function isFieldName<Input extends FieldValues>(values: Input, name: string | null): name is FieldPath<Input> {
  return name !== null && name in values;
}

/** Validates `form` and calls `save`. A failure keeps the input and shows under its field, or else as `errors.root`. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): Action<[]> {
  function showError(error: unknown): void {
    const fieldName = error instanceof UserError ? error.field : null;
    const message = getErrorMessage(error);
    if (isFieldName(form.getValues(), fieldName)) form.setError(fieldName, { message }, { shouldFocus: true });
    else form.setError('root', { message });
  }
  return useAction(() => form.handleSubmit(save)(), showError);
}
