import notifee, { type Event, EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { io } from 'socket.io-client';

import {
  buildNotification,
  buildPage,
} from '../../test/support/cascadeFixtures';
import { createDevice } from '../../test/support/device';
import { buildTask, JONAS } from '../../test/support/fixtures';
import {
  pressLabel,
  pressText,
  renderApp,
  renderSignedInApp,
} from '../../test/support/renderApp';
import type { MeetingRead, NotificationRead, Snapshot } from '../api/generated';
import {
  scheduleReminders,
  showWaitingMessages,
} from '../usecases/localNotifications';
import {
  createBackgroundScheduler,
  registerHeadlessTask,
} from './backgroundFetch';
import { createNotifier } from './notifier';
import { createPushGateway } from './pushGateway';
import { createRealtimeClient } from './realtimeClient';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({
    on: jest.fn(),
    onAny: jest.fn(),
    disconnect: jest.fn(),
  })),
}));

const HOUR_MS = 3_600_000;
const task = buildTask({ owner: JONAS, title: 'Order gift cards' });
const pressedNotification = {
  id: 'notification-1',
  data: {
    target: JSON.stringify({
      id: 'notification-1',
      kind: 'task_overdue',
      resourceId: task.id,
    }),
  },
};

function createNativeDevice(snapshot: Partial<Snapshot> = {}) {
  const device = createDevice(snapshot);
  const { apiUrl, httpAdapter } = device.services;
  const realtimeClient = createRealtimeClient(apiUrl);
  const backgroundScheduler = createBackgroundScheduler();
  Object.assign(device.services, {
    realtimeClient,
    notifier: createNotifier(),
    pushGateway: createPushGateway({
      apiUrl,
      httpAdapter,
      realtimeClient,
      backgroundScheduler,
    }),
  });
  device.api.setResponse('GET /tasks/{task_id}', task);
  const setUnread = (items: NotificationRead[]) =>
    device.api.setResponse('GET /notifications', buildPage(items));
  setUnread([buildNotification()]);
  return { ...device, setUnread };
}

function emitSocketEvent(eventName: string) {
  const socket = jest.mocked(io).mock.results.at(-1)!.value;
  act(() => socket.onAny.mock.lastCall[0](eventName));
}

function runBackgroundFetch() {
  return act(async () =>
    jest.mocked(BackgroundFetch.configure).mock.lastCall![1]('fetch-1'),
  );
}

function getShownTitles() {
  return jest
    .mocked(notifee.displayNotification)
    .mock.calls.map(([{ title }]) => title);
}

function buildMeetingTime(startTime: number) {
  return {
    id: 'meeting-1',
    startsAt: new Date(startTime).toISOString(),
  } satisfies Partial<MeetingRead>;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

test('check 3: an overdue task shows its badge, and its alert is pushed once', async () => {
  await renderSignedInApp(
    createNativeDevice({ tasks: [buildTask({ dueDate: '2020-01-01' })] }),
  );
  await screen.findByText('Overdue');

  emitSocketEvent('notification:created');
  emitSocketEvent('notification:created');
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  await runBackgroundFetch();

  expect(getShownTitles()).toEqual(['A task on your team is overdue']);
});

test('live updates and push share one socket', async () => {
  await renderSignedInApp(createNativeDevice());

  expect(io).toHaveBeenCalledTimes(1);
});

test('a system notification carries no user content', async () => {
  await renderSignedInApp(createNativeDevice());

  await runBackgroundFetch();

  const [notification] = jest.mocked(notifee.displayNotification).mock
    .lastCall!;
  expect(JSON.stringify(notification)).not.toMatch(/Jonas|stock/);
});

test('the headless task delivers from the stored session', async () => {
  const device = createNativeDevice();
  (await renderSignedInApp(device)).unmount();
  registerHeadlessTask(() => showWaitingMessages(device.services));

  await jest
    .mocked(BackgroundFetch.registerHeadlessTask)
    .mock.lastCall![0]({ taskId: 'headless-1', timeout: false });

  expect(getShownTitles()).toHaveLength(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('headless-1');
});

test('a press opens the item', async () => {
  await renderSignedInApp(createNativeDevice());
  const event: Event = {
    type: EventType.PRESS,
    detail: { notification: pressedNotification },
  };

  await act(() =>
    jest.mocked(notifee.onBackgroundEvent).mock.lastCall![0](event),
  );

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

test('the press that launched the app opens the item', async () => {
  const device = createNativeDevice();
  let reportLaunch = () => {};
  const launch = new Promise<void>(resolve => (reportLaunch = resolve));
  jest.mocked(notifee.getInitialNotification).mockReturnValue(
    launch.then(() => ({
      notification: pressedNotification,
      pressAction: { id: 'default' },
    })),
  );
  await renderSignedInApp(device);

  reportLaunch();

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

test('a press that arrives before any screen opens the item', async () => {
  const device = createNativeDevice();
  (await renderSignedInApp(device)).unmount();
  const event: Event = {
    type: EventType.PRESS,
    detail: { notification: pressedNotification },
  };
  jest.mocked(notifee.onForegroundEvent).mock.lastCall![0](event);

  renderApp(device);

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

test('a reminder is scheduled an hour before a 1:1', async () => {
  const startTime = Date.now() + 3 * HOUR_MS;

  await scheduleReminders(createNotifier(), [buildMeetingTime(startTime)]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'reminder-meeting-1' }),
    expect.objectContaining({ timestamp: startTime - HOUR_MS }),
  );
});

test('the reminder of a cancelled 1:1 is cancelled', async () => {
  const notifier = createNotifier();
  await scheduleReminders(notifier, [
    buildMeetingTime(Date.now() + 3 * HOUR_MS),
  ]);

  await scheduleReminders(notifier, []);

  expect(notifee.cancelNotification).toHaveBeenCalledWith('reminder-meeting-1');
});

test('the server’s reminder shows only for a 1:1 without a local one', async () => {
  const device = createNativeDevice();
  (await renderSignedInApp(device)).unmount();
  const startTime = Date.now() + 3 * HOUR_MS;
  await scheduleReminders(device.services.notifier, [
    buildMeetingTime(startTime),
  ]);
  const createdAt = new Date(startTime - HOUR_MS + 30_000).toISOString();
  device.setUnread(
    ['meeting-1', 'meeting-2'].map(id =>
      buildNotification({
        id,
        kind: 'meeting_upcoming',
        resourceId: id,
        createdAt,
      }),
    ),
  );

  await showWaitingMessages(device.services);

  expect(
    jest.mocked(notifee.displayNotification).mock.calls.map(([{ id }]) => id),
  ).toEqual(['meeting-2']);
});

test('signing out cancels shown and scheduled notifications', async () => {
  await renderSignedInApp(createNativeDevice());
  await pressLabel('Settings');
  await pressText('Sign out');
  await screen.findByText('Sign out?');

  await pressText('Sign out');

  await waitFor(() =>
    expect(notifee.cancelAllNotifications).toHaveBeenCalled(),
  );
});
