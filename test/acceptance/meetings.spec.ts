import { expect, type Page } from '@playwright/test';

import type { MeetingListItem } from '../../src/api/generated';
import {
  fillField,
  findText,
  openTab,
  pressButton,
  signIn,
  test,
} from '../browser/app';
import {
  addAgendaItem,
  connectCalendar,
  createCallUrl,
  createPair,
  createPastMeeting,
  FAILING_CALL_URL,
  getMeeting,
  scheduleMeeting,
} from '../browser/meetings';
import { callApi, getDate, getTask, type Person } from '../browser/server';

const NOTETAKER_TIMEOUT = { timeout: 60_000 };

async function openNextMeeting(
  page: Page,
  person: Person,
  partnerName: string,
) {
  await signIn(page, person);
  await pressButton(page, partnerName);
  await expect(findText(page, 'Only you two')).toBeVisible();
}

async function openPastMeeting(page: Page, person: Person) {
  await signIn(page, person);
  await openTab(page, 'Meetings');
  await page.getByRole('tab', { name: 'Past' }).click();
  await pressButton(page, /Notes/);
}

async function getSuggestion(reader: Person, meetingId: string, index: number) {
  return (await getMeeting(reader, meetingId)).generatedNotes!.suggestedTasks[
    index
  ]!;
}

async function listAgendaTexts(reader: Person, meetingId: string) {
  return (await getMeeting(reader, meetingId)).agenda.map(item => item.text);
}

async function listUpcoming(reader: Person) {
  return (
    await callApi<{ items: MeetingListItem[] }>(reader, 'GET', '/meetings')
  ).items;
}

test('check 10: an accepted suggestion becomes a task with its owner and due date', async ({
  page,
}) => {
  const { manager, report } = await createPair();
  const { id } = await createPastMeeting(report);
  const { title, dueDate } = await getSuggestion(manager, id, 0);
  await openPastMeeting(page, manager);

  await pressButton(page, `Accept, ${title}`);
  await pressButton(page, /Accepted/);

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  const { taskId } = await getSuggestion(manager, id, 0);
  expect(await getTask(report, taskId!)).toMatchObject({
    title,
    dueDate,
    owner: { id: report.id },
  });
});

test('Accept asks for the owner and date that a suggestion lacks', async ({
  page,
}) => {
  const { manager, report } = await createPair();
  const { id } = await createPastMeeting(report);
  await openPastMeeting(page, manager);

  await pressButton(page, 'Accept, Review the Saturday rota');
  await page.getByRole('radio', { name: 'Bo Ek' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await pressButton(page, 'Create task');

  await expect(findText(page, 'Accepted')).toBeVisible();
  const { taskId } = await getSuggestion(manager, id, 2);
  expect(await getTask(report, taskId!)).toMatchObject({
    dueDate: getDate(1),
    owner: { id: report.id },
  });
});

test('Send notetaker leads to notes and an accepted task', async ({ page }) => {
  const { manager, report } = await createPair();
  await scheduleMeeting(report, { callUrl: createCallUrl() });
  await openNextMeeting(page, manager, 'Bo Ek');

  await pressButton(page, 'Send notetaker');
  await expect(findText(page, 'Notetaker on its way')).toBeVisible();
  await expect(findText(page, 'By the notetaker')).toBeVisible(
    NOTETAKER_TIMEOUT,
  );
  await pressButton(page, 'Accept, Ask HR about weekend staff');
  await pressButton(page, /Accepted/);

  await expect(page.getByRole('button', { name: 'Mark done' })).toBeVisible();
});

test('a failed join leads to manual notes', async ({ page }) => {
  const { manager, report } = await createPair();
  const { id } = await scheduleMeeting(report, { callUrl: FAILING_CALL_URL });
  await openNextMeeting(page, manager, 'Bo Ek');

  await pressButton(page, 'Send notetaker');
  await expect(findText(page, 'The notetaker couldn’t join')).toBeVisible(
    NOTETAKER_TIMEOUT,
  );
  await pressButton(page, 'Write notes yourself');
  await fillField(page, 'Notes', 'We agreed on the rota.');
  await pressButton(page, 'Save notes');

  await expect(findText(page, 'Notes saved')).toBeVisible();
  expect((await getMeeting(report, id)).manualNotes?.text).toBe(
    'We agreed on the rota.',
  );
});

test('two people edit an agenda at once, and both see every change', async ({
  page,
  browser,
}) => {
  const { manager, report } = await createPair();
  await scheduleMeeting(report, {}, ['Rota']);
  const reportPage = await browser.newPage();
  await openNextMeeting(page, manager, 'Bo Ek');
  await openNextMeeting(reportPage, report, 'Ada Lund');

  await Promise.all([
    addAgendaItem(page, 'Budget'),
    addAgendaItem(reportPage, 'Holiday'),
  ]);
  await reportPage.getByRole('checkbox', { name: 'Budget' }).click();

  await expect(page.getByRole('checkbox', { name: 'Holiday' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Budget' })).toBeChecked();
  await reportPage.close();
});

test('dragging an item reorders the agenda', async ({ page }) => {
  const { manager, report } = await createPair();
  const { id } = await scheduleMeeting(report, {}, [
    'Rota',
    'Budget',
    'Holiday',
  ]);
  await openNextMeeting(page, manager, 'Bo Ek');
  await findText(page, 'No Pulses, goals or open tasks').waitFor();
  const handles = page.getByTestId('drag-handle');

  await handles.first().hover();
  const target = (await handles.last().boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, {
    steps: 40,
  });
  await page.mouse.up();

  await expect
    .poll(() => listAgendaTexts(report, id))
    .toEqual(['Budget', 'Holiday', 'Rota']);
});

test('a weekly series is scheduled from the form', async ({ page }) => {
  const { manager, report } = await createPair();
  await signIn(page, manager);

  await pressButton(page, 'Schedule, Next 1:1s');
  await page.getByRole('combobox', { name: 'Repeat' }).selectOption('weekly');
  await fillField(page, 'Call link', 'meet.google.com/abc-defg-hij');
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();

  await expect(findText(page, 'Tomorrow 10:00')).toBeVisible();
  expect((await listUpcoming(report))[1]).toMatchObject({
    frequency: 'weekly',
    callUrl: 'https://meet.google.com/abc-defg-hij',
  });
});

test('a moved meeting shows its new time', async ({ page }) => {
  const { manager, report } = await createPair();
  await scheduleMeeting(report);
  await openNextMeeting(page, manager, 'Bo Ek');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Move 1:1');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: '13:00' }).click();
  await pressButton(page, 'Move to Tomorrow 13:00');

  await expect(findText(page, 'Tomorrow 13:00–13:30')).toBeVisible();
});

test('cancelling this and all following meetings ends a series', async ({
  page,
}) => {
  const { manager, report } = await createPair();
  await scheduleMeeting(report, { frequency: 'monthly' });
  await openNextMeeting(page, manager, 'Bo Ek');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Cancel 1:1');
  await page.getByRole('radio', { name: 'This and all following' }).click();
  await pressButton(
    page.getByRole('dialog', { name: 'Cancel this 1:1?' }),
    'Cancel 1:1',
  );

  await expect(findText(page, 'This 1:1 was cancelled.')).toBeVisible();
  expect(await listUpcoming(report)).toEqual([]);
});

test('a calendar is connected from Settings', async ({ page }) => {
  const { manager } = await createPair();
  await signIn(page, manager);
  await pressButton(page, 'Settings');

  await connectCalendar(page, manager);

  await expect(findText(page, /^Connected$/)).toBeVisible();
  expect(await callApi(manager, 'GET', '/calendar')).toMatchObject({
    link: { provider: 'google', status: 'connected' },
  });
});
