import type { TaskRead } from '../api/generated';
import { markCompleted, type TaskView } from '../utils/tasks';
import { type TaskWritePayloads, taskWrites } from './taskWrites';
import type { QueuedWrite } from './writeTypes';

type TaskWrite = QueuedWrite<keyof TaskWritePayloads>;

export function isTaskWrite(write: QueuedWrite): write is TaskWrite {
  return write.kind in taskWrites;
}

function applyTaskWrite(
  task: TaskRead,
  { kind, payload }: TaskWrite,
): TaskRead {
  switch (kind) {
    case 'createTask':
      return task;
    case 'completeTask':
      return markCompleted(task, payload.clientTimestamp);
    case 'reopenTask':
      return {
        ...task,
        status: 'open',
        completedAt: null,
        approvals: task.approvals.filter(
          ({ decision }) => decision !== 'pending',
        ),
      };
    case 'postponeTask': {
      const { id, toDate, reason, expectedDueDate, clientTimestamp } =
        payload.body;
      const postpone = {
        id,
        fromDate: expectedDueDate,
        toDate,
        reason,
        author: payload.author,
        createdAt: clientTimestamp,
      };
      // The server already has the postpone when only its response was lost.
      const isStored = task.postpones.some(stored => stored.id === id);
      return isStored
        ? task
        : {
            ...task,
            dueDate: toDate,
            postpones: [postpone, ...task.postpones],
          };
    }
  }
}

/** Returns `task` itself when nothing is pending, so that memoized rows do not re-render. */
export function applyTaskWrites(
  task: TaskRead,
  writes: TaskWrite[] | undefined,
): TaskView {
  return writes
    ? { ...writes.reduce(applyTaskWrite, task), isUnsent: true }
    : task;
}
