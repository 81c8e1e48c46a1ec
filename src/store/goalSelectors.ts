import { createSelector } from '@reduxjs/toolkit';
import { groupBy, keyBy, sortBy } from 'lodash-es';

import { applyGoalUpdates } from '../sync/applyGoalUpdates';
import type { GoalView } from '../utils/goals';
import { selectPendingWrites, selectSnapshot } from './selectors';
import type { RootState } from './store';

/** The user's goals with unsent values applied: the primary goal first, then by due date. */
export const selectOwnGoals = createSelector(
  [(state: RootState) => selectSnapshot(state)?.goals, selectPendingWrites],
  (goals, writes): GoalView[] => {
    const writesByGoalId = groupBy(
      writes.filter(write => write.kind === 'recordGoalValue'),
      write => write.payload.goal.id,
    );
    return sortBy(goals, [goal => !goal.isPrimary, 'dueDate', 'id']).map(goal =>
      applyGoalUpdates(
        goal,
        writesByGoalId[goal.id]?.map(write => write.payload.update),
      ),
    );
  },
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
