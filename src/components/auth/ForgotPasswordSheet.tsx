import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRequestPasswordResetMutation } from '../../api/generated';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { emailInputProps, emailRule } from './emailField';

const schema = z.object({ email: emailRule });

export function ForgotPasswordSheet({
  email,
  onClose,
}: {
  email: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [requestReset, { isSuccess }] = useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email },
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    passwordResetCreate => requestReset({ passwordResetCreate }).unwrap(),
  );

  return (
    <Sheet
      title={t('passwords.resetTitle')}
      subtitle={t('passwords.resetHint')}
      onClose={onClose}
    >
      {isSuccess ? (
        <>
          <Notice
            tone="success"
            icon="email-check-outline"
            message={t('passwords.resetSent', {
              email: form.getValues('email'),
            })}
          />
          <Button
            variant="secondary"
            label={t('passwords.backToSignIn')}
            onPress={onClose}
          />
        </>
      ) : (
        <>
          {formError && <Notice message={formError} />}
          <TextField
            {...emailInputProps}
            control={form.control}
            name="email"
            label={t('signIn.email')}
          />
          <Button
            label={t('passwords.sendLink')}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      )}
    </Sheet>
  );
}
