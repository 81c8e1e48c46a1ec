/** Opening a notification marks it read, so this uses an organization of its own. */
import { expect } from '@playwright/test';

import { findText, goBack, pressButton, signIn, t } from '../browser/app';
import { createCascade, submitFirstTask } from '../browser/cascades';
import { createGoal } from '../browser/goals';
import { callApi, createOrganization } from '../browser/server';
import { captureScreen, screenshotTest as test } from './capture';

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
