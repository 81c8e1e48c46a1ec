import type { TaskRead } from '../api/generated';
import { countDaysBetween } from './dates';

/** A task with the unsent writes applied. */
export type TaskView = TaskRead & { isUnsent?: boolean };

export const DUE_GROUPS = ['overdue', 'today', 'week', 'later'] as const;

/** `today` is the date in the organization's timezone. */
export function isOverdue(
  task: Pick<TaskRead, 'status' | 'dueDate' | 'cancelledAt'>,
  today: string,
): boolean {
  return task.status !== 'done' && !task.cancelledAt && task.dueDate < today;
}

export function getDueGroup(
  dueDate: string,
  today: string,
): (typeof DUE_GROUPS)[number] {
  if (dueDate <= today) {
    return dueDate < today ? 'overdue' : 'today';
  }
  return countDaysBetween(today, dueDate) <= 7 ? 'week' : 'later';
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

export function countUnfinished(tasks: TaskRead[]): number {
  return tasks.filter(task => task.status !== 'done').length;
}
