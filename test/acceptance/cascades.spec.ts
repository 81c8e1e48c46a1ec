import { expect, type Page } from '@playwright/test';

import type { Snapshot } from '../../src/api/generated';
import {
  fillField,
  findText,
  openTab,
  pressButton,
  signIn,
  test,
} from '../browser/app';
import { createCascade, submitFirstTask } from '../browser/cascades';
import {
  denyCamera,
  getNotificationTitles,
  grantCamera,
  PDF_FILE,
  pickFile,
  recordNotifications,
} from '../browser/device';
import {
  callApi,
  createOrganization,
  createTask,
  getDate,
  getTask,
} from '../browser/server';

/** The overdue job runs every 15 seconds. */
const ALERT_TIMEOUT_MS = 45_000;

async function openCascades(page: Page): Promise<void> {
  await openTab(page, 'Tasks');
  await pressButton(page, 'Cascades');
}

async function openOwnTask(page: Page) {
  const { Ada } = await createOrganization({ Ada: null });
  const task = await createTask(Ada, { title: 'Count the stock' });
  await signIn(page, Ada);
  await pressButton(page, /Count the stock/);
  return {
    getAttachments: async () => (await getTask(Ada, task.id)).attachments,
  };
}

test('check 3: an overdue task shows its badge, and the manager receives one push', async ({
  page,
  browser,
}) => {
  const { Ada, Ben } = await createOrganization({ Ada: null, Ben: 'Ada' });
  await recordNotifications(page);
  await signIn(page, Ada);

  await createTask(Ben, { title: 'Count the stock', dueDate: getDate(-1) });

  const reportPage = await browser.newPage();
  await signIn(reportPage, Ben);
  await openTab(reportPage, 'Tasks');
  await expect(
    reportPage.getByRole('button', { name: /Count the stock/ }),
  ).toContainText('Overdue');
  await reportPage.close();
  await expect
    .poll(() => getNotificationTitles(page), { timeout: ALERT_TIMEOUT_MS })
    .toEqual(['A task on your team is overdue']);

  // A later delivery fetches the unread alert again, and must not repeat it.
  await createTask(Ben, { title: 'Sign the lease', ownerId: Ada.id });
  await expect
    .poll(() => getNotificationTitles(page))
    .toEqual(['A task on your team is overdue', 'You have a new task']);

  await page.evaluate(() => window.shownNotifications[0]!.onclick());
  await expect(
    page.getByRole('heading', { name: 'Count the stock' }),
  ).toBeVisible();
});

test('check 5: a completion awaits approval, and approving raises the Done count', async ({
  page,
  browser,
}) => {
  const { Ada, Ben } = await createOrganization({
    Ada: null,
    Ben: 'Ada',
    Cleo: 'Ada',
  });
  await signIn(page, Ada);
  await openCascades(page);
  await pressButton(page, 'New cascade');
  await fillField(page, 'Title', 'Check fire exits');
  await pressButton(page, 'Send to 2 people');
  await pressButton(page, /Check fire exits/);
  await expect(page.getByLabel('Done: 0', { exact: true })).toBeVisible();

  const reportPage = await browser.newPage();
  await signIn(reportPage, Ben);
  await reportPage.getByRole('checkbox', { name: 'Check fire exits' }).click();
  await expect(findText(reportPage, 'Awaiting approval')).toBeVisible();
  await expect
    .poll(
      async () => (await callApi<Snapshot>(Ben, 'GET', '/me/snapshot')).tasks,
    )
    .toMatchObject([{ status: 'pending_approval' }]);
  await reportPage.close();

  await pressButton(page, 'Approve, Ben');
  await expect(page.getByLabel('Done: 1', { exact: true })).toBeVisible();
});

test('check 11: without camera access the fallback shows, and the file picker works', async ({
  page,
}) => {
  await denyCamera(page);
  const { getAttachments } = await openOwnTask(page);

  await pressButton(page, 'Take photo');
  await expect(
    findText(page, 'Camera access is off; choose a file instead.'),
  ).toBeVisible();

  await pickFile(page, PDF_FILE);
  await expect
    .poll(getAttachments)
    .toMatchObject([{ fileName: PDF_FILE.name, mime: 'application/pdf' }]);
});

test('a photo taken offline uploads on reconnection and opens in the viewer', async ({
  page,
  context,
}) => {
  await grantCamera(page);
  const { getAttachments } = await openOwnTask(page);
  await context.setOffline(true);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Take the picture');
  await pressButton(page, 'Use photo');
  await expect(findText(page, /^Waiting$/)).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(getAttachments)
    .toMatchObject([{ isPhoto: true, status: 'ready' }]);
  await expect(findText(page, 'Preparing')).toBeHidden();
  await page
    .getByRole('button', { name: /\.jpg$/ })
    .locator('img')
    .waitFor({ state: 'attached' });
  await pressButton(page, /\.jpg$/);
  await expect(
    page.getByRole('button', { name: 'Zoom in or out' }),
  ).toBeVisible();
});

test('a file of another type is refused with the reason', async ({ page }) => {
  await openOwnTask(page);

  await pickFile(page, { ...PDF_FILE, buffer: Buffer.from('<svg></svg>') });

  await expect(
    findText(page, /wasn’t attached\. Only photos, PDF/),
  ).toBeVisible();
});

test('an attached document opens under its name', async ({ page }) => {
  await openOwnTask(page);
  await pickFile(page, PDF_FILE);
  await page.getByRole('button', { name: PDF_FILE.name, exact: true }).click();

  const download = page.waitForEvent('download');
  await pressButton(page.getByRole('dialog'), 'Open');

  expect((await download).suggestedFilename()).toBe(PDF_FILE.name);
});

test('a rejection reopens the task with its comment', async ({ page }) => {
  const { Ada, Ben } = await createOrganization({ Ada: null, Ben: 'Ada' });
  await createCascade(Ada);
  const task = await submitFirstTask(Ben);
  await signIn(page, Ada);

  await pressButton(page, '1 task awaits your approval');
  await pressButton(page, 'Reject, Ben');
  await fillField(page, 'Comment', 'The back door is blocked');
  await pressButton(page, 'Reject and send back');

  await expect(findText(page, 'Nothing to approve')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await getTask(Ben, task.id)).toMatchObject({
    status: 'open',
    approvals: [{ decision: 'rejected', comment: 'The back door is blocked' }],
  });
});
