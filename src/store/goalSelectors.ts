import { createSelector } from '@reduxjs/toolkit';
import { keyBy, sortBy } from 'lodash-es';

import { applyGoalUpdates, listGoalChanges } from '../sync/applyGoalUpdates';
import type { GoalView } from '../utils/goals';
import { createWritesSelector, selectSnapshot } from './selectors';
import type { RootState } from './store';

const selectGoalWrites = createWritesSelector(
  write => write.kind === 'recordGoalValue' || write.kind === 'submitPulse',
);

/** The user's goals with unsent values applied: the primary goal first, then by due date. */
export const selectOwnGoals = createSelector(
  [(state: RootState) => selectSnapshot(state)?.goals, selectGoalWrites],
  (goals, writes): GoalView[] =>
    sortBy(goals, [goal => !goal.isPrimary, 'dueDate', 'id']).map(goal =>
      applyGoalUpdates(
        goal,
        writes.flatMap(write => listGoalChanges(write, goal.id)),
      ),
    ),
);

const selectOwnGoalsById = createSelector([selectOwnGoals], goals =>
  keyBy(goals, 'id'),
);

export function selectOwnGoal(
  state: RootState,
  goalId: string,
): GoalView | undefined {
  return selectOwnGoalsById(state)[goalId];
}
