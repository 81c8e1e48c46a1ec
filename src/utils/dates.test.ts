import { buildTask } from '../../test/support/fixtures';
import { formatDate, formatRelativeDate } from '../i18n/formatDates';
import { getDateInZone, suggestDatesAfter } from './dates';
import { isOverdue } from './tasks';

test('a due date keeps its day on a device at UTC−5', () => {
  expect(formatDate('2090-03-10')).toBe('10 Mar 2090');
});

test.each([
  ['2027-03-10T22:59:00Z', false],
  ['2027-03-10T23:00:00Z', true],
])('a task due 10 March in Oslo is overdue at %s: %s', (instant, expected) => {
  const today = getDateInZone(Date.parse(instant), 'Europe/Oslo');

  expect(isOverdue(buildTask({ dueDate: '2027-03-10' }), today)).toBe(expected);
});

test('an unknown timezone gives the date of the device at UTC−5', () => {
  const timestamp = Date.parse('2027-03-10T02:00:00Z');

  expect(getDateInZone(timestamp, 'Europe/Atlantis')).toBe('2027-03-09');
});

test.each([
  ['2090-03-09', 'Yesterday'],
  ['2090-03-11', 'Tomorrow'],
  ['2090-03-13', 'Monday'],
  ['2090-03-17', '17 Mar 2090'],
])('%s reads as "%s" on 10 March', (date, expected) => {
  expect(formatRelativeDate(date, '2090-03-10')).toBe(expected);
});

test('suggested dates are distinct when the next day is a Friday', () => {
  expect(suggestDatesAfter('2027-01-14')).toEqual([
    '2027-01-15',
    '2027-01-18',
    '2027-01-22',
  ]);
});
