import { useRef } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';

/** Submits a form whose write is queued. Only the first valid submission counts. */
export function useSingleSubmit<Values extends FieldValues>(
  handleSubmit: UseFormHandleSubmit<Values, Values>,
  onSubmit: (values: Values) => void,
): () => Promise<unknown> {
  const isSubmittedRef = useRef(false);
  return handleSubmit(values => {
    if (!isSubmittedRef.current) {
      isSubmittedRef.current = true;
      onSubmit(values);
    }
  });
}
