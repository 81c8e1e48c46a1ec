import type { Page } from '@playwright/test';

import {
  closeSheet,
  findText,
  pressButton,
  pressExactButton,
  signIn,
  t,
} from '../browser/app';
import {
  denyCamera,
  failCameraStream,
  grantCamera,
  PDF_FILE,
  pickFile,
} from '../browser/device';
import { createOrganization, createTask } from '../browser/server';
import { captureScreen, screenshotTest as test } from './capture';

const TITLE = 'Check fire exits';
const FILE_NAME = 'Floor plan.pdf';

async function openNewTask(page: Page): Promise<void> {
  const { Ada } = await createOrganization({ Ada: null });
  await createTask(Ada, { title: TITLE });
  await signIn(page, Ada);
  await pressButton(page, TITLE);
}

test('camera and uploads', async ({ page, context }) => {
  await grantCamera(page);
  await openNewTask(page);
  await pickFile(page, { ...PDF_FILE, name: FILE_NAME });
  await pressExactButton(page, FILE_NAME);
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
  await denyCamera(page);
  await openNewTask(page);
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

test('a camera that fails to start', async ({ page }) => {
  await failCameraStream(page);
  await openNewTask(page);
  await pressButton(page, t('attachments.takePhoto'));
  await findText(page, t('camera.unavailable')).waitFor();
  await captureScreen(page, 'camera', 'error');
});

test('deleting a photo from the viewer', async ({ page }) => {
  await grantCamera(page);
  await openNewTask(page);
  await pressButton(page, t('attachments.takePhoto'));
  await pressButton(page, t('camera.shutter'));
  await pressButton(page, t('camera.usePhoto'));
  await page
    .getByRole('button', { name: /\.jpg$/ })
    .filter({ has: page.locator('img') })
    .click();
  await pressButton(page, t('attachments.delete'));
  await captureScreen(page, 'photo-viewer', 'delete');
});
