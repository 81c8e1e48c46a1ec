import './i18n';

import { formatTimestamp } from './formatDates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));
afterEach(() => jest.useRealTimers());

test('a time follows the name of a day without a comma', () => {
  expect(formatTimestamp('2027-01-11T15:20')).toBe('Tomorrow 15:20');
});

test('a comma separates a time from a date', () => {
  expect(formatTimestamp('2026-12-28T15:20')).toBe('28 Dec 2026, 15:20');
});
