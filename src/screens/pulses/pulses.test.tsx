import { screen, waitFor } from '@testing-library/react-native';

import { createDevice } from '../../../test/support/device';
import { buildGoal, buildPulse } from '../../../test/support/goalFixtures';
import {
  fillField,
  pressLabel,
  pressText,
  renderApp,
  renderSignedInApp,
} from '../../../test/support/renderApp';
import { readStorageText } from '../../../test/support/startStore';

const SUBMIT_ROUTE = 'PUT /pulses/{request_id}/answers';
const QUESTION = 'What went well?';

const summarizedPulse = buildPulse({
  status: 'answered',
  submittedAt: '2027-01-05T08:00:00Z',
  permissions: { canAnswer: false },
  summary: {
    segments: [
      { text: 'Loyalty sign-ups', goalId: 'goal-1' },
      { text: ' reached 50.', goalId: null },
    ],
    linkedGoalIds: ['goal-1'],
    confidence: 'at_risk',
    source: 'composed',
    createdAt: '2027-01-05T08:01:00Z',
  },
});

async function openAnswerForm() {
  const device = createDevice({ pendingPulses: [buildPulse()] });
  device.api.setResponse(SUBMIT_ROUTE, buildPulse({ status: 'answered' }));
  const app = await renderSignedInApp(device);
  await pressLabel('Answer');
  await screen.findByLabelText(QUESTION);
  return { device, app };
}

test('the form shows the previous value', async () => {
  await openAnswerForm();

  expect(screen.getByText('Last time 5.4% · target 3%')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const { device, app } = await openAnswerForm();
  await fillField(QUESTION, 'Evening markdowns');
  await waitFor(async () =>
    expect(await readStorageText()).toContain('Evening markdowns'),
  );

  app.unmount();
  renderApp(device);
  await pressLabel('Answer');

  expect(await screen.findByLabelText(QUESTION)).toHaveDisplayValue(
    'Evening markdowns',
  );
});

test('a Pulse submitted offline is sent on reconnection', async () => {
  const { device } = await openAnswerForm();
  device.setOnline(false);
  await fillField('New value', '4,5');
  await pressLabel('Submit');
  await screen.findByText('Waiting to sync');

  device.setOnline(true);

  await waitFor(() =>
    expect(device.api.getRequests(SUBMIT_ROUTE)).toMatchObject([
      {
        body: {
          answers: [
            {
              questionId: 'question-goal',
              value: '4.5',
              confidence: 'uncertain',
            },
          ],
        },
      },
    ]),
  );
});

test('submitted answers can be edited before the summary', async () => {
  const { device } = await openAnswerForm();
  device.setOnline(false);
  await fillField(QUESTION, 'Evening markdowns');
  await pressLabel('Submit');

  await pressText('Edit');

  await screen.findByLabelText('Update answers');
  expect(screen.getByLabelText(QUESTION)).toHaveDisplayValue(
    'Evening markdowns',
  );
});

test('a Pulse without answers is not submitted', async () => {
  await openAnswerForm();

  await pressLabel('Submit');

  expect(
    await screen.findByText('Answer at least one question.'),
  ).toBeOnTheScreen();
});

test('text typed when the summary arrives stays, with an explanation', async () => {
  const { device } = await openAnswerForm();
  await fillField(QUESTION, 'A late edit');
  device.api.setResponse('GET /pulses/{request_id}', summarizedPulse);

  device.emitEvent('pulse:summary-ready');

  await screen.findByText(/The summary is written/);
  expect(screen.getByLabelText(QUESTION)).toHaveDisplayValue('A late edit');
});

test('a cached Pulse that has closed is no longer offered', async () => {
  await renderSignedInApp(
    createDevice({
      pendingPulses: [buildPulse({ missedAt: '2020-01-01T00:00:00Z' })],
    }),
  );

  expect(
    await screen.findByText('No Pulse to answer right now.'),
  ).toBeOnTheScreen();
});

test('a goal link in a summary opens the goal', async () => {
  await renderSignedInApp(
    createDevice({ recentSummaries: [summarizedPulse], goals: [buildGoal()] }),
  );

  await pressText('Loyalty sign-ups');

  expect(await screen.findByLabelText('Record value')).toBeOnTheScreen();
});
