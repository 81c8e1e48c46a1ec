import { renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useAppLink } from './useAppLink';

// Node's own class accepts input on which the phone's throws.
Object.assign(
  globalThis,
  jest.requireActual('react-native/Libraries/Blob/URLSearchParams'),
);

function openLink(url: string): jest.Mock {
  const onLink = jest.fn();
  renderHook(() => useAppLink(/\/sign-in\?(.+)$/, onLink));
  const [, handleEvent] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  handleEvent({ url });
  return onLink;
}

test('a matching link is passed on with its decoded parameters', () => {
  const onLink = openLink('throughline://sign-in?invitation=a%2Fb');

  expect(onLink.mock.lastCall[0].get('invitation')).toBe('a/b');
});

test.each([
  ['another path', 'throughline://calendar?code=1'],
  ['a malformed escape', 'throughline://sign-in?invitation=%E0%A'],
])('a link with %s is ignored', (_name, url) => {
  expect(openLink(url)).not.toHaveBeenCalled();
});
