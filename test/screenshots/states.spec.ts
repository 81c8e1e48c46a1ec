import {
  fillField,
  findText,
  goBack,
  openTab,
  pressButton,
  pressExactButton,
  selectSegment,
  signIn,
  submitSignIn,
  t,
} from '../browser/app';
import { createGoal, openPulseOverview, requestPulse } from '../browser/goals';
import { scheduleMeeting } from '../browser/meetings';
import { createOrganization, createTask, getDate } from '../browser/server';
import {
  captureLoadingAndError,
  captureScreen,
  getDemoLogin,
  screenshotTest as test,
} from './capture';

const MANAGER_NAME = 'Aleksandra-Katariina Mäkelä-Lindström';
const REPORT_NAME = 'Maximilian Vilhelm Hämäläinen-Rosenqvist';

test('signing in while the server is slow, then unreachable', async ({
  page,
}) => {
  await page.goto('/');
  await page.route(/auth\/login/, () => undefined);
  await submitSignIn(page, getDemoLogin('petter.as'));
  await captureScreen(page, 'sign-in', 'submitting');
  await page.reload();
  await page.route(/auth\/login/, route => route.abort());
  await submitSignIn(page, getDemoLogin('petter.as'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in', 'error');
});

test('a direct report’s items fail to load', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await openTab(page, 'Team');
  await findText(page, t('cascades.title')).waitFor();
  await captureLoadingAndError(page, 'person', /\/tasks\?/, () =>
    pressButton(page, 'Sara Nyberg'),
  );
  await selectSegment(page, t('team.sections.goals'));
  await captureLoadingAndError(page, 'goal-detail', /\/goals\/[\w-]+$/, () =>
    pressButton(page, 'Loyalty sign-ups'),
  );
});

test('Pulses fail to load', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await openTab(page, 'Team');
  await findText(page, t('cascades.title')).waitFor();
  await captureLoadingAndError(page, 'pulse-overview', /pulse-overview/, () =>
    openPulseOverview(page),
  );
  await captureLoadingAndError(page, 'pulse-history', /\/pulses(\?|$)/, () =>
    pressButton(page, t('pulses.history')),
  );
  await pressButton(page, t('common.tryAgain'));
  await captureLoadingAndError(page, 'pulse-detail', /\/pulses\/[\w-]+$/, () =>
    pressButton(page, 'Aino Virtanen'),
  );
});

test('long names', async ({ page, context }) => {
  const { [MANAGER_NAME]: manager, [REPORT_NAME]: report } =
    await createOrganization(
      { [MANAGER_NAME]: null, [REPORT_NAME]: MANAGER_NAME },
      { name: 'Pohjois-Pohjanmaan Osuuskauppojen Keskusliitto' },
    );
  const { pairId } = report;
  const task = await createTask(report, {
    ownerId: manager.id,
    pairId,
    dueDate: getDate(-1),
  });
  const goal = await createGoal(report);
  await scheduleMeeting(report);
  await requestPulse(manager, report, [{ text: 'How is it going?' }]);
  await signIn(page, manager);
  await captureScreen(page, 'dashboard', 'long-names');
  await pressButton(page, task.title);
  await captureScreen(page, 'task-detail', 'long-names');
  await goBack(page);
  await pressButton(page, REPORT_NAME);
  await findText(page, goal.name).waitFor();
  await captureScreen(page, 'meeting-detail', 'long-names');
  await goBack(page);
  await openTab(page, 'Team');
  await findText(page, t('team.lastPulse')).waitFor();
  await captureScreen(page, 'team', 'long-names');
  await pressButton(page, t('orgChart.open'));
  await findText(page, t('orgChart.noPrimaryGoal')).first().waitFor();
  await captureScreen(page, 'org-chart', 'long-names');
  await goBack(page);
  await openPulseOverview(page);
  await findText(page, t('pulses.responses')).waitFor();
  await captureScreen(page, 'pulse-overview', 'long-names');
  await goBack(page);
  await openTab(page, 'Dashboard');
  await context.setOffline(true);
  await findText(page, t('sync.offlineBanner')).waitFor();
  await captureScreen(page, 'dashboard', 'offline');
});

test('searching, discarding and having nothing unsent', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await pressButton(page, t('settings.title'));
  await pressButton(page, t('sync.title'));
  await captureScreen(page, 'unsent-changes', 'empty');
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Tasks');
  await page.getByRole('checkbox', { name: t('tasks.includeDone') }).click();
  await findText(page, 'Order gift cards').hover();
  await captureScreen(page, 'tasks', 'done');
  await pressButton(page, t('tasks.search'));
  await fillField(page, t('tasks.search'), 'zebra');
  await findText(page, t('tasks.noMatches')).waitFor();
  await captureScreen(page, 'tasks', 'no-matches');
  await pressExactButton(page, t('tasks.new'));
  await fillField(page, t('taskForm.title'), 'Order new uniforms');
  await goBack(page);
  await findText(page, t('common.discardTitle')).waitFor();
  await captureScreen(page, 'new-task', 'discard');
});

test('a screen that fails to render', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  // React logs the render error that this test causes.
  page.removeAllListeners('console');
  await page.route(/\/notifications$/, route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        items: [{ id: 'id', kind: 'task_assigned', createdAt: 'invalid' }],
        nextCursor: null,
      },
    }),
  );
  await pressButton(page, t('inbox.title'));
  await findText(page, t('states.crashMessage')).waitFor();
  await captureScreen(page, 'error-boundary');
});

test('data that a newer version stored', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('formatVersion', '2'));
  // The preview's crash reporter logs the failed start.
  page.removeAllListeners('console');
  await page.goto('/');
  await findText(page, t('states.updateTitle')).waitFor();
  await captureScreen(page, 'update-required');
});
