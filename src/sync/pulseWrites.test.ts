import { waitFor } from '@testing-library/react-native';

import { createDevice } from '../../test/support/device';
import { INGRID } from '../../test/support/fixtures';
import { buildGoal, buildPulse } from '../../test/support/goalFixtures';
import { answerError, NO_RESPONSE } from '../../test/support/inMemoryApi';
import { startSignedInStore } from '../../test/support/startStore';
import type { GoalDetail, PulseQuestionRead } from '../api/generated';
import { selectOwnGoal } from '../store/goalSelectors';
import { selectPendingWrites } from '../store/selectors';
import { submitPulse } from '../usecases/pulses';

const SUBMIT = 'PUT /pulses/{request_id}/answers';

const pulse = buildPulse();

const answeredGoal = buildGoal({
  currentValue: '50',
  updateCount: 1,
  updates: [
    {
      id: 'question-goal',
      value: '50',
      change: '50',
      confidence: 'at_risk',
      comment: '',
      author: INGRID,
      recordedAt: '2027-01-05T08:00:00Z',
    },
  ],
});

function answerGoalQuestion(value: string | null): PulseQuestionRead[] {
  const answer = { value, confidence: 'at_risk', text: '' } as const;
  return [{ ...pulse.questions[0]!, answer: value ? answer : null }];
}

async function submitOffline(goal: GoalDetail, value: string | null) {
  const device = createDevice({ goals: [goal], pendingPulses: [pulse] });
  const store = await startSignedInStore(device);
  device.setOnline(false);
  device.api.setResponse('GET /me/snapshot', NO_RESPONSE);
  store.dispatch(submitPulse(pulse, answerGoalQuestion(value)));
  return {
    device,
    getGoal: () => selectOwnGoal(store.getState(), goal.id),
    async replayQueue() {
      device.setOnline(true);
      await waitFor(() =>
        expect(selectPendingWrites(store.getState())).toEqual([]),
      );
    },
  };
}

test('a value answered offline shows on its goal at once', async () => {
  const { getGoal } = await submitOffline(buildGoal(), '50');

  expect(getGoal()).toMatchObject({
    currentValue: '50',
    progress: 25,
    confidence: 'at_risk',
    unsentUpdateIds: ['question-goal'],
  });
});

test('an edited answer amends its update', async () => {
  const { getGoal } = await submitOffline(answeredGoal, '60');

  expect(getGoal()).toMatchObject({
    currentValue: '60',
    updateCount: 1,
    updates: [{ change: '60', recordedAt: '2027-01-05T08:00:00Z' }],
  });
});

test('a cleared answer removes its update', async () => {
  const { getGoal } = await submitOffline(answeredGoal, null);

  expect(getGoal()).toMatchObject({ currentValue: '0', updateCount: 0 });
});

test('a confirmed answer stays on its goal before the next refresh', async () => {
  const { device, getGoal, replayQueue } = await submitOffline(
    buildGoal(),
    '50',
  );
  device.api.setResponse(SUBMIT, {
    ...pulse,
    questions: answerGoalQuestion('50'),
  });

  await replayQueue();

  expect(getGoal()).toMatchObject({
    currentValue: '50',
    unsentUpdateIds: undefined,
  });
});

test('a rejected answer leaves its goal unchanged', async () => {
  const { device, getGoal, replayQueue } = await submitOffline(
    buildGoal(),
    '50',
  );
  device.api.setResponse(SUBMIT, answerError(422, 'answers_locked'));

  await replayQueue();

  expect(getGoal()?.currentValue).toBe('0');
});
