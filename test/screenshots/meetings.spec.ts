import type { Page } from '@playwright/test';

import type { MeetingRead } from '../../src/api/generated';
import {
  closeSheet,
  fillField,
  findText,
  goBack,
  openTab,
  pressButton,
  pressExactButton,
  selectSegment,
  signIn,
  t,
} from '../browser/app';
import {
  addAgendaItem,
  connectCalendar,
  createCallUrl,
  createPair,
  FAILING_CALL_URL,
  scheduleMeeting,
} from '../browser/meetings';
import { callApi } from '../browser/server';
import {
  captureLoadingAndError,
  captureScreen,
  getDemoLogin,
  screenshotTest as test,
} from './capture';

test.describe.configure({ timeout: 240_000 });

async function openMenuItem(page: Page, label: string) {
  await pressButton(page, t('common.moreActions'));
  await pressButton(page.getByRole('dialog'), label);
}

async function captureSheet(page: Page, screen: string, state?: string) {
  await captureScreen(page, screen, state);
  await closeSheet(page);
}

/** Shows a state that lasts too briefly, or needs another server, by amending the responses. */
async function amendMeeting(page: Page, fields: Partial<MeetingRead>) {
  await page.route(/snapshot/, async route => {
    const response = await route.fetch();
    const snapshot = await response.json();
    Object.assign(snapshot.meetings[0], fields);
    await route.fulfill({ response, json: snapshot });
  });
}

test('1:1 lists and scheduling', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await openTab(page, 'Meetings');
  await page
    .getByRole('button', { name: `${t('common.seeAll')}, Jonas Lie` })
    .waitFor();
  await captureScreen(page, 'meetings');
  await pressButton(page, `${t('common.seeAll')}, Jonas Lie`);
  await captureScreen(page, 'pair-meetings');
  await goBack(page);
  await captureLoadingAndError(page, 'meetings', /period=past/, () =>
    selectSegment(page, t('meetings.periods.past')),
  );
  await pressButton(page, t('common.tryAgain'));
  await findText(page, t('notes.title')).first().waitFor();
  await captureScreen(page, 'meetings', 'past');
  await pressButton(page, t('meetings.new'));
  await captureScreen(page, 'new-meeting');
  await fillField(page, t('meetingForm.callUrl'), 'not a link');
  await pressExactButton(page, t('meetings.schedule'));
  await captureScreen(page, 'new-meeting', 'invalid');
  await pressButton(page, t('meetingForm.choosePartner'));
  await captureScreen(page, 'new-meeting', 'partner');
});

test('a 1:1 before the call', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await pressButton(
    page,
    new RegExp(`Jonas Lie.*${t('agenda.itemCount', { count: 4 })}`),
  );
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'meeting-detail');
  await pressButton(page, t('common.moreActions'));
  await captureSheet(page, 'meeting-detail', 'menu');
  await openMenuItem(page, t('meetings.move'));
  await captureSheet(page, 'move-meeting');
  await openMenuItem(page, t('meetings.changeLink'));
  await captureSheet(page, 'call-link');
  await openMenuItem(page, t('meetings.cancel'));
  await captureSheet(page, 'cancel-meeting');
  await pressButton(page, t('agenda.applyTemplate'));
  await captureSheet(page, 'agenda', 'templates');
  await pressButton(page, t('agenda.add'));
  await captureScreen(page, 'agenda', 'add');
  await pressButton(page, t('agenda.submit'));
  await captureSheet(page, 'agenda', 'invalid');
  await pressButton(page, 'Development plan');
  await captureScreen(page, 'agenda', 'menu');
  await pressButton(page, t('agenda.delete'));
  await captureSheet(page, 'agenda', 'delete');
  await pressButton(page, t('common.showMore'));
  await pressButton(page, t('prep.openTasks', { count: 3 }));
  await captureScreen(page, 'meeting-detail', 'prep');
});

test('generated notes', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await pressButton(
    page,
    new RegExp(`Jonas Lie.*${t('agenda.itemCount', { count: 4 })}`),
  );
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureLoadingAndError(
    page,
    'meeting-detail',
    /meetings\/[\w-]+$/,
    () => pressButton(page, t('notes.previous', { date: '' }).trim()),
  );
  await pressButton(page, t('common.tryAgain'));
  await findText(page, t('notes.byNotetaker')).waitFor();
  await captureScreen(page, 'meeting-detail', 'notes');
  await pressButton(
    page,
    `${t('suggestions.accept')}, Review the Saturday rota`,
  );
  await pressButton(page, t('taskForm.create'));
  await captureScreen(page, 'accept-suggestion', 'invalid');
});

test('a failed notetaker and manual notes', async ({ page, context }) => {
  const { manager, report } = await createPair();
  const { id } = await scheduleMeeting(report, { callUrl: FAILING_CALL_URL }, [
    'Weekend staffing',
  ]);
  await signIn(page, manager);
  await context.setOffline(true);
  await pressButton(page, 'Bo Ek');
  await pressButton(page, t('notetaker.send'));
  await addAgendaItem(
    page,
    'Agree the new opening hours with every store. '.repeat(3),
  );
  await captureScreen(page, 'meeting-detail', 'offline');
  await context.setOffline(false);
  await findText(page, t('notetaker.failures.join_failed.title')).waitFor({
    timeout: 60_000,
  });
  await captureScreen(page, 'notetaker', 'failed');
  await pressButton(page, t('notetaker.writeManually'));
  await fillField(
    page,
    t('notes.title'),
    'Saturdays need two more people. Ada asks HR.',
  );
  await captureScreen(page, 'meeting-notes');
  await callApi(report, 'PUT', `/meetings/${id}/notes`, {
    text: 'I draft the February rota by Friday.',
    expectedText: '',
  });
  await findText(page, t('notes.conflict')).waitFor();
  await captureScreen(page, 'meeting-notes', 'conflict');
  await goBack(page);
  await callApi(report, 'POST', `/meetings/${id}/cancel`, {});
  await findText(page, t('meetings.cancelledNotice')).waitFor();
  await captureScreen(page, 'meeting-detail', 'cancelled');
});

const NOTETAKER_STATES: Record<string, Partial<MeetingRead>> = {
  joined: { notetakerStatus: 'joined' },
  unconfigured: { isNotetakerConfigured: false },
};

for (const [state, fields] of Object.entries(NOTETAKER_STATES)) {
  test(`a notetaker that is ${state}`, async ({ page }) => {
    const { manager, report } = await createPair();
    await scheduleMeeting(report, { callUrl: createCallUrl() });
    await amendMeeting(page, fields);
    await signIn(page, manager);
    await pressButton(page, 'Bo Ek');
    await findText(page, t('prep.empty')).waitFor();
    await captureScreen(page, 'notetaker', state);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

test('a newcomer without 1:1s', async ({ page }) => {
  await signIn(page, getDemoLogin('nora.brekke'));
  await openTab(page, 'Meetings');
  await captureScreen(page, 'meetings', 'empty');
});

test('calendar and notes settings', async ({ page }) => {
  const { manager } = await createPair();
  await signIn(page, manager);
  await pressButton(page, t('settings.title'));
  await findText(page, t('calendar.connectHint')).first().waitFor();
  await captureScreen(page, 'calendar');
  await pressButton(page, t('notesLanguage.title'));
  await captureSheet(page, 'notes-language');
  await connectCalendar(page, manager);
  await findText(page, t('calendar.connectedToast')).waitFor();
  await captureScreen(page, 'calendar', 'connected');
  await pressButton(page, t('calendar.disconnect'));
  await captureSheet(page, 'calendar', 'disconnect');
  await goBack(page);
  await page.route(/calendar$/, async route => {
    const response = await route.fetch();
    const status = await response.json();
    status.link.status = 'expired';
    await route.fulfill({ response, json: status });
  });
  await pressButton(page, t('settings.title'));
  await findText(page, t('calendar.reconnect')).waitFor();
  await captureScreen(page, 'calendar', 'expired');
});
