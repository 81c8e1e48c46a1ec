import { t } from 'i18next';

import type {
  CascadeNode,
  CascadeRead,
  CascadeTotals,
} from '../../api/generated';
import { formatLongDate } from '../../i18n/formatDates';
import type { BadgeProps } from '../ui/Badge';
import type { Stat } from '../ui/StatTiles';

export function countTasks({ overdue, notDone, done }: CascadeTotals): number {
  return overdue + notDone + done;
}

export function getStats({ overdue, notDone, done }: CascadeTotals): Stat[] {
  return [
    { label: t('tasks.overdue'), count: overdue, tone: 'danger' },
    { label: t('cascades.notDone'), count: notDone, tone: 'neutral' },
    { label: t('tasks.done'), count: done, tone: 'success' },
  ];
}

/** Returns undefined for a node with nobody below it. */
export function describeProgress(totals: CascadeTotals): string | undefined {
  const total = countTasks(totals);
  return total > 0
    ? t('cascades.progress', { done: totals.done, total })
    : undefined;
}

export function describeDueDate({ dueDate }: CascadeRead): string {
  return t('cascades.due', { date: formatLongDate(dueDate) });
}

/** A late task that awaits approval has both badges. */
export function getNodeBadges({
  state,
  status,
  permissions,
}: CascadeNode): BadgeProps[] {
  const stateBadges: Record<CascadeNode['state'], BadgeProps> = {
    overdue: { label: t('tasks.overdue'), tone: 'danger' },
    not_done: { label: t('cascades.notDone') },
    done: { label: t('tasks.done'), tone: 'success' },
    cancelled: { label: t('tasks.cancelled') },
  };
  if (status !== 'pending_approval' || state === 'cancelled') {
    return [stateBadges[state]];
  }
  const approvalBadge: BadgeProps = {
    label: permissions.canApprove
      ? t('approvals.toApprove')
      : t('tasks.awaitingApproval'),
    tone: 'warning',
  };
  return state === 'overdue'
    ? [stateBadges.overdue, approvalBadge]
    : [approvalBadge];
}
