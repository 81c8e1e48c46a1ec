import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { toggleTask } from '../../usecases/tasks';
import type { TaskView } from '../../utils/tasks';
import { ApprovalButtons } from '../cascades/ApprovalButtons';
import { Button } from '../ui/Button';
import { PostponeSheet } from './PostponeSheet';

function getActions({ status, permissions }: TaskView) {
  return {
    canApprove: permissions.canApprove,
    canPostpone: permissions.canPostpone && status !== 'done',
    canToggle:
      status === 'open' ? permissions.canChangeStatus : permissions.canReopen,
  };
}

export function hasTaskButtons(task: TaskView): boolean {
  return Object.values(getActions(task)).some(Boolean);
}

/** The footer of the task detail. */
export function TaskButtons({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPostponing, setIsPostponing] = useState(false);
  const { canApprove, canPostpone, canToggle } = getActions(task);
  const isLargeText = useIsLargeText();
  const isOpen = task.status === 'open';

  if (canApprove) {
    return <ApprovalButtons task={task} />;
  }
  return (
    <>
      {canPostpone && (
        <Button
          variant="secondary"
          fill={!canToggle || isLargeText}
          label={t('postpone.title')}
          onPress={() => setIsPostponing(true)}
        />
      )}
      {canToggle && (
        <Button
          fill
          variant={isOpen ? 'primary' : 'tinted'}
          icon={isOpen ? 'check' : 'undo'}
          label={isOpen ? t('tasks.markDone') : t('tasks.reopen')}
          disabled={isOpen && task.outstandingCount > 0}
          onPress={() => dispatch(toggleTask(task))}
        />
      )}
      {isPostponing && (
        <PostponeSheet task={task} onClose={() => setIsPostponing(false)} />
      )}
    </>
  );
}
