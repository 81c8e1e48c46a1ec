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
  submitSignIn,
  t,
} from '../browser/app';
import { callApi, createOrganization, createTask } from '../browser/server';
import {
  captureLoadingAndError,
  captureScreen,
  getDemoLogin,
  screenshotTest as test,
} from './capture';

test('dashboard and settings', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await captureScreen(page, 'dashboard');
  await findText(page, 'Book safety training').hover();
  await captureScreen(page, 'dashboard', 'scrolled');
  await pressButton(page, 'Nordlys Retail');
  await captureScreen(page, 'organization-switcher');
  await closeSheet(page);
  await pressButton(page, t('settings.title'));
  await captureScreen(page, 'settings');
  await pressExactButton(page, t('settings.signOut'));
  await captureScreen(page, 'settings', 'sign-out');
});

test('tasks', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await openTab(page, 'Tasks');
  await captureScreen(page, 'tasks');
  await pressButton(page, 'Send the quarterly stock count');
  await captureScreen(page, 'task-detail');
  await pressButton(page, t('postpone.title'));
  await fillField(
    page,
    t('postpone.reason'),
    'Waiting for the Tromsø recount.',
  );
  await captureScreen(page, 'postpone');
  await pressButton(page, t('common.close'));
  await captureScreen(page, 'postpone', 'discard');
  await pressButton(page, t('common.cancel'));
  await discardSheet(page);
  await goBack(page);
  await page.getByRole('radio', { name: t('tasks.scopes.following') }).click();
  await captureScreen(page, 'tasks', 'following');
  await pressButton(page, t('tasks.new'));
  await captureScreen(page, 'new-task');
  await pressButton(page, t('taskForm.create'));
  await captureScreen(page, 'new-task', 'invalid');
  await pressExactButton(page, t('common.you'));
  await captureScreen(page, 'new-task', 'owner');
});

test('a newcomer', async ({ page }) => {
  await page.goto('/');
  await captureLoadingAndError(page, 'dashboard', /snapshot/, () =>
    submitSignIn(page, getDemoLogin('nora.brekke')),
  );
  await pressButton(page, t('common.tryAgain'));
  await findText(page, t('dashboard.noTasks')).waitFor();
  await captureScreen(page, 'dashboard', 'empty');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'tasks', 'empty');
});

test('offline and rejected changes', async ({ page, context }) => {
  const people = await createOrganization({
    'Aleksandra-Katariina Mäkelä-Lindström': null,
  });
  const person = Object.values(people)[0]!;
  const task = await createTask(person, { title: 'Call the landlord' });
  await createTask(person, {
    title: 'Agree the new opening hours with every store. '
      .repeat(5)
      .slice(0, 200),
  });
  await signIn(page, person);
  await openTab(page, 'Tasks');
  await pressButton(page, 'Agree the new');
  await captureScreen(page, 'task-detail', 'long-title');
  await pressButton(page, t('common.moreActions'));
  await captureScreen(page, 'task-detail', 'menu');
  await pressButton(page, t('tasks.delete'));
  await captureScreen(page, 'task-detail', 'delete');
  await closeSheet(page);
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('tasks.edit'));
  await captureScreen(page, 'edit-task');
  await goBack(page);
  await goBack(page);
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: task.title }).click();
  await captureScreen(page, 'tasks', 'offline');
  await pressButton(page, task.title);
  await callApi(person, 'DELETE', `/tasks/${task.id}`);
  await context.setOffline(false);
  await findText(page, t('states.goneTitle')).waitFor();
  await captureScreen(page, 'task-detail', 'deleted');
  await goBack(page);
  await pressButton(page, t('sync.rejectedBanner', { count: 1 }));
  await captureScreen(page, 'unsent-changes');
});
