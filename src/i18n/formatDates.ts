import { t } from 'i18next';
import { memoize, upperFirst } from 'lodash-es';

import { countDaysBetween, toCalendarDate, toLocalDate } from '../utils/dates';
import { formatLocale } from './i18n';

const STYLES = {
  weekday: { weekday: 'long' },
  date: { day: 'numeric', month: 'short' },
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  dateAndYear: { day: 'numeric', month: 'short', year: 'numeric' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const getFormat = memoize(
  (style: keyof typeof STYLES) =>
    new Intl.DateTimeFormat(formatLocale, STYLES[style]),
);

function formatCalendarDate(date: string, style: keyof typeof STYLES): string {
  const localDate = toLocalDate(date);
  const isThisYear = localDate.getFullYear() === new Date().getFullYear();
  return getFormat(isThisYear ? style : 'dateAndYear').format(localDate);
}

/** "11 Jan" */
export function formatDate(date: string): string {
  return formatCalendarDate(date, 'date');
}

/** "Mon 11 Jan" */
export function formatLongDate(date: string): string {
  return formatCalendarDate(date, 'weekdayAndDate');
}

/** "Monday" */
export function formatWeekday(date: string): string {
  return upperFirst(getFormat('weekday').format(toLocalDate(date)));
}

/** "Yesterday", "Today", "Tomorrow", a weekday within the coming week, or else "11 Jan". */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) <= 1) {
    return [t('dates.yesterday'), t('dates.today'), t('dates.tomorrow')][
      dayCount + 1
    ]!;
  }
  return dayCount > 1 && dayCount < 7 ? formatWeekday(date) : formatDate(date);
}

/** "15:20", in the device's timezone. */
export function formatTime(timestamp: string | Date): string {
  return getFormat('time').format(new Date(timestamp));
}

/** "Today" or "5 Jan", in the device's timezone. */
export function formatDay(timestamp: string): string {
  return formatRelativeDate(
    toCalendarDate(timestamp),
    toCalendarDate(Date.now()),
  );
}

function appendTime(dayText: string, time: string): string {
  const key = /\d/.test(dayText) ? 'dates.dateAndTime' : 'dates.dayAndTime';
  return t(key, { date: dayText, time });
}

/** "Today 15:20" or "8 Jan, 15:20", in the device's timezone. */
export function formatTimestamp(timestamp: string): string {
  return appendTime(formatDay(timestamp), formatTime(timestamp));
}

/** "Today", "Tomorrow", or else "Fri 15 Jan". */
export function formatUpcomingDate(date: string, today: string): string {
  const isNear = [0, 1].includes(countDaysBetween(today, date));
  return isNear ? formatRelativeDate(date, today) : formatLongDate(date);
}

/** "Today 13:00–13:30" or "Fri 15 Jan, 13:00–13:30", in the device's timezone. */
export function formatTimeRange(
  startsAt: string,
  endsAt: string,
  today: string,
): string {
  return appendTime(
    formatUpcomingDate(toCalendarDate(startsAt), today),
    `${formatTime(startsAt)}–${formatTime(endsAt)}`,
  );
}
