import {
  closeSheet,
  discardSheet,
  fillField,
  findText,
  goBack,
  openTab,
  pressButton,
  pressExactButton,
  selectSegment,
  signIn,
  t,
} from '../browser/app';
import { createGoal, openPulseOverview, requestPulse } from '../browser/goals';
import { callApi, createOrganization } from '../browser/server';
import {
  captureLoadingAndError,
  captureScreen,
  getDemoLogin,
  screenshotTest as test,
} from './capture';

const FOUR_DAYS_MS = 4 * 86_400_000;

test.describe.configure({ timeout: 240_000 });

test('goal lists and details', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await openTab(page, 'Goals');
  await captureScreen(page, 'goals');
  await pressButton(page, 'Hire weekend staff');
  await captureScreen(page, 'goal-detail');
  await pressButton(page, t('goals.record'));
  await fillField(page, t('goals.newValue'), '4');
  await captureScreen(page, 'record-value');
  await discardSheet(page);
  await goBack(page);
  await pressButton(page, 'Revenue, West');
  await captureScreen(page, 'goal-detail', 'currency');
  await pressButton(page, t('common.moreActions'));
  await captureScreen(page, 'goal-detail', 'menu');
  await pressButton(page, t('goals.delete'));
  await captureScreen(page, 'goal-detail', 'delete');
  await closeSheet(page);
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('goals.edit'));
  await captureScreen(page, 'goal-form', 'edit');
  await goBack(page);
  await goBack(page);
  await selectSegment(page, t('goals.scopes.public'));
  await findText(page, 'Quarterly revenue').waitFor();
  await captureScreen(page, 'goals', 'public');
});

test('the goal form', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await openTab(page, 'Goals');
  await pressButton(page, t('goals.new'));
  await captureScreen(page, 'goal-form');
  await page.getByRole('radio', { name: t('goals.types.currency') }).click();
  await fillField(page, t('goalForm.targetValue'), '1 200,505');
  await pressButton(page, t('goalForm.create'));
  await captureScreen(page, 'goal-form', 'invalid');
  await pressButton(page, t('goalForm.noParent'));
  await findText(page, 'Quarterly revenue').waitFor();
  await captureScreen(page, 'goal-form', 'parent');
});

test('answering a Pulse', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await pressExactButton(page, t('pulses.answer'));
  await fillField(page, t('goals.newValue'), '5');
  await fillField(
    page,
    'What went well this week?',
    'Evening markdowns now run in all three stores.',
  );
  await captureScreen(page, 'pulse-answer');
  await goBack(page);
  await pressButton(page, `${t('common.seeAll')}, ${t('dashboard.teamPulse')}`);
  await page.getByRole('button', { name: 'Sara Nyberg' }).first().waitFor();
  await captureScreen(page, 'pulse-history');
  await page.getByRole('button', { name: 'Sara Nyberg' }).first().click();
  await findText(page, 'Where do you need help?').last().waitFor();
  await captureScreen(page, 'pulse-detail');
});

test('the team and its Pulses', async ({ page }) => {
  await signIn(page, getDemoLogin('ingrid.berg'));
  await openTab(page, 'Team');
  await findText(page, t('cascades.title')).waitFor();
  await captureScreen(page, 'team');
  await pressButton(page, 'Sara Nyberg');
  await captureScreen(page, 'person');
  await selectSegment(page, t('team.sections.goals'));
  await captureScreen(page, 'person', 'goals');
  await goBack(page);
  await openPulseOverview(page);
  await findText(page, t('pulses.responses')).waitFor();
  await captureScreen(page, 'pulse-overview');
  await pressButton(page, t('pulses.actionsFor', { name: 'Jonas Lie' }));
  await pressButton(page, t('pulses.pause'));
  await captureScreen(page, 'pulse-overview', 'pause');
  await closeSheet(page);
  await pressButton(page, t('dates.frequencies.weekly'));
  await captureScreen(page, 'pulse-schedule');
  await goBack(page);
  await pressButton(page, t('pulses.requestNow'));
  await captureScreen(page, 'pulse-request');
  await pressButton(page, t('pulses.recipientCount', { count: 4 }));
  await captureScreen(page, 'pulse-request', 'recipients');
});

test('the org chart', async ({ page }) => {
  await signIn(page, getDemoLogin('erik.dahl'));
  await captureLoadingAndError(page, 'team', /\/team(\?|$)/, () =>
    openTab(page, 'Team'),
  );
  await captureLoadingAndError(page, 'org-chart', /org-chart/, () =>
    pressButton(page, t('orgChart.open')),
  );
  await pressButton(page, t('common.tryAgain'));
  await findText(page, 'Ingrid Berg').waitFor();
  await captureScreen(page, 'org-chart');
  await pressButton(page, 'Ingrid Berg');
  await findText(page, 'Sara Nyberg').waitFor();
  await captureScreen(page, 'org-chart', 'team');
  await pressButton(page, t('orgChart.zoomOut'));
  await captureScreen(page, 'org-chart', 'zoomed-out');
});

test('empty, offline and deleted goals', async ({ page, context }) => {
  const { Ada } = await createOrganization({ Erik: null, Ada: 'Erik' });
  await signIn(page, Ada);
  await openTab(page, 'Goals');
  await captureScreen(page, 'goals', 'empty');
  await captureLoadingAndError(page, 'goals', /\/goals\?/, () =>
    selectSegment(page, t('goals.scopes.team')),
  );
  await selectSegment(page, t('goals.scopes.mine'));
  const goal = await createGoal(Ada, {
    name: 'Sign up every regular customer in every store. '
      .repeat(5)
      .slice(0, 200),
  });
  await pressButton(page, 'Sign up every');
  await captureScreen(page, 'goal-detail', 'long-title');
  await context.setOffline(true);
  await pressButton(page, t('goals.record'));
  await fillField(page, t('goals.newValue'), '50');
  await pressExactButton(page, t('common.save'));
  await captureScreen(page, 'goal-detail', 'offline');
  await callApi(Ada, 'DELETE', `/goals/${goal.id}`);
  await context.setOffline(false);
  await findText(page, t('states.goneTitle')).waitFor();
  await captureScreen(page, 'goal-detail', 'deleted');
});

test('a long history and many sub-goals', async ({ page }) => {
  const { Ada } = await createOrganization({ Ada: null });
  const goal = await createGoal(Ada);
  for (let index = 1; index < 32; index += 1) {
    await callApi(Ada, 'POST', `/goals/${goal.id}/updates`, {
      value: index * 5,
      confidence: 'on_track',
    });
  }
  for (let index = 1; index < 7; index += 1) {
    await createGoal(Ada, { name: `Store ${index}`, parentGoalId: goal.id });
  }
  await signIn(page, Ada);
  await openTab(page, 'Goals');
  await pressButton(page, goal.name);
  await pressButton(page, t('goals.allChildren', { total: 6 }));
  await findText(page, 'Store 1').waitFor();
  await captureScreen(page, 'goal-children');
  await goBack(page);
  await pressButton(page, `${t('common.seeAll')}, ${t('goals.history')}`);
  await findText(page, '155').waitFor();
  await captureScreen(page, 'goal-history');
});

test('submitted and missed Pulses', async ({ page }) => {
  const { Erik, Ada } = await createOrganization({ Erik: null, Ada: 'Erik' });
  const goal = await createGoal(Ada, {
    name: 'Finish the course',
    type: 'boolean',
    targetValue: '1',
  });
  await requestPulse(Erik, Ada, [
    { goalId: goal.id },
    { text: 'How is it going?' },
  ]);
  await signIn(page, Ada);
  await pressExactButton(page, t('pulses.answer'));
  await pressExactButton(page, t('pulses.submit'));
  await captureScreen(page, 'pulse-answer', 'invalid');
  await page.getByRole('radio', { name: t('goals.values.yes') }).click();
  await pressExactButton(page, t('pulses.submit'));
  await pressExactButton(page, t('pulses.editAnswers'));
  await captureScreen(page, 'pulse-answer', 'submitted');
  await goBack(page);
  await requestPulse(Erik, Ada, [{ text: 'How is it going?' }]);
  await page.clock.setFixedTime(Date.now() + FOUR_DAYS_MS);
  await page.reload();
  await pressButton(page, `${t('common.seeAll')}, ${t('dashboard.teamPulse')}`);
  await pressButton(page, t('pulses.statuses.pending'));
  await findText(page, t('pulses.statusHints.missed')).waitFor();
  await captureScreen(page, 'pulse-detail', 'missed');
});
