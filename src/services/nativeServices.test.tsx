import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';

import { createDevice } from '../../test/support/device';
import { buildTask } from '../../test/support/fixtures';
import { renderSignedInApp } from '../../test/support/renderApp';
import { removeUserContent } from './crashReporter';
import { createNetworkMonitor } from './networkMonitor';
import { keychainTokenStore } from './tokenStore';

jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  setGenericPassword: jest.fn(),
}));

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

test('a false result from the keychain is a failed write', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValue(false);

  await expect(keychainTokenStore.writeToken('token')).rejects.toThrow(
    'returned false',
  );
});

test('reachability is probed at our own server', () => {
  createNetworkMonitor('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
  );
});

test('check 9: with NetInfo in airplane mode, a completion waits and then syncs', async () => {
  const task = buildTask();
  const device = createDevice(
    { tasks: [task] },
    { networkMonitor: createNetworkMonitor('https://api.test') },
  );
  device.api.setResponse('POST /tasks/{task_id}/complete', {
    ...task,
    status: 'done',
  });
  await renderSignedInApp(device);
  const checkbox = await screen.findByRole('checkbox', { name: task.title });
  const emitNetInfo = jest.mocked(NetInfo.addEventListener).mock
    .lastCall![0] as (state: object) => void;

  act(() => emitNetInfo({ isConnected: false, isInternetReachable: false }));
  fireEvent.press(checkbox);
  expect(screen.getByText('Offline – changes will sync')).toBeOnTheScreen();
  expect(device.api.getRequests('POST /tasks/{task_id}/complete')).toHaveLength(
    0,
  );

  act(() => emitNetInfo({ isConnected: true, isInternetReachable: true }));
  await waitFor(() =>
    expect(
      device.api.getRequests('POST /tasks/{task_id}/complete'),
    ).toHaveLength(1),
  );
});
