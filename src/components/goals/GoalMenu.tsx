import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type GoalDetail,
  useDeleteGoalMutation,
  useMarkPrimaryGoalMutation,
  useUnmarkPrimaryGoalMutation,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppDispatch } from '../../store/hooks';
import { removeOwnGoal, storeGoal } from '../../sync/goalWrites';
import { showToast } from '../../utils/toasts';
import { OnlineConfirmSheet } from '../ui/ConfirmSheet';
import { MenuButton } from '../ui/MenuButton';

export function GoalMenu({ goal }: { goal: GoalDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteGoal] = useDeleteGoalMutation();
  const [markPrimary] = useMarkPrimaryGoalMutation();
  const [unmarkPrimary] = useUnmarkPrimaryGoalMutation();
  const [runAction] = useOnlineAction();
  const { canEdit, canDelete, canSetPrimary } = goal.permissions;

  async function deleteAndLeave() {
    await deleteGoal({ goalId: goal.id }).unwrap();
    navigation.goBack();
    dispatch(removeOwnGoal(goal.id));
    showToast(t('goals.deletedToast'));
  }

  async function togglePrimary() {
    const sendChange = goal.isPrimary ? unmarkPrimary : markPrimary;
    dispatch(storeGoal(await sendChange({ goalId: goal.id }).unwrap()));
  }

  return (
    <>
      <MenuButton
        title={goal.name}
        items={[
          canSetPrimary && {
            icon: goal.isPrimary ? 'star-off-outline' : 'star-outline',
            label: goal.isPrimary
              ? t('goals.unmarkPrimary')
              : t('goals.markPrimary'),
            onPress: () => runAction(togglePrimary),
          },
          canEdit && {
            icon: 'pencil-outline',
            label: t('goals.edit'),
            onPress: () => navigation.navigate('GoalForm', { goal }),
          },
          canDelete && {
            icon: 'trash-can-outline',
            label: t('goals.delete'),
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <OnlineConfirmSheet
          title={t('goals.deleteTitle')}
          message={
            goal.childCount > 0
              ? t('goals.deleteParentMessage')
              : t('goals.deleteMessage')
          }
          confirmLabel={t('common.delete')}
          onConfirm={deleteAndLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
