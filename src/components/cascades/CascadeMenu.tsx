import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CascadeRead,
  useWithdrawCascadeMutation,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { showToast } from '../../utils/toasts';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';

export function CascadeMenu({ cascade }: { cascade: CascadeRead }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'withdraw'>();
  const [withdrawCascade] = useWithdrawCascadeMutation();
  const [runAction, isRunning] = useOnlineAction();
  const closeSheet = () => setOpenSheet(undefined);

  async function withdrawAndClose() {
    await withdrawCascade({ cascadeId: cascade.id }).unwrap();
    closeSheet();
    showToast(t('cascades.withdrawnToast'));
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={cascade.title}
          onClose={closeSheet}
          items={[
            {
              icon: 'cancel',
              label: t('cascades.withdraw'),
              isDestructive: true,
              onPress: () => setOpenSheet('withdraw'),
            },
          ]}
        />
      )}
      {openSheet === 'withdraw' && (
        <ConfirmSheet
          title={t('cascades.withdrawTitle')}
          message={t('cascades.withdrawMessage')}
          confirmLabel={t('cascades.withdraw')}
          isBusy={isRunning}
          onConfirm={() => runAction(withdrawAndClose)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
