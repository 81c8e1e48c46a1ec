import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { mapValues } from 'lodash-es';

import { buildAttachment } from '../../test/support/cascadeFixtures';
import { createDevice, type Device } from '../../test/support/device';
import { buildTask } from '../../test/support/fixtures';
import { buildGoal, buildPulse } from '../../test/support/goalFixtures';
import { NO_RESPONSE } from '../../test/support/inMemoryApi';
import { buildMeeting } from '../../test/support/meetingFixtures';
import { pressLabel, renderApp } from '../../test/support/renderApp';
import {
  advanceSeconds,
  readStorage,
  restartStore,
} from '../../test/support/startStore';
import storageVersion1 from '../../test/support/storageVersion1.json';
import { selectOwnGoals } from '../store/goalSelectors';
import { selectUpcomingMeetings } from '../store/meetingSelectors';
import { selectWorkingTasks } from '../store/taskSelectors';

async function createOfflineDevice(
  storage: Record<string, unknown>,
): Promise<Device> {
  const device = createDevice();
  device.api.setResponse('GET /me/snapshot', NO_RESPONSE);
  device.setOnline(false);
  await AsyncStorage.setMany(
    mapValues(storage, value => JSON.stringify(value)),
  );
  await device.services.tokenStore.writeToken('token');
  await device.uploadStore.keepFile('file:///proof.jpg', 'attachment-1.jpg');
  return device;
}

describe('format version 1', () => {
  test('loses no entry when it is opened', async () => {
    await restartStore(await createOfflineDevice(storageVersion1));

    await advanceSeconds(1);

    expect(await readStorage()).toEqual(storageVersion1);
  });

  test('shows its snapshot with its queued writes applied', async () => {
    const store = await restartStore(
      await createOfflineDevice(storageVersion1),
    );

    const state = store.getState();
    expect(selectWorkingTasks(state)).toMatchObject([
      { dueDate: '2090-03-15', status: 'done' },
    ]);
    expect(selectOwnGoals(state)).toMatchObject([{ currentValue: '50' }]);
    expect(selectUpcomingMeetings(state)).toMatchObject([
      { agendaCounts: { total: 2 } },
    ]);
  });

  test('shows a cached list offline', async () => {
    renderApp(await createOfflineDevice(storageVersion1));

    await pressLabel('Inbox');

    expect(await screen.findByText(/^Jonas Lie /)).toBeOnTheScreen();
  });

  test('restores its draft', async () => {
    const store = await restartStore(
      await createOfflineDevice(storageVersion1),
    );

    expect(Object.values(store.getState().drafts)).toEqual([
      { text: 'Unsaved notes', baseText: '' },
    ]);
  });

  test('has its pending writes replayed, and keeps its rejected one', async () => {
    const device = await createOfflineDevice(storageVersion1);
    const { api, uploadStore } = device;
    api.setResponse('POST /tasks/{task_id}/postpones', buildTask());
    api.setResponse('POST /tasks/{task_id}/complete', buildTask());
    api.setResponse('POST /goals/{goal_id}/updates', buildGoal());
    api.setResponse('PUT /pulses/{request_id}/answers', buildPulse());
    api.setResponse('POST /meetings/{meeting_id}/agenda', buildMeeting());
    uploadStore.uploadFile.mockResolvedValue({
      status: 201,
      text: JSON.stringify(buildAttachment()),
    });
    const store = await restartStore(device);

    device.setOnline(true);
    await advanceSeconds(1);

    const requests = api.requests.filter(({ body }) => body);
    expect(
      Object.fromEntries(requests.map(({ url, body }) => [url, body])),
    ).toMatchObject({
      '/tasks/task-1/postpones': {
        toDate: '2090-03-15',
        reason: 'Scanner is broken',
      },
      '/tasks/task-1/complete': { expectedStatus: 'open' },
      '/goals/goal-1/updates': { value: '50' },
      '/pulses/pulse-1/answers': { answers: [{ text: 'The new tablet' }] },
      '/meetings/meeting-1/agenda': { text: 'Budget' },
    });
    expect(store.getState().queue.writes).toMatchObject([
      { rejection: { code: 'meeting_ended' } },
    ]);
  });
});

describe('a newer format version', () => {
  const storageVersion2 = {
    ...storageVersion1,
    formatVersion: 2,
    'outbox/1': {},
  };

  test('asks for an update', async () => {
    renderApp(await createOfflineDevice(storageVersion2));

    expect(await screen.findByText('Update Throughline')).toBeOnTheScreen();
  });

  test('is neither replayed nor changed', async () => {
    const device = await createOfflineDevice(storageVersion2);
    device.setOnline(true);

    await expect(restartStore(device)).rejects.toThrow('formatVersion is 2');
    await advanceSeconds(1);

    expect(device.api.requests).toEqual([]);
    expect(await readStorage()).toEqual(storageVersion2);
    expect(await device.uploadStore.listFileKeys()).toHaveLength(1);
  });
});
