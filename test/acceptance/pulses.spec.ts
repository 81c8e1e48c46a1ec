import { expect } from '@playwright/test';

import type { PulseOverview } from '../../src/api/generated';
import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressExactButton,
  signIn,
  test,
} from '../browser/app';
import { createGoal, openPulseOverview, requestPulse } from '../browser/goals';
import { callApi, createOrganization } from '../browser/server';

const SUMMARY_TIMEOUT_MS = 120_000;

test('check 8: a submitted Pulse gets a summary with goal links, and the manager sees it answered', async ({
  page,
  browser,
}) => {
  test.setTimeout(SUMMARY_TIMEOUT_MS + 120_000);
  const { Erik, Ada } = await createOrganization({ Erik: null, Ada: 'Erik' });
  const goal = await createGoal(Ada);
  await requestPulse(Erik, Ada, [
    { goalId: goal.id },
    { text: 'What went well?' },
  ]);
  await signIn(page, Ada);

  await pressExactButton(page, 'Answer');
  await fillField(page, 'New value', '50');
  await fillField(page, 'What went well?', 'The new tablet works.');
  await pressButton(page, 'Submit');

  await expect(findText(page, 'No Pulse to answer right now.')).toBeVisible();
  const managerPage = await browser.newPage();
  await signIn(managerPage, Erik);
  await openTab(managerPage, 'Team');
  await openPulseOverview(managerPage);
  await expect(
    managerPage.getByRole('button', { name: /Ada.*Answered/ }),
  ).toBeVisible();
  await managerPage.close();
  const goalLink = page.getByRole('link', { name: goal.name });
  await expect(goalLink).toBeVisible({ timeout: SUMMARY_TIMEOUT_MS });
  await goalLink.click();
  await expect(findText(page, '25%')).toBeVisible();
});

test('a manager schedules a Pulse with a goal question', async ({ page }) => {
  const { Erik, Ada } = await createOrganization({ Erik: null, Ada: 'Erik' });
  const goal = await createGoal(Ada);
  await signIn(page, Erik);
  await openTab(page, 'Team');
  await openPulseOverview(page);
  await pressButton(page, 'New schedule');

  await page.getByLabel('Frequency').selectOption('monthly');
  await page.getByLabel('Day', { exact: true }).selectOption('2');
  await pressButton(page, 'Ask about a goal');
  await pressButton(page.getByRole('dialog'), goal.name);
  await pressExactButton(page, 'Save');

  await expect(findText(page, 'Monthly · Tuesday')).toBeVisible();
  const { schedules } = await callApi<PulseOverview>(
    Erik,
    'GET',
    '/pulse-overview',
  );
  expect(schedules[0]?.questions.at(-1)?.goalId).toBe(goal.id);
});

test('“Request now” marks the recipient as pending', async ({ page }) => {
  const { Erik } = await createOrganization({ Erik: null, Ada: 'Erik' });
  await signIn(page, Erik);
  await openTab(page, 'Team');
  await openPulseOverview(page);

  await pressButton(page, 'Request now');
  await pressButton(page, 'Send request');

  await expect(
    page.getByRole('button', { name: /Ada.*Pending/ }),
  ).toBeVisible();
});

test('a paused person gets no request', async ({ page }) => {
  const { Erik } = await createOrganization({ Erik: null, Ada: 'Erik' });
  await signIn(page, Erik);
  await openTab(page, 'Team');
  await openPulseOverview(page);
  await pressButton(page, 'Actions for Ada');
  await pressButton(page, 'Pause Pulses');
  await pressButton(page, /^Pause until/);
  await expect(findText(page, /Paused until/)).toBeVisible();

  await pressButton(page, 'Request now');
  await pressButton(page, 'Send request');

  await expect(findText(page, /Everyone you chose is paused/)).toBeVisible();
});

test('deselecting a recipient removes the questions about their goals', async ({
  page,
}) => {
  const { Erik, Ada } = await createOrganization({
    Erik: null,
    Ada: 'Erik',
    Mats: 'Erik',
  });
  const goal = await createGoal(Ada);
  await signIn(page, Erik);
  await openTab(page, 'Team');
  await openPulseOverview(page);
  await pressButton(page, 'Request now');
  await pressButton(page, 'Ask about a goal');
  await pressButton(page.getByRole('dialog'), goal.name);

  await pressButton(page, '2 people');
  await page.getByRole('checkbox', { name: 'Ada' }).click();
  await pressExactButton(page, 'Done');
  await pressButton(page, 'Send request');

  await expect(findText(page, 'Pulse sent to 1 person')).toBeVisible();
});

test('a deleted schedule leaves the overview', async ({ page }) => {
  const { Erik, Ada } = await createOrganization({ Erik: null, Ada: 'Erik' });
  await callApi(Erik, 'POST', '/pulse-schedules', {
    frequency: 'weekly',
    weekday: 5,
    recipientIds: [Ada.id],
    questions: [{ text: 'What went well?' }],
  });
  await signIn(page, Erik);
  await openTab(page, 'Team');
  await openPulseOverview(page);
  await pressButton(page, 'Weekly · Friday');

  await pressButton(page, 'Delete schedule');
  await pressExactButton(page, 'Delete');

  await expect(findText(page, /Add a schedule/)).toBeVisible();
});
