import {
  type FieldPath,
  type FieldValues,
  get,
  type UseFormReturn,
} from 'react-hook-form';

import { isApiError } from '../api/errors';
import { describeError } from '../i18n/describeError';
import { useOnlineAction } from './useOnlineAction';

/**
 * Submits a form that needs a connection. A server error shows at its field when the form has
 * that field, and is otherwise returned as `formError`.
 */
export function useOnlineSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  const [runAction, isSubmitting] = useOnlineAction(error => {
    const field = isApiError(error) ? error.fields[0]?.field : undefined;
    const isFormField = field && get(form.getValues(), field) !== undefined;
    form.setError(isFormField ? (field as FieldPath<Values>) : 'root', {
      message: describeError(error),
    });
  });
  return {
    submitForm: form.handleSubmit(values => runAction(() => onSubmit(values))),
    isSubmitting,
    formError: form.formState.errors.root?.message,
  };
}
