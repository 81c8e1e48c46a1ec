import type { Page } from '@playwright/test';

import {
  closeSheet,
  discardSheet,
  fillField,
  findText,
  goBack,
  openTab,
  pressButton,
  pressExactButton,
  signIn,
  t,
} from '../browser/app';
import { createCascade, submitFirstTask } from '../browser/cascades';
import { callApi, createOrganization } from '../browser/server';
import {
  captureLoadingAndError,
  captureScreen,
  getDemoLogin,
  screenshotTest as test,
} from './capture';

const TITLE = 'Check fire exits';

async function openCascades(page: Page): Promise<void> {
  await openTab(page, 'Tasks');
  await pressExactButton(page, t('cascades.title'));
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
  await discardSheet(page);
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

test('empty lists and a withdrawn cascade', async ({ page }) => {
  const { Ada, Ben } = await createOrganization({
    Ada: null,
    Ben: 'Ada',
    Cleo: 'Ada',
  });
  await signIn(page, Ada);
  await pressButton(page, t('inbox.title'));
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
