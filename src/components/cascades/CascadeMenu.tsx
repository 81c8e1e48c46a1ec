import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CascadeRead,
  useWithdrawCascadeMutation,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { showToast } from '../../utils/toasts';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { MenuButton } from '../ui/MenuButton';

export function CascadeMenu({ cascade }: { cascade: CascadeRead }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawCascade] = useWithdrawCascadeMutation();
  const [runAction, isRunning] = useOnlineAction();

  async function withdrawAndClose() {
    await withdrawCascade({ cascadeId: cascade.id }).unwrap();
    setIsConfirming(false);
    showToast(t('cascades.withdrawnToast'));
  }

  return (
    <>
      <MenuButton
        title={cascade.title}
        items={[
          {
            icon: 'cancel',
            label: t('cascades.withdraw'),
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('cascades.withdrawTitle')}
          message={t('cascades.withdrawMessage')}
          confirmLabel={t('cascades.withdraw')}
          isBusy={isRunning}
          onConfirm={() => runAction(withdrawAndClose)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
