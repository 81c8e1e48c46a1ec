import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextField } from '../ui/Field';
import { Column } from '../ui/Stack';
import { emailInputProps, emailRule } from './emailField';
import { ForgotPasswordSheet } from './ForgotPasswordSheet';
import { PasswordField } from './PasswordField';

const schema = z.object({
  email: emailRule,
  password: z.string().min(1, { error: () => t('signIn.passwordMissing') }),
});

interface PasswordSignInFormProps {
  isBusy: boolean;
  errorNotice: ReactNode;
  onSubmit(email: string, password: string): void;
}

export function PasswordSignInForm({
  isBusy,
  errorNotice,
  onSubmit,
}: PasswordSignInFormProps) {
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(({ email, password }) =>
    onSubmit(email, password),
  );

  return (
    <Card>
      <Column gap="lg">
        <TextField
          {...emailInputProps}
          control={control}
          name="email"
          label={t('signIn.email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('signIn.password')}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        {errorNotice}
        <Button
          label={t('signIn.submit')}
          isBusy={isBusy}
          onPress={submitForm}
        />
      </Column>
      <Button
        variant="link"
        label={t('passwords.forgot')}
        onPress={() => setIsResetOpen(true)}
      />
      {isResetOpen && (
        <ForgotPasswordSheet
          email={getValues('email')}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </Card>
  );
}
