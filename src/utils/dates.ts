/** Calendar dates are `YYYY-MM-DD` strings. They compare as strings and are never converted. */
import dayjs from 'dayjs';
import { memoize } from 'lodash-es';

const MONDAY = 1;
const FRIDAY = 5;

/** Returns undefined for a `timeZone` that Hermes rejects: on iOS, aliases such as `US/Eastern`. */
const findZoneFormat = memoize((timeZone: string) => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  } catch {
    return undefined;
  }
});

/** Returns the device's date when the device does not know `timeZone`. */
export function getDateInZone(timestamp: number, timeZone: string): string {
  const zoneFormat = findZoneFormat(timeZone);
  if (!zoneFormat) {
    return toCalendarDate(timestamp);
  }
  const [month, day, year] = zoneFormat.format(timestamp).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the calendar date of an instant on this device. */
export function toCalendarDate(instant: Date | string | number): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns noon on this device, which exists on every day, for pickers and formatters. */
export function toLocalDate(date: string): Date {
  return dayjs(date).hour(12).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(dayjs(toLocalDate(date)).add(dayCount, 'day').toDate());
}

export function countDaysBetween(from: string, to: string): number {
  return Math.round(dayjs(to).diff(from, 'day', true));
}

/** Returns the first date after `date` on `weekday`, where 0 is Sunday. */
function getNextWeekday(date: string, weekday: number): string {
  return addDays(date, ((weekday - dayjs(date).day() + 6) % 7) + 1);
}

/** The next day, and the coming Friday and Monday, in order. */
export function suggestDatesAfter(date: string): [string, ...string[]] {
  const nextDay = addDays(date, 1);
  return [
    nextDay,
    ...[FRIDAY, MONDAY].map(weekday => getNextWeekday(nextDay, weekday)).sort(),
  ];
}

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}
