import { t } from 'i18next';
import { truncate } from 'lodash-es';
import { v4 as createUuid } from 'uuid';

import type { Person, TaskRead } from '../api/generated';
import { taskReleased } from '../store/recentTasksSlice';
import { selectCurrentPerson, selectSnapshot } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { enqueueWrite } from '../sync/enqueueWrite';
import { getCurrentTimestamp } from '../utils/dates';
import { markCompleted } from '../utils/tasks';
import { showToast } from '../utils/toasts';

const COMPLETED_TASK_RETENTION_MS = 1_200;

export interface NewTask {
  title: string;
  description: string;
  dueDate: string;
  owner: Person;
  pairId: string | null;
}

export function createTask(fields: NewTask): AppThunk {
  return (dispatch, getState) => {
    const creator = selectCurrentPerson(getState());
    const pair = selectSnapshot(getState())?.pairs.find(
      ({ id }) => id === fields.pairId,
    );
    const isOwner = fields.owner.id === creator.id;
    const task: TaskRead = {
      ...fields,
      id: createUuid(),
      creator,
      pairPartner: pair?.partner ?? null,
      status: 'open',
      completedAt: null,
      cancelledAt: null,
      createdAt: getCurrentTimestamp(),
      followers: isOwner ? [] : [creator],
      postpones: [],
      attachments: [],
      cascadeId: null,
      parentTaskId: null,
      needsApproval: false,
      outstandingCount: 0,
      outstandingOwners: [],
      approvals: [],
      permissions: {
        canChangeStatus: isOwner,
        canReopen: isOwner,
        canApprove: false,
        canAttach: true,
        canPostpone: true,
        canEdit: true,
        canDelete: true,
      },
    };
    dispatch(enqueueWrite('createTask', { task }));
  };
}

export function reopenTask(task: TaskRead): AppThunk {
  return enqueueWrite('reopenTask', {
    task,
    clientTimestamp: getCurrentTimestamp(),
  });
}

export function completeTask(task: TaskRead): AppThunk {
  return (dispatch, _getState, services) => {
    const clientTimestamp = getCurrentTimestamp();
    const completedTask = markCompleted(task, clientTimestamp);
    dispatch(enqueueWrite('completeTask', { task, clientTimestamp }));
    setTimeout(
      () => dispatch(taskReleased(task.id)),
      COMPLETED_TASK_RETENTION_MS,
    );
    services.haptics.playTick();
    showToast(
      t(task.needsApproval ? 'tasks.submittedToast' : 'tasks.completedToast', {
        title: truncate(task.title, { length: 40 }),
      }),
      {
        label: t('common.undo'),
        onPress: () => dispatch(reopenTask(completedTask)),
      },
    );
  };
}

/** Returns why the server would refuse to change the task's status, if it would. */
function findStatusRefusal(task: TaskRead): string | undefined {
  if (task.status === 'open') {
    const count = task.outstandingCount;
    return count > 0 ? t('cascades.outstandingHint', { count }) : undefined;
  }
  if (!task.permissions.canReopen) {
    return t(
      task.needsApproval
        ? 'errors.already_approved'
        : 'errors.parent_submitted',
    );
  }
}

export function toggleTask(task: TaskRead): AppThunk {
  return dispatch => {
    const refusal = findStatusRefusal(task);
    if (refusal) {
      return showToast(refusal);
    }
    dispatch(task.status === 'open' ? completeTask(task) : reopenTask(task));
  };
}

export function postponeTask(
  task: TaskRead,
  toDate: string,
  reason: string,
): AppThunk {
  return (dispatch, getState) => {
    const body = {
      id: createUuid(),
      toDate,
      reason,
      expectedDueDate: task.dueDate,
      clientTimestamp: getCurrentTimestamp(),
    };
    dispatch(
      enqueueWrite('postponeTask', {
        task,
        body,
        author: selectCurrentPerson(getState()),
      }),
    );
  };
}
