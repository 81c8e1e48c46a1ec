import { groupBy } from 'lodash-es';

import type { TaskRead } from '../api/generated';
import { addDays } from './dates';

/** A task with the unsent writes applied. */
export type TaskView = TaskRead & { isUnsent?: boolean };

export const DUE_GROUPS = ['overdue', 'today', 'week', 'later'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

export interface TaskFilter {
  scope: 'owned' | 'following';
  includeDone: boolean;
  search: string;
}

/** `today` is the date in the organization's timezone. */
export function isOverdue(
  task: Pick<TaskRead, 'status' | 'dueDate' | 'cancelledAt'>,
  today: string,
): boolean {
  return task.status !== 'done' && !task.cancelledAt && task.dueDate < today;
}

export function groupByDueDate<Task extends Pick<TaskRead, 'dueDate'>>(
  tasks: Task[],
  today: string,
): Partial<Record<DueGroup, Task[]>> {
  const weekEnd = addDays(today, 7);
  return groupBy(tasks, ({ dueDate }) => {
    if (dueDate <= today) {
      return dueDate < today ? 'overdue' : 'today';
    }
    return dueDate <= weekEnd ? 'week' : 'later';
  });
}

export function isFollowedBy(task: TaskRead, membershipId: string): boolean {
  return task.followers.some(follower => follower.id === membershipId);
}

/** Whether the server's snapshot for this member includes the task. */
export function isInWorkingSet(task: TaskRead, membershipId: string): boolean {
  const isUnfinished = task.status !== 'done' && !task.cancelledAt;
  return (
    isUnfinished &&
    (task.owner.id === membershipId || isFollowedBy(task, membershipId))
  );
}

export function markCompleted(task: TaskRead, completedAt: string): TaskRead {
  const status = task.needsApproval ? 'pending_approval' : 'done';
  return { ...task, status, completedAt };
}

export function countUnfinished(tasks: TaskRead[]): number {
  return tasks.filter(task => task.status !== 'done').length;
}
