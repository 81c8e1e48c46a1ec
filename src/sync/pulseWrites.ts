import { t } from 'i18next';
import { compact } from 'lodash-es';

import { sendRequest } from '../api/client';
import {
  type AnswerRead,
  api,
  type GoalDetail,
  type PulseDetail,
  type PulseSubmission,
} from '../api/generated';
import { formatValueWithUnit } from '../i18n/formatGoalValues';
import { replaceRow, updateSnapshot } from '../store/snapshotCache';
import type { AppThunk } from '../store/store';
import type { GoalView } from '../utils/goals';
import { applyGoalUpdates, listPulseChanges } from './applyGoalUpdates';
import type { WriteDefinition, WriteDefinitions } from './writeTypes';

/** `pulse` is the Pulse as it will be, with the answers in its questions. */
export interface PulseWritePayloads {
  submitPulse: { pulse: PulseDetail; clientTimestamp: string };
}

/** The response lacks the goals' new updates, so they are derived from its answers. */
function storeAnsweredPulse(
  pulse: PulseDetail,
  { clientTimestamp }: PulseWritePayloads['submitPulse'],
): AppThunk {
  const applyAnswers = (goal: GoalDetail): GoalView => ({
    ...applyGoalUpdates(
      goal,
      listPulseChanges(pulse, goal.id, clientTimestamp),
    ),
    unsentUpdateIds: undefined,
  });
  return dispatch => {
    dispatch(
      updateSnapshot(({ pendingPulses, goals }) => ({
        pendingPulses: replaceRow(pendingPulses, pulse, false),
        goals: goals.map(applyAnswers),
      })),
    );
    dispatch(
      api.util.upsertQueryEntries([
        {
          endpointName: 'getPulse',
          arg: { requestId: pulse.id },
          value: pulse,
        },
      ]),
    );
  };
}

function listAnswers(
  pulse: PulseDetail,
): (AnswerRead & { questionId: string })[] {
  return pulse.questions.flatMap(({ id, answer }) =>
    answer ? [{ ...answer, questionId: id }] : [],
  );
}

function describeAnswers({ questions }: PulseDetail): string {
  const lines = questions.map(({ goal, answer }) =>
    goal && answer?.value
      ? `${goal.name}: ${formatValueWithUnit(goal, answer.value)}`
      : answer?.text,
  );
  return compact(lines).join('\n');
}

const submitPulse: WriteDefinition<
  PulseWritePayloads['submitPulse'],
  PulseDetail
> = {
  getEntityKey: ({ pulse }) => `pulse:${pulse.id}`,
  send: ({ pulse, clientTimestamp }, scope) =>
    sendRequest(
      {
        method: 'PUT',
        url: `/pulses/${pulse.id}/answers`,
        body: {
          answers: listAnswers(pulse),
          clientTimestamp,
        } satisfies PulseSubmission,
      },
      scope,
    ),
  storeResponse: storeAnsweredPulse,
  isRequiredBy: () => false,
  describe: ({ pulse }) => ({
    title: t('writes.submitPulse', { name: pulse.manager.displayName }),
    typedText: describeAnswers(pulse),
  }),
};

export const pulseWrites: WriteDefinitions<PulseWritePayloads> = {
  submitPulse,
};
