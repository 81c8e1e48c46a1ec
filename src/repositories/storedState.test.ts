import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { mapValues } from 'lodash-es';
import { AppState } from 'react-native';

import { createDevice } from '../../test/support/device';
import { buildTask } from '../../test/support/fixtures';
import { renderApp } from '../../test/support/renderApp';
import { restartStore } from '../../test/support/startStore';
import storageVersion1 from '../../test/support/storageVersion1.json';

async function createDeviceWithVersion1() {
  const device = createDevice();
  await AsyncStorage.setMany(
    mapValues(storageVersion1, value => JSON.stringify(value)),
  );
  await device.services.tokenStore.writeToken('token');
  return device;
}

test('a queue stored in format version 1 is replayed', async () => {
  const device = await createDeviceWithVersion1();
  device.api.setResponse('POST /tasks/{task_id}/postpones', buildTask());

  await restartStore(device);

  await waitFor(() =>
    expect(
      device.api.getRequests('POST /tasks/{task_id}/postpones'),
    ).toMatchObject([
      { body: { toDate: '2090-03-15', reason: 'Scanner is broken' } },
    ]),
  );
});

test('a draft stored in format version 1 is restored', async () => {
  const store = await restartStore(await createDeviceWithVersion1());

  expect(Object.values(store.getState().drafts)).toEqual([
    { text: 'Unsaved notes', baseText: '' },
  ]);
});

test('a start that fails on a locked keychain is repeated when the app becomes active', async () => {
  const device = await createDeviceWithVersion1();
  jest
    .spyOn(device.services.tokenStore, 'readToken')
    .mockRejectedValueOnce(new Error('locked'));
  jest.mocked(AppState.addEventListener).mockClear();
  renderApp(device);
  await waitFor(() =>
    expect(device.services.crashReporter.reportError).toHaveBeenCalled(),
  );

  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock
    .calls[0]!;
  act(() => handleAppState('active'));

  expect(await screen.findByText(/Open tasks/)).toBeOnTheScreen();
});
