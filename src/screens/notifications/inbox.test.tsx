import { screen, waitFor } from '@testing-library/react-native';

import {
  buildNotification,
  buildPage,
} from '../../../test/support/cascadeFixtures';
import { createDevice } from '../../../test/support/device';
import { buildTask } from '../../../test/support/fixtures';
import {
  pressLabel,
  pressText,
  renderSignedInApp,
} from '../../../test/support/renderApp';

const PENDING_RESPONSE = () => new Promise(() => undefined);

async function renderWithUnread() {
  const device = createDevice({ unreadNotificationCount: 1 });
  device.api.setResponse(
    'GET /notifications',
    buildPage([buildNotification()]),
  );
  device.api.setResponse(
    'GET /tasks/{task_id}',
    buildTask({ description: 'All three stores' }),
  );
  await renderSignedInApp(device);
  return device;
}

test('a notification opens its task and is marked read', async () => {
  const device = await renderWithUnread();
  device.api.setResponse('POST /notifications/{notification_id}/read', null);
  await pressLabel('Inbox, 1 unread');

  await pressText('Jonas Lie’s task is overdue');

  await screen.findByText('All three stores');
  expect(
    device.api.getRequests('POST /notifications/{notification_id}/read'),
  ).toHaveLength(1);
});

test('Mark all as read shows before the server answers', async () => {
  const device = await renderWithUnread();
  device.api.setResponse('POST /notifications/read-all', PENDING_RESPONSE);
  await pressLabel('Inbox, 1 unread');
  await screen.findByLabelText('Unread');

  await pressLabel('Mark all as read');

  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('the permission is requested from the inbox, not at startup', async () => {
  const device = await renderWithUnread();
  const { notifier } = device.services;
  jest.mocked(notifier.hasPermission).mockResolvedValue(false);
  await pressLabel('Inbox, 1 unread');
  await screen.findByText('Turn on');
  expect(notifier.requestPermission).not.toHaveBeenCalled();

  await pressText('Turn on');

  await waitFor(() => expect(screen.queryByText('Turn on')).toBeNull());
});

test('a toggle sends only its own kind', async () => {
  const device = await renderWithUnread();
  const items = [
    { kind: 'task_overdue', enabled: true },
    { kind: 'notes_ready', enabled: true },
  ];
  device.api.setResponse('GET /me/notification-preferences', { items });
  device.api.setResponse('PUT /me/notification-preferences', { items });
  await pressLabel('Settings');

  await pressText('Overdue tasks');

  await waitFor(() =>
    expect(
      device.api.getRequests('PUT /me/notification-preferences')[0]?.body,
    ).toEqual({
      items: [{ kind: 'task_overdue', enabled: false }],
    }),
  );
});

test('a slip alert shows on the channel for slipping work', async () => {
  const device = await renderWithUnread();

  await device.fireSlipAlert('goal-1', 'goal_at_risk');

  expect(device.services.notifier.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'A goal is at risk',
      channel: { id: 'slips', name: 'Slipping work' },
    }),
  );
});
