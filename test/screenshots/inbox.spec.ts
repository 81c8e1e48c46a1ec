/** Opening a notification marks it read, so this uses an organization of its own. */
import { expect } from '@playwright/test';

import { findText, goBack, pressButton, signIn, t } from '../browser/app';
import { createCascade, submitFirstTask } from '../browser/cascades';
import { createGoal } from '../browser/goals';
import { callApi, createOrganization } from '../browser/server';
import {
  captureLoadingAndError,
  captureScreen,
  getDemoLogin,
  screenshotTest as test,
} from './capture';

test('notifications about a direct report', async ({ page }) => {
  const { Ada, Ben } = await createOrganization({ Ada: null, Ben: 'Ada' });
  const goal = await createGoal(Ben);
  await callApi(Ben, 'POST', `/goals/${goal.id}/updates`, {
    value: 50,
    confidence: 'at_risk',
  });
  await createCascade(Ada);
  await submitFirstTask(Ben);
  await signIn(page, Ada);
  await pressButton(page, t('inbox.title'));
  await pressButton(page, goal.name);
  await expect(findText(page, t('goals.pace'))).toBeVisible();
  await goBack(page);
  await captureScreen(page, 'inbox', 'partly-read');
  await pressButton(
    page,
    t('notifications.byActor.approval_requested', { name: 'Ben' }),
  );
  await expect(findText(page, t('approvals.history'))).toBeVisible();
});

test('inbox and notification settings', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await captureLoadingAndError(page, 'inbox', /\/notifications$/, () =>
    pressButton(page, t('inbox.title')),
  );
  await pressButton(page, t('common.tryAgain'));
  await page
    .getByRole('img', { name: t('inbox.unread') })
    .first()
    .waitFor();
  await captureScreen(page, 'inbox');
  await goBack(page);
  await pressButton(page, t('settings.title'));
  await findText(
    page,
    t('notifications.deliveryHint'),
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings', 'notifications');
});
