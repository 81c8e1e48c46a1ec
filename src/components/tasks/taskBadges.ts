import { t } from 'i18next';

import type { TaskRead } from '../../api/generated';
import { isOverdue } from '../../utils/tasks';
import type { BadgeProps } from '../ui/Badge';

function keepApplicable(badges: (BadgeProps | false)[]): BadgeProps[] {
  return badges.filter(badge => badge !== false);
}

/** The badges that ask for attention, most urgent first. */
export function getAttentionBadges(
  task: TaskRead,
  today: string,
): BadgeProps[] {
  return keepApplicable([
    isOverdue(task, today) && { label: t('tasks.overdue'), tone: 'danger' },
    task.status === 'pending_approval' && {
      label: t('tasks.awaitingApproval'),
      tone: 'warning',
    },
  ]);
}

export function getDetailBadges(task: TaskRead, today: string): BadgeProps[] {
  const count = task.postpones.length;
  return keepApplicable([
    task.status === 'done' && {
      label: t('tasks.done'),
      tone: 'success',
      icon: 'check',
    },
    task.cancelledAt !== null && { label: t('tasks.cancelled') },
    ...getAttentionBadges(task, today),
    count > 0 && {
      label:
        count === 2
          ? t('tasks.postponedTwice')
          : t('tasks.postponeCount', { count }),
      tone: 'warning',
    },
  ]);
}
