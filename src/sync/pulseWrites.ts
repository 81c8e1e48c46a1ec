import { t } from 'i18next';
import { compact } from 'lodash-es';

import { sendRequest } from '../api/client';
import {
  type AnswerRead,
  api,
  type PulseDetail,
  type PulseSubmission,
} from '../api/generated';
import { formatValueWithUnit } from '../i18n/formatGoalValues';
import { replaceRow, updateSnapshot } from '../store/snapshotCache';
import type { AppThunk } from '../store/store';
import type { WriteDefinition, WriteDefinitions } from './writeTypes';

/** `pulse` is the Pulse as it will be, with the answers in its questions. */
export interface PulseWritePayloads {
  submitPulse: { pulse: PulseDetail; clientTimestamp: string };
}

function storeAnsweredPulse(pulse: PulseDetail): AppThunk {
  return dispatch => {
    dispatch(
      updateSnapshot(({ pendingPulses }) => ({
        pendingPulses: replaceRow(pendingPulses, pulse, false),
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
