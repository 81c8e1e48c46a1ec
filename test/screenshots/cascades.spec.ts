import type { Page } from '@playwright/test';

import {
  closeSheet,
  fillField,
  findText,
  goBack,
  openTab,
  pressButton,
  signIn,
  t,
} from '../browser/app';
import {
  createCascade,
  denyCamera,
  grantCamera,
  PDF_FILE,
  pickFile,
  submitFirstTask,
} from '../browser/cascades';
import { callApi, createOrganization, createTask } from '../browser/server';
import {
  captureLoadingAndError,
  captureScreen,
  getDemoLogin,
  screenshotTest as test,
} from './capture';

const TITLE = 'Check fire exits';

async function openCascades(page: Page): Promise<void> {
  await openTab(page, 'Tasks');
  await page
    .getByRole('button', { name: t('cascades.title'), exact: true })
    .click();
}

async function openInbox(page: Page): Promise<void> {
  await pressButton(page, t('inbox.title'));
}

function waitForPhoto(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /\.jpg$/ })
    .locator('img')
    .last()
    .waitFor({ state: 'attached' });
}

test('a leader’s cascade', async ({ page }) => {
  await signIn(page, getDemoLogin('erik.dahl'));
  await captureLoadingAndError(page, 'cascades', /\/cascades$/, () =>
    openCascades(page),
  );
  await pressButton(page, t('common.tryAgain'));
  await page.getByRole('button', { name: TITLE }).waitFor();
  await captureScreen(page, 'cascades');
  await captureLoadingAndError(
    page,
    'cascade-detail',
    /\/cascades\/[\w-]+$/,
    () => pressButton(page, TITLE),
  );
  await pressButton(page, t('common.tryAgain'));
  await pressButton(page, t('cascades.teamOf', { name: 'Ingrid Berg' }));
  await findText(page, 'Jonas Lie').waitFor();
  await captureScreen(page, 'cascade-detail');
  await pressButton(page, t('cascades.teamOf', { name: 'Sara Nyberg' }));
  await findText(page, 'Lars Vik').hover();
  await captureScreen(page, 'cascade-detail', 'third-level');
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('cascades.withdraw'));
  await findText(page, t('cascades.withdrawMessage')).waitFor();
  await captureScreen(page, 'cascade-detail', 'withdraw');
  await closeSheet(page);
  await goBack(page);
  await pressButton(page, t('cascades.new'));
  await findText(page, t('cascadeForm.recipientsHint')).waitFor();
  await captureScreen(page, 'new-cascade');
  await page.getByRole('button').last().click();
  await captureScreen(page, 'new-cascade', 'invalid');
});

test('a manager’s approvals', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await captureLoadingAndError(page, 'approvals', /\/approvals$/, () =>
    pressButton(page, t('approvals.promptHint')),
  );
  await pressButton(page, t('common.tryAgain'));
  await waitForPhoto(page);
  await captureScreen(page, 'approvals');
  await pressButton(page, `${t('approvals.reject')}, Omar Haddad`);
  await pressButton(page, t('approvals.rejectSubmit'));
  await captureScreen(page, 'reject', 'invalid');
  await fillField(
    page,
    t('approvals.comment'),
    'The photo shows only one of the two exits.',
  );
  await captureScreen(page, 'reject');
  await closeSheet(page);
  await pressButton(page, 'exit-2.jpg');
  await page.getByRole('button', { name: t('viewer.zoom') }).waitFor();
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, t('viewer.zoom'));
  await captureScreen(page, 'photo-viewer', 'zoomed');
  await page.route(/\/file$/, route => route.abort());
  await pressButton(page, t('viewer.previous'));
  await findText(page, t('viewer.loadFailed')).waitFor();
  await captureScreen(page, 'photo-viewer', 'error');
  await goBack(page);
  await pressButton(page, new RegExp(`${TITLE}.*Jonas Lie`));
  await captureScreen(page, 'task-detail', 'to-approve');
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Tasks');
  await pressButton(page, TITLE);
  await captureScreen(page, 'task-detail', 'outstanding');
  await pressButton(page, t('cascades.partOf'));
  await waitForPhoto(page);
  await captureScreen(page, 'cascade-detail', 'to-approve');
});

test('a rejected task', async ({ page }) => {
  await signIn(page, getDemoLogin('lars.vik'));
  await pressButton(page, TITLE);
  await captureScreen(page, 'task-detail', 'rejected');
});

test('inbox and notification settings', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await captureLoadingAndError(page, 'inbox', /\/notifications$/, () =>
    openInbox(page),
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

test('empty lists and a withdrawn cascade', async ({ page }) => {
  const { Ada, Ben } = await createOrganization({
    Ada: null,
    Ben: 'Ada',
    Cleo: 'Ada',
  });
  await signIn(page, Ada);
  await openInbox(page);
  await findText(page, t('inbox.empty')).waitFor();
  await captureScreen(page, 'inbox', 'empty');
  await goBack(page);
  await openCascades(page);
  await findText(page, t('cascades.empty')).waitFor();
  await captureScreen(page, 'cascades', 'empty');
  const cascade = await createCascade(Ada);
  await submitFirstTask(Ben);
  await pressButton(page, t('approvals.promptHint'));
  await pressButton(page, `${t('approvals.approve')}, Ben`);
  await findText(page, t('approvals.empty')).waitFor();
  await captureScreen(page, 'approvals', 'empty');
  await goBack(page);
  await pressButton(page, TITLE);
  await callApi(Ada, 'POST', `/cascades/${cascade.id}/withdraw`);
  await findText(page, t('tasks.cancelled')).waitFor();
  await captureScreen(page, 'cascade-detail', 'withdrawn');
});

test('camera and uploads', async ({ page, context }) => {
  const { Ada } = await createOrganization({ Ada: null });
  await createTask(Ada, { title: TITLE });
  await grantCamera(page);
  await signIn(page, Ada);
  await pressButton(page, TITLE);
  await pickFile(page, PDF_FILE);
  await page.getByRole('button', { name: PDF_FILE.name, exact: true }).click();
  await captureScreen(page, 'attachment', 'menu');
  await pressButton(page, t('attachments.delete'));
  await findText(page, t('attachments.deleteTitle')).waitFor();
  await captureScreen(page, 'attachment', 'delete');
  await closeSheet(page);
  await pressButton(page, t('attachments.takePhoto'));
  await page
    .getByRole('button', { name: t('camera.shutter'), disabled: false })
    .waitFor();
  await captureScreen(page, 'camera');
  await pressButton(page, t('camera.shutter'));
  await findText(page, t('camera.retake')).waitFor();
  await captureScreen(page, 'camera', 'review');
  await context.setOffline(true);
  await pressButton(page, t('camera.usePhoto'));
  await page.getByRole('button', { name: t('attachments.waiting') }).waitFor();
  await captureScreen(page, 'task-detail', 'upload-waiting');
  await pressButton(page, t('attachments.waiting'));
  await captureScreen(page, 'attachment', 'remove-upload');
  await closeSheet(page);
  await page.route(/\/attachments\?/, () => undefined);
  await context.setOffline(false);
  await page
    .getByRole('button', { name: t('attachments.waiting') })
    .waitFor({ state: 'hidden' });
  await captureScreen(page, 'task-detail', 'uploading');
});

test('refused camera and file', async ({ page }) => {
  const { Ada } = await createOrganization({ Ada: null });
  await createTask(Ada, { title: TITLE });
  await denyCamera(page);
  await signIn(page, Ada);
  await pressButton(page, TITLE);
  await pressButton(page, t('attachments.takePhoto'));
  await captureScreen(page, 'task-detail', 'camera-refused');
  await pickFile(page, {
    name: 'logo.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from('<svg/>'),
  });
  await findText(page, t('sync.dismiss')).waitFor();
  await captureScreen(page, 'task-detail', 'upload-refused');
});
