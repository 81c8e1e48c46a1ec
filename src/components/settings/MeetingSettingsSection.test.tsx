import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDevice } from '../../../test/support/device';
import { buildSnapshot } from '../../../test/support/fixtures';
import { answerError } from '../../../test/support/inMemoryApi';
import {
  pressLabel,
  pressText,
  renderSignedInApp,
} from '../../../test/support/renderApp';
import type { CalendarLinkRead } from '../../api/generated';

const link: CalendarLinkRead = {
  provider: 'google',
  status: 'connected',
  syncedAt: null,
};

function createCalendarDevice(
  calendarLink: CalendarLinkRead | null,
  isAdmin = false,
) {
  const device = createDevice({
    member: { ...buildSnapshot().member, isAdmin },
  });
  device.api.setResponse('GET /calendar', {
    configuredProviders: ['google'],
    link: calendarLink,
  });
  return device;
}

async function openSettings(device: ReturnType<typeof createDevice>) {
  await renderSignedInApp(device);
  await pressLabel('Settings');
  await screen.findByText(/Google Calendar/);
}

function deliverUrl(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener({ url })));
}

function createConnectingDevice() {
  const device = createCalendarDevice(null);
  device.api.setResponse('POST /calendar/complete', {
    configuredProviders: ['google'],
    link,
  });
  return device;
}

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockClear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

test('a callback link that arrives outside Settings connects the calendar', async () => {
  await renderSignedInApp(createConnectingDevice());

  deliverUrl('throughline://calendar?code=dashboard&state=c');

  expect(await screen.findByText('Calendar connected')).toBeOnTheScreen();
});

test('a callback link that starts the app connects the calendar', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue('throughline://calendar?code=start&state=c');

  await renderSignedInApp(createConnectingDevice());

  expect(await screen.findByText('Calendar connected')).toBeOnTheScreen();
});

test('Reconnect opens the consent page for an expired link', async () => {
  const device = createCalendarDevice({ ...link, status: 'expired' });
  device.api.setResponse('POST /calendar/connect', {
    authorizeUrl: 'https://consent.example',
  });
  await openSettings(device);

  await pressText('Reconnect');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith('https://consent.example'),
  );
});

test('a grant that was made for someone else is explained', async () => {
  const device = createCalendarDevice(null);
  device.api.setResponse(
    'POST /calendar/complete',
    answerError(403, 'calendar_user_mismatch'),
  );
  await openSettings(device);

  deliverUrl('throughline://calendar?code=a%2Fb&state=c%3D');

  expect(await screen.findByText(/made for someone else/)).toBeOnTheScreen();
  expect(device.api.getRequests('POST /calendar/complete')[0]?.body).toEqual({
    code: 'a/b',
    state: 'c=',
  });
});

test('declined consent is explained', async () => {
  await openSettings(createCalendarDevice(null));

  deliverUrl('throughline://calendar?code=&state=c');

  expect(await screen.findByText(/allow calendar access/)).toBeOnTheScreen();
});

test('Disconnect removes the link after a confirmation', async () => {
  const device = createCalendarDevice(link);
  await openSettings(device);
  device.api.setResponse('DELETE /calendar', () => {
    device.api.setResponse('GET /calendar', {
      configuredProviders: ['google'],
      link: null,
    });
    return null;
  });

  await pressText('Disconnect');
  await pressLabel('Disconnect');

  expect(await screen.findByText('Connect Google Calendar')).toBeOnTheScreen();
});

test('a member sees the notes language without a way to change it', async () => {
  await openSettings(createCalendarDevice(null));

  expect(screen.getByText('English · Set by your admin')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Notes language/ })).toBeNull();
});

test('an admin changes the notes language', async () => {
  const device = createCalendarDevice(null, true);
  device.api.setResponse('PATCH /organization', {
    ...buildSnapshot().organization,
    notesLanguage: 'fi',
  });
  await openSettings(device);

  await pressText('Notes language');
  await pressText('Finnish');

  await waitFor(() =>
    expect(device.api.getRequests('PATCH /organization')[0]?.body).toEqual({
      notesLanguage: 'fi',
    }),
  );
});
