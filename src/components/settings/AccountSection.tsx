import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserWrites } from '../../store/selectors';
import { signOut, signOutAllDevices } from '../../usecases/session';
import { ListCard } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUserWrites).length;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'signOutAll'>();
  const [runAction, isRunning] = useOnlineAction();

  function confirmSignOut() {
    return openSheet === 'signOut'
      ? dispatch(signOut())
      : runAction(() => dispatch(signOutAllDevices()));
  }

  return (
    <Section title={t('settings.account')}>
      <ListCard>
        <ListRow
          icon="devices"
          title={t('settings.signOutAll')}
          onPress={() => setOpenSheet('signOutAll')}
        />
        <ListRow
          icon="logout"
          color="danger"
          title={t('settings.signOut')}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
      </ListCard>
      {openSheet && (
        <ConfirmSheet
          title={t(`settings.${openSheet}Title`)}
          message={
            count > 0
              ? t('settings.signOutUnsent', { count })
              : t(`settings.${openSheet}Message`)
          }
          confirmLabel={
            count > 0 ? t('settings.discardAndSignOut') : t('settings.signOut')
          }
          isBusy={isRunning}
          onConfirm={confirmSignOut}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </Section>
  );
}
