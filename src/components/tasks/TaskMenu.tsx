import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TaskRead, useDeleteTaskMutation } from '../../api/generated';
import { showToast } from '../../utils/toasts';
import { OnlineConfirmSheet } from '../ui/ConfirmSheet';
import { MenuButton } from '../ui/MenuButton';

export function TaskMenu({ task }: { task: TaskRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteTask] = useDeleteTaskMutation();
  const { canEdit, canDelete } = task.permissions;

  async function deleteAndLeave() {
    await deleteTask({ taskId: task.id }).unwrap();
    navigation.goBack();
    showToast(t('tasks.deletedToast'));
  }

  return (
    <>
      <MenuButton
        title={task.title}
        items={[
          canEdit && {
            icon: 'pencil-outline',
            label: t('tasks.edit'),
            onPress: () => navigation.navigate('EditTask', { task }),
          },
          canDelete && {
            icon: 'trash-can-outline',
            label: t('tasks.delete'),
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <OnlineConfirmSheet
          title={t('tasks.deleteTitle')}
          message={t('tasks.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAndLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
