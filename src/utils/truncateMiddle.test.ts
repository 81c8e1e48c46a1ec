import { truncateMiddle } from './truncateMiddle';

test('text within maxLength is unchanged', () => {
  expect(truncateMiddle('Mark “Call” done', 16)).toBe('Mark “Call” done');
});

test('longer text keeps its start and its end', () => {
  const text = 'Mark “Agree the new opening hours with every store” done';

  expect(truncateMiddle(text, 31)).toBe('Mark “Agree the…ery store” done');
});
