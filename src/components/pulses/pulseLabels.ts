import { t } from 'i18next';

import type { PulseRead, PulseState } from '../../api/generated';
import {
  formatDate,
  formatTimestamp,
  formatWeekday,
} from '../../i18n/formatDates';
import { addDays, countDaysBetween, toCalendarDate } from '../../utils/dates';
import type { BadgeProps } from '../ui/Badge';

const REFERENCE_MONDAY = '2024-01-01';
const STATUS_TONES = {
  pending: 'warning',
  answered: 'success',
  missed: 'danger',
} as const;

export function getPulseTitle({ frequency }: PulseRead): string {
  return t(`pulses.titles.${frequency ?? 'once'}`);
}

export function getStatusBadge({ status }: PulseState): BadgeProps {
  return { label: t(`pulses.statuses.${status}`), tone: STATUS_TONES[status] };
}

function describeDueTime(dueAt: string): string {
  // A Pulse that is due at midnight belongs to the day that ends then.
  const dueDate = toCalendarDate(Date.parse(dueAt) - 1);
  switch (countDaysBetween(toCalendarDate(Date.now()), dueDate)) {
    case 0:
      return t('pulses.dueToday');
    case 1:
      return t('pulses.dueTomorrow');
    default:
      return t('pulses.due', { date: formatDate(dueDate) });
  }
}

/** When the Pulse was answered, or else when it is or was due. */
export function describeTiming({ submittedAt, dueAt }: PulseState): string {
  return submittedAt ? formatTimestamp(submittedAt) : describeDueTime(dueAt);
}

/** `weekday` is 1 for Monday. */
export function formatWeekdayNumber(weekday: number): string {
  return formatWeekday(addDays(REFERENCE_MONDAY, weekday - 1));
}
