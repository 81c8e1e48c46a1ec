import { removeUserContent } from './crashReporter';

jest.mock('@sentry/react-native', () => ({}));

test('a crash report carries no user content', () => {
  const event = removeUserContent({
    type: undefined,
    message: 'salary',
    extra: { task: 'salary' },
    breadcrumbs: [{ message: 'salary' }],
    exception: { values: [{ type: 'TypeError', value: 'salary' }] },
  });

  expect(JSON.parse(JSON.stringify(event))).toEqual({
    exception: { values: [{ type: 'TypeError' }] },
  });
});
