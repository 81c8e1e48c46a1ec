import type { NotificationRead } from '../api/generated';

export type NotificationKind = NotificationRead['kind'];

/** What a notification opens. A local reminder has no `id`. */
export interface NotificationTarget {
  id?: string;
  kind: NotificationKind;
  resourceId: string;
}

/** Each category is an Android channel. */
export const CATEGORY_BY_KIND = {
  task_overdue: 'slips',
  cascade_overdue: 'slips',
  task_postponed_twice: 'slips',
  goal_at_risk: 'slips',
  task_assigned: 'tasks',
  approval_requested: 'approvals',
  approval_decided: 'approvals',
  pulse_requested: 'pulses',
  meeting_upcoming: 'meetings',
  notetaker_requested: 'meetings',
  notes_ready: 'meetings',
} as const satisfies Record<NotificationKind, string>;

export function isManagerKind(kind: NotificationKind): boolean {
  return CATEGORY_BY_KIND[kind] === 'slips' || kind === 'approval_requested';
}
