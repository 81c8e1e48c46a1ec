/** Follows the links that lead to other people's items. */
import { expect } from '@playwright/test';

import {
  findText,
  goBack,
  openTab,
  pressButton,
  selectSegment,
  signIn,
  t,
} from '../browser/app';
import { captureScreen, getDemoLogin, screenshotTest as test } from './capture';

test.beforeEach(({ page }) => signIn(page, getDemoLogin('ingrid.berg')));

test('from the prep summary', async ({ page }) => {
  await pressButton(
    page,
    new RegExp(`Jonas Lie.*${t('agenda.itemCount', { count: 4 })}`),
  );
  await pressButton(page, 'Bundles at the checkout');
  await expect(findText(page, t('pulses.statuses.answered'))).toBeVisible();
  await goBack(page);
  await pressButton(page, 'Basket size ·');
  await expect(findText(page, t('goals.pace'))).toBeVisible();
  await captureScreen(page, 'goal-detail', 'report');
  await goBack(page);
  await pressButton(page, t('prep.openTasks', { count: 3 }));
  await pressButton(page, 'Plan the window display');
  await expect(findText(page, t('tasks.unfollow'))).toBeVisible();
  await captureScreen(page, 'task-detail', 'followed');
});

test('from a direct report', async ({ page }) => {
  await openTab(page, 'Team');
  await pressButton(page, 'Sara Nyberg');
  await pressButton(page, 'Update the price labels');
  await expect(findText(page, t('tasks.followers'))).toBeVisible();
  await goBack(page);
  await selectSegment(page, t('team.sections.goals'));
  await pressButton(page, 'Loyalty sign-ups');
  await expect(findText(page, t('goals.pace'))).toBeVisible();
  await goBack(page);
  await selectSegment(page, t('team.sections.pulses'));
  await page.getByRole('link', { name: 'Loyalty sign-ups' }).waitFor();
  await captureScreen(page, 'person', 'pulses');
  await page.getByRole('link', { name: 'Loyalty sign-ups' }).click();
  await expect(findText(page, t('goals.pace'))).toBeVisible();
  await goBack(page);
  await pressButton(page, t('meetings.new'));
  await expect(findText(page, t('meetingForm.duration'))).toBeVisible();
  await expect(findText(page, 'Sara Nyberg')).toBeVisible();
});
