import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserWrites } from '../../store/selectors';
import { selectMembership } from '../../store/sessionSlice';
import { signOut, signOutAllDevices } from '../../usecases/session';
import { ChangePasswordSheet } from '../auth/ChangePasswordSheet';
import { ListCard } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUserWrites).length;
  const [openSheet, setOpenSheet] = useState<
    'password' | 'signOut' | 'signOutAll'
  >();
  const closeSheet = () => setOpenSheet(undefined);
  const canUsePassword = useAppSelector(state =>
    selectMembership(state)?.allowedSignIn.includes('password'),
  );
  const [runAction, isRunning] = useOnlineAction();

  function confirmSignOut() {
    return openSheet === 'signOut'
      ? dispatch(signOut())
      : runAction(() => dispatch(signOutAllDevices()));
  }

  return (
    <Section title={t('settings.account')}>
      <ListCard>
        {canUsePassword && (
          <ListRow
            icon="key-outline"
            title={t('passwords.change')}
            onPress={() => setOpenSheet('password')}
          />
        )}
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
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet && openSheet !== 'password' && (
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
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
