import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CascadeRead,
  useWithdrawCascadeMutation,
} from '../../api/generated';
import { showToast } from '../../utils/toasts';
import { OnlineConfirmSheet } from '../ui/ConfirmSheet';
import { MenuButton } from '../ui/MenuButton';

export function CascadeMenu({ cascade }: { cascade: CascadeRead }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawCascade] = useWithdrawCascadeMutation();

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
        <OnlineConfirmSheet
          title={t('cascades.withdrawTitle')}
          message={t('cascades.withdrawMessage')}
          confirmLabel={t('cascades.withdraw')}
          onConfirm={withdrawAndClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
