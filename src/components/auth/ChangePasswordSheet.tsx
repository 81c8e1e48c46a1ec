import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MIN_PASSWORD_LENGTH } from '../../config/limits';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { useAppDispatch } from '../../store/hooks';
import { changePassword } from '../../usecases/session';
import { showToast } from '../../utils/toasts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { PasswordField } from './PasswordField';

const describeLengthRule = () =>
  t('passwords.lengthRule', { minLength: MIN_PASSWORD_LENGTH });

const schema = z.object({
  currentPassword: z
    .string()
    .min(1, { error: () => t('signIn.passwordMissing') }),
  newPassword: z
    .string()
    .min(MIN_PASSWORD_LENGTH, { error: describeLengthRule }),
});

export function ChangePasswordSheet({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    async passwords => {
      await dispatch(changePassword(passwords));
      onClose();
      showToast(t('passwords.changedToast'));
    },
  );

  return (
    <Sheet
      title={t('passwords.change')}
      subtitle={t('passwords.changeHint')}
      hasTypedText={form.formState.isDirty}
      onClose={onClose}
    >
      {formError && <Notice message={formError} />}
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('passwords.current')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('passwords.new')}
        hint={describeLengthRule()}
        autoComplete="new-password"
      />
      <Button
        label={t('common.save')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
