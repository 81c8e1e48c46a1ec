import { t } from 'i18next';

import { sendRequest } from '../api/client';
import { api, type GoalDetail, type GoalUpdateCreate } from '../api/generated';
import { formatValueWithUnit } from '../i18n/formatGoalValues';
import { selectMembershipId } from '../store/selectors';
import { replaceRow, updateSnapshot } from '../store/snapshotCache';
import type { AppThunk } from '../store/store';
import type { GoalMeasure } from '../utils/goals';
import type { UnsentUpdate } from './applyGoalUpdates';
import type { WriteDefinition, WriteDefinitions } from './writeTypes';

export interface GoalWritePayloads {
  recordGoalValue: {
    goal: GoalMeasure & { id: string; name: string };
    update: UnsentUpdate;
  };
}

export function removeOwnGoal(goalId: string): AppThunk {
  return updateSnapshot(({ goals }) => ({
    goals: goals.filter(({ id }) => id !== goalId),
  }));
}

/** Replaces the goal in its detail entry when that is cached, and an own goal in the snapshot. */
export function storeGoal(goal: GoalDetail): AppThunk {
  return (dispatch, getState) => {
    const isOwn = goal.owner.id === selectMembershipId(getState());
    dispatch(
      updateSnapshot(({ goals }) => ({
        goals: replaceRow(goals, goal, isOwn),
      })),
    );
    dispatch(
      api.util.updateQueryData('getGoal', { goalId: goal.id }, () => goal),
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
