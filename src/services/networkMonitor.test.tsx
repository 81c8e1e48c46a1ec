import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDevice } from '../../test/support/device';
import { buildTask } from '../../test/support/fixtures';
import { renderSignedInApp } from '../../test/support/renderApp';
import { createNetworkMonitor } from './networkMonitor';

test('reachability is probed at the API server', () => {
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
