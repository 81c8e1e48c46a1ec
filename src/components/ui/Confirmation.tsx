import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Text } from './Text';

export interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** The body of a sheet that asks before a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </>
  );
}
