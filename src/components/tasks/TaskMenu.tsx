import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TaskRead, useDeleteTaskMutation } from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { showToast } from '../../utils/toasts';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';

export function TaskMenu({ task }: { task: TaskRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete'>();
  const [deleteTask] = useDeleteTaskMutation();
  const [runAction, isRunning] = useOnlineAction();
  const { canEdit, canDelete } = task.permissions;
  const closeSheet = () => setOpenSheet(undefined);

  async function deleteAndLeave() {
    await deleteTask({ taskId: task.id }).unwrap();
    navigation.goBack();
    showToast(t('tasks.deletedToast'));
  }

  if (!canEdit && !canDelete) {
    return null;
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
          title={task.title}
          onClose={closeSheet}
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
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('tasks.deleteTitle')}
          message={t('tasks.deleteMessage')}
          confirmLabel={t('common.delete')}
          isBusy={isRunning}
          onConfirm={() => runAction(deleteAndLeave)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
