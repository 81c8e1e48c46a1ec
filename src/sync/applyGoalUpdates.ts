import { differenceBy, orderBy } from 'lodash-es';

import type { GoalDetail, GoalUpdateRead } from '../api/generated';
import { subtractDecimals } from '../utils/decimals';
import { calculateProgress, type GoalView } from '../utils/goals';
import type { UnsentUpdate } from './goalWrites';

/** `queuedUpdates` is oldest first. The update with the latest timestamp sets the current value. */
export function applyGoalUpdates(
  goal: GoalDetail,
  queuedUpdates: UnsentUpdate[] = [],
): GoalView {
  // The server already has an update when only its response was lost.
  const unsentUpdates = differenceBy(queuedUpdates, goal.updates, 'id');
  if (unsentUpdates.length === 0) {
    return goal;
  }
  const oldest = goal.updates.at(-1);
  const baseValue = oldest
    ? subtractDecimals(oldest.value, oldest.change)
    : goal.startValue;
  const updates: GoalUpdateRead[] = orderBy(
    [...[...unsentUpdates].reverse(), ...goal.updates],
    update => Date.parse(update.recordedAt),
    'desc',
  ).map((update, index, sorted) => ({
    ...update,
    change: subtractDecimals(
      update.value,
      sorted[index + 1]?.value ?? baseValue,
    ),
  }));
  const latest = updates[0]!;
  return {
    ...goal,
    updates,
    updateCount: goal.updateCount + unsentUpdates.length,
    currentValue: latest.value,
    confidence: latest.confidence,
    lastRecordedAt: latest.recordedAt,
    progress: calculateProgress(goal, latest.value),
    unsentUpdateIds: unsentUpdates.map(update => update.id),
  };
}
