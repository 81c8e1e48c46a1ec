import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type TaskRead,
  useApproveTaskMutation,
  useRejectTaskMutation,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppDispatch } from '../../store/hooks';
import { revalidateQueries } from '../../store/revalidation';
import { storeTask } from '../../sync/taskWrites';
import { showToast } from '../../utils/toasts';
import { Button } from '../ui/Button';
import { RejectSheet } from './RejectSheet';

interface ApprovalButtonsProps {
  task: Pick<TaskRead, 'id' | 'owner'>;
  compact?: boolean;
}

/** Reject and Approve, for a Row. In a virtualized list, key it by task. */
export function ApprovalButtons({
  task: { id: taskId, owner },
  compact,
}: ApprovalButtonsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [approveTask] = useApproveTaskMutation();
  const [rejectTask] = useRejectTaskMutation();
  const [runAction, isApproving] = useOnlineAction();
  const [isRejecting, setIsRejecting] = useState(false);
  const name = owner.displayName;

  /** Resolves once the lists show the decision, so that the buttons stay busy until they go. */
  function showDecision(task: TaskRead, message: string): Promise<void> {
    dispatch(storeTask(task));
    showToast(message);
    return dispatch(revalidateQueries(['cascades']));
  }

  async function submitApproval() {
    const task = await approveTask({ taskId }).unwrap();
    await showDecision(task, t('approvals.approvedToast', { name }));
  }

  async function submitRejection(comment: string) {
    const task = await rejectTask({ taskId, rejection: { comment } }).unwrap();
    await showDecision(task, t('approvals.rejectedToast', { name }));
    setIsRejecting(false);
  }

  return (
    <>
      <Button
        fill
        compact={compact}
        variant="secondary"
        label={t('approvals.reject')}
        accessibilityLabel={`${t('approvals.reject')}, ${name}`}
        disabled={isApproving}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        fill
        compact={compact}
        label={t('approvals.approve')}
        accessibilityLabel={`${t('approvals.approve')}, ${name}`}
        isBusy={isApproving}
        onPress={() => runAction(submitApproval)}
      />
      {isRejecting && (
        <RejectSheet
          ownerName={name}
          onReject={submitRejection}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
