import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createDevice } from '../../test/support/device';
import {
  pressText,
  renderApp,
  storeSession,
} from '../../test/support/renderApp';

async function startWithLockedKeychain(): Promise<void> {
  const device = createDevice();
  await storeSession(device);
  jest
    .spyOn(device.services.tokenStore, 'readToken')
    .mockRejectedValueOnce(new Error('The keychain is locked'));
  jest.mocked(AppState.addEventListener).mockClear();
  renderApp(device);
  await screen.findByText('Something went wrong');
}

test('a start that fails on a locked keychain is repeated when the app becomes active', async () => {
  await startWithLockedKeychain();
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock
    .calls[0]!;

  act(() => handleAppState('active'));

  expect(await screen.findByText(/Open tasks/)).toBeOnTheScreen();
});

test('a failed start is repeated by Try again', async () => {
  await startWithLockedKeychain();

  await pressText('Try again');

  expect(await screen.findByText(/Open tasks/)).toBeOnTheScreen();
});
