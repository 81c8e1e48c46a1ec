import { waitFor } from '@testing-library/react-native';

import { buildSnapshot } from '../../test/support/fixtures';
import { answerError } from '../../test/support/inMemoryApi';
import {
  buildAgendaItem,
  buildMeeting,
  createMeetingDevice,
} from '../../test/support/meetingFixtures';
import {
  readStorageText,
  restartStore,
  startSignedInStore,
} from '../../test/support/startStore';
import { selectWritesByMeetingId } from '../store/meetingSelectors';
import { selectPendingWrites, selectSnapshot } from '../store/selectors';
import type { AppStore } from '../store/store';
import {
  addAgendaItem,
  deleteAgendaItem,
  editAgendaItem,
  moveAgendaItem,
  toggleAgendaItem,
} from '../usecases/agenda';
import { requestNotetaker } from '../usecases/meetings';
import { applyMeetingWrites } from './applyMeetingWrites';
import { storeMeeting } from './meetingWrites';

const meeting = buildMeeting();
const rota = buildAgendaItem('Rota');
const holiday = buildAgendaItem('Holiday');

async function startOffline() {
  const device = createMeetingDevice();
  const store = await startSignedInStore(device);
  device.setOnline(false);
  return { device, store };
}

function getAgenda(store: AppStore) {
  const state = store.getState();
  return applyMeetingWrites(
    selectSnapshot(state)!.meetings[0]!,
    selectWritesByMeetingId(state)[meeting.id],
  ).agenda;
}

function listTexts(store: AppStore) {
  return getAgenda(store).map(item => item.text);
}

function waitForReplay(store: AppStore) {
  return waitFor(() =>
    expect(selectPendingWrites(store.getState())).toEqual([]),
  );
}

test.each([
  ['add', addAgendaItem(meeting, 'Pay'), ['Rota', 'Budget', 'Holiday', 'Pay']],
  [
    'edit',
    editAgendaItem(meeting, rota, 'Shifts'),
    ['Shifts', 'Budget', 'Holiday'],
  ],
  ['delete', deleteAgendaItem(meeting, rota), ['Budget', 'Holiday']],
  [
    'move down',
    moveAgendaItem(meeting, rota, 1),
    ['Budget', 'Rota', 'Holiday'],
  ],
  [
    'move to the top',
    moveAgendaItem(meeting, holiday, 0),
    ['Holiday', 'Rota', 'Budget'],
  ],
])('an offline %s shows at once', async (_name, action, expectedTexts) => {
  const { store } = await startOffline();

  store.dispatch(action);

  expect(listTexts(store)).toEqual(expectedTexts);
});

test('an unsent item survives a restart', async () => {
  const { device, store } = await startOffline();
  store.dispatch(addAgendaItem(meeting, 'Parental leave'));
  await waitFor(async () =>
    expect(await readStorageText()).toContain('Parental leave'),
  );

  expect(listTexts(await restartStore(device))).toContain('Parental leave');
});

test('an unsent item stays when the other member changes the agenda', async () => {
  const { store } = await startOffline();
  store.dispatch(addAgendaItem(meeting, 'Mine'));

  store.dispatch(
    storeMeeting(buildMeeting({ agenda: [buildAgendaItem('Theirs')] })),
  );

  expect(listTexts(store)).toEqual(['Theirs', 'Mine']);
});

test('a move after a deleted item changes nothing', async () => {
  const { store } = await startOffline();
  store.dispatch(moveAgendaItem(meeting, holiday, 1));

  store.dispatch(
    storeMeeting(buildMeeting({ agenda: meeting.agenda.slice(1) })),
  );

  expect(listTexts(store)).toEqual(['Budget', 'Holiday']);
});

test('consecutive offline edits each expect the text before them', async () => {
  const { device, store } = await startOffline();
  const route = 'PATCH /meetings/{meeting_id}/agenda/{item_id}';
  device.api.setResponse(route, meeting);
  store.dispatch(editAgendaItem(meeting, rota, 'Shifts'));
  store.dispatch(
    editAgendaItem(meeting, getAgenda(store)[0]!, 'Weekend shifts'),
  );

  device.setOnline(true);
  await waitForReplay(store);

  expect(
    device.api.getRequests(route).map(({ body }) => body.expectedText),
  ).toEqual(['Rota', 'Shifts']);
});

test('a conflicting edit is rejected alone, and the server text shows', async () => {
  const { device, store } = await startOffline();
  const current = buildMeeting({ agenda: [{ ...rota, text: 'Their text' }] });
  device.api.setResponse(
    'GET /me/snapshot',
    buildSnapshot({ meetings: [current] }),
  );
  device.api.setResponse(
    'PATCH /meetings/{meeting_id}/agenda/{item_id}',
    answerError(409, 'text_changed', { current }),
  );
  device.api.setResponse(
    'POST /meetings/{meeting_id}/agenda/{item_id}/tick',
    current,
  );
  store.dispatch(editAgendaItem(meeting, rota, 'My text'));
  store.dispatch(toggleAgendaItem(meeting, rota));

  device.setOnline(true);
  await waitForReplay(store);

  expect(listTexts(store)).toEqual(['Their text']);
  expect(store.getState().queue.writes).toMatchObject([
    { payload: { text: 'My text' }, rejection: { code: 'text_changed' } },
  ]);
});

test('a notetaker request that outlives its meeting is listed as not saved', async () => {
  const { device, store } = await startOffline();
  device.api.setResponse(
    'POST /meetings/{meeting_id}/notetaker',
    answerError(409, 'meeting_ended'),
  );
  store.dispatch(requestNotetaker(meeting));

  device.setOnline(true);
  await waitForReplay(store);

  expect(store.getState().queue.writes[0]?.rejection?.code).toBe(
    'meeting_ended',
  );
});
