import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Input, type InputProps } from './Input';
import { Column } from './Stack';
import { Text } from './Text';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

export function ErrorText({ message }: { message?: string }) {
  return message ? (
    <Text role="alert" aria-live="polite" variant="meta" color="danger">
      {message}
    </Text>
  ) : null;
}

/** A label above any control, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps) {
  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </Column>
  );
}

interface TextFieldProps<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** A text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message} hint={hint}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
