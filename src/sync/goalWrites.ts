import { t } from 'i18next';

import { sendRequest } from '../api/client';
import {
  api,
  type GoalDetail,
  type GoalUpdateCreate,
  type GoalUpdateRead,
} from '../api/generated';
import { formatValueWithUnit } from '../i18n/formatGoalValues';
import { selectMembershipId, selectSnapshot } from '../store/selectors';
import type { AppThunk } from '../store/store';
import type { GoalMeasure } from '../utils/goals';
import type { WriteDefinition, WriteDefinitions } from './writeTypes';

export type UnsentUpdate = Omit<GoalUpdateRead, 'change'>;

export interface GoalWritePayloads {
  recordGoalValue: {
    goal: GoalMeasure & { id: string; name: string };
    update: UnsentUpdate;
  };
}

function replaceSnapshotGoals(
  replaceGoals: (goals: GoalDetail[]) => GoalDetail[],
): AppThunk {
  return (dispatch, getState) => {
    const goals = selectSnapshot(getState())?.goals;
    if (goals) {
      dispatch(
        api.util.patchQueryData('getSnapshot', undefined, [
          { op: 'replace', path: ['goals'], value: replaceGoals(goals) },
        ]),
      );
    }
  };
}

export function removeOwnGoal(goalId: string): AppThunk {
  return replaceSnapshotGoals(goals => goals.filter(({ id }) => id !== goalId));
}

/** Replaces the goal in its detail entry when that is cached, and an own goal in the snapshot. */
export function storeGoal(goal: GoalDetail): AppThunk {
  return (dispatch, getState) => {
    if (goal.owner.id === selectMembershipId(getState())) {
      dispatch(
        replaceSnapshotGoals(goals => [
          ...goals.filter(({ id }) => id !== goal.id),
          goal,
        ]),
      );
    }
    dispatch(
      api.util.patchQueryData('getGoal', { goalId: goal.id }, [
        { op: 'replace', path: [], value: goal },
      ]),
    );
  };
}

const recordGoalValue: WriteDefinition<
  GoalWritePayloads['recordGoalValue'],
  GoalDetail
> = {
  getEntityKey: ({ goal }) => `goal:${goal.id}`,
  send: ({ goal, update }, scope) =>
    sendRequest(
      {
        method: 'POST',
        url: `/goals/${goal.id}/updates`,
        body: {
          id: update.id,
          value: update.value,
          confidence: update.confidence,
          comment: update.comment,
          clientTimestamp: update.recordedAt,
        } satisfies GoalUpdateCreate,
      },
      scope,
    ),
  storeResponse: storeGoal,
  isRequiredBy: () => false,
  describe: ({ goal, update }) => ({
    title: t('writes.recordGoalValue', {
      name: goal.name,
      value: formatValueWithUnit(goal, update.value),
    }),
    typedText: update.comment,
  }),
};

export const goalWrites: WriteDefinitions<GoalWritePayloads> = {
  recordGoalValue,
};
