import { screen, waitFor } from '@testing-library/react-native';

import { createDevice } from '../../../test/support/device';
import {
  buildSnapshot,
  buildTask,
  JONAS,
} from '../../../test/support/fixtures';
import { answerError } from '../../../test/support/inMemoryApi';
import {
  buildMeeting,
  createMeetingDevice,
} from '../../../test/support/meetingFixtures';
import {
  fillField,
  pressLabel,
  pressText,
  renderSignedInApp,
} from '../../../test/support/renderApp';
import { readStorageText } from '../../../test/support/startStore';

const NOTES_ROUTE = 'PUT /meetings/{meeting_id}/notes';

async function openMeeting(device = createMeetingDevice()) {
  await renderSignedInApp(device);
  await pressText('Jonas Lie');
  await screen.findByText('Prep summary');
  return device;
}

async function typeNotes(text: string) {
  await pressText('Write notes');
  await fillField('Notes', text);
}

function listAgendaTexts() {
  return screen
    .getAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel);
}

async function saveConflictingNotes() {
  const device = await openMeeting();
  const current = buildMeeting({
    manualNotes: {
      text: 'Theirs',
      editor: JONAS,
      updatedAt: '2027-01-04T08:00:00Z',
    },
  });
  await typeNotes('Mine');
  device.api.setResponse(NOTES_ROUTE, () => {
    device.api.setResponse(
      'GET /me/snapshot',
      buildSnapshot({ meetings: [current] }),
    );
    return answerError(409, 'text_changed', { current });
  });
  await pressText('Save notes');
  await screen.findByText('Saved version');
  return device;
}

test('the Dashboard shows the next three meetings', async () => {
  const meetings = [4, 2, 1, 3].map(day =>
    buildMeeting({
      id: `meeting-${day}`,
      partner: { id: `member-${day}`, displayName: `Partner ${day}` },
      startsAt: `2090-03-0${day}T12:00:00Z`,
    }),
  );
  await renderSignedInApp(createDevice({ meetings }));

  const names = (await screen.findAllByText(/^Partner/)).map(
    ({ props }) => props.children,
  );

  expect(names).toEqual(['Partner 1', 'Partner 2', 'Partner 3']);
});

test('an agenda that was never opened is readable offline', async () => {
  const device = createDevice({ meetings: [buildMeeting()] });
  await renderSignedInApp(device);
  await screen.findByText('Jonas Lie');
  device.setOnline(false);

  await pressText('Jonas Lie');

  expect(await screen.findByText('Budget')).toBeOnTheScreen();
});

test('Move up reorders an item without dragging', async () => {
  const device = await openMeeting();
  device.setOnline(false);

  await pressText('Budget');
  await pressText('Move up');

  expect(listAgendaTexts()).toEqual(['Budget', 'Rota', 'Holiday']);
});

test('a template adds its missing items offline', async () => {
  const device = await openMeeting();
  await screen.findByText(/No Pulses, goals/);
  device.setOnline(false);

  await pressText('Apply template');
  await pressText('Check-in');

  await waitFor(() =>
    expect(listAgendaTexts()).toEqual(['Rota', 'Budget', 'Holiday', 'Wins']),
  );
});

test('a task in the prep summary opens its detail', async () => {
  const device = createMeetingDevice();
  const task = buildTask({ owner: JONAS, description: 'All three stores' });
  device.api.setResponse('GET /meetings/{meeting_id}/prep', {
    pulses: [],
    goals: [],
    openTasks: [task],
  });
  await openMeeting(device);

  await pressText('1 open task');
  await pressText(task.title);

  expect(await screen.findByText('All three stores')).toBeOnTheScreen();
});

test('an unsupported link offers no notetaker', async () => {
  await openMeeting(
    createMeetingDevice(buildMeeting({ isCallUrlSupported: false })),
  );

  expect(screen.queryByText('Send notetaker')).toBeNull();
});

test('a notetaker that is not set up is explained', async () => {
  await openMeeting(
    createMeetingDevice(buildMeeting({ isNotetakerConfigured: false })),
  );

  expect(screen.getByText(/notetaker isn’t set up/)).toBeOnTheScreen();
});

test('a notetaker requested offline waits', async () => {
  const device = await openMeeting();
  device.setOnline(false);

  await pressText('Send notetaker');

  expect(screen.getByText('Notetaker waiting to be sent')).toBeOnTheScreen();
});

test('a notes draft stays after the editor is left', async () => {
  await openMeeting();
  await typeNotes('Half a thought');

  await pressLabel('Back');
  await pressText('Continue');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a notes draft survives a restart', async () => {
  const device = await openMeeting();
  await typeNotes('Half a thought');
  await waitFor(async () =>
    expect(await readStorageText()).toContain('Half a thought'),
  );
  screen.unmount();

  await openMeeting(device);
  await pressText('Continue');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('notes saved offline stay in the editor', async () => {
  const device = await openMeeting();
  await typeNotes('Mine');
  device.setOnline(false);

  await pressText('Save notes');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen();
});

test('a notes conflict shows both texts', async () => {
  await saveConflictingNotes();

  expect(screen.getByText('Theirs')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen();
});

test('Keep both saves the two texts over the version that was shown', async () => {
  const device = await saveConflictingNotes();

  await pressText('Keep both');
  await pressText('Save notes');

  await waitFor(() =>
    expect(device.api.getRequests(NOTES_ROUTE)[1]?.body).toEqual({
      text: 'Theirs\n\nMine',
      expectedText: 'Theirs',
    }),
  );
});

test('a call link that is not a web link is refused at its field', async () => {
  await renderSignedInApp(createDevice());
  await pressText('Schedule');
  await fillField('Call link', 'tel:12345');

  await pressText('Schedule');

  expect(await screen.findByText(/Enter a web link/)).toBeOnTheScreen();
});
