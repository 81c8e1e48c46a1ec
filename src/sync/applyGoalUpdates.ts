import { difference, isMatch, orderBy } from 'lodash-es';

import type { GoalDetail, GoalUpdateRead, PulseDetail } from '../api/generated';
import { subtractDecimals } from '../utils/decimals';
import { calculateProgress, type GoalView } from '../utils/goals';
import type { QueuedWrite } from './writeTypes';

export type UnsentUpdate = Omit<GoalUpdateRead, 'change'>;

/** Adds or amends the goal's update with this `id`. A null `value` deletes it. */
type GoalUpdateChange = UnsentUpdate | { id: string; value: null };

/** Like the server, it gives the update of a goal answer the ID of its question. */
export function listPulseChanges(
  pulse: PulseDetail,
  goalId: string,
  recordedAt: string,
): GoalUpdateChange[] {
  return pulse.questions
    .filter(({ goal }) => goal?.id === goalId)
    .map(({ id, answer }) =>
      answer?.value && answer.confidence
        ? {
            id,
            value: answer.value,
            confidence: answer.confidence,
            comment: answer.text,
            author: pulse.recipient,
            recordedAt,
          }
        : { id, value: null },
    );
}

export function listGoalChanges(
  { kind, payload }: QueuedWrite,
  goalId: string,
): GoalUpdateChange[] {
  if (kind === 'submitPulse') {
    return listPulseChanges(payload.pulse, goalId, payload.clientTimestamp);
  }
  return kind === 'recordGoalValue' && payload.goal.id === goalId
    ? [payload.update]
    : [];
}

function applyChange(
  updates: UnsentUpdate[],
  change: GoalUpdateChange,
): UnsentUpdate[] {
  const stored = updates.find(({ id }) => id === change.id);
  if (change.value === null) {
    return stored ? updates.filter(update => update !== stored) : updates;
  }
  if (!stored) {
    return [change, ...updates];
  }
  const { value, confidence, comment } = change;
  // The server already has the change when only its response was lost.
  const isStored =
    subtractDecimals(value, stored.value) === '0' &&
    isMatch(stored, { confidence, comment });
  return isStored
    ? updates
    : updates.map(update =>
        update === stored ? { ...stored, value, confidence, comment } : update,
      );
}

/** `changes` is oldest first. The update with the latest timestamp sets the current value. */
export function applyGoalUpdates(
  goal: GoalDetail,
  changes: GoalUpdateChange[],
): GoalView {
  const changedUpdates = changes.reduce(applyChange, goal.updates);
  if (changedUpdates === goal.updates) {
    return goal;
  }
  const oldest = goal.updates.at(-1);
  const baseValue = oldest
    ? subtractDecimals(oldest.value, oldest.change)
    : goal.startValue;
  const updates: GoalUpdateRead[] = orderBy(
    changedUpdates,
    update => Date.parse(update.recordedAt),
    'desc',
  ).map((update, index, sorted) => ({
    ...update,
    change: subtractDecimals(
      update.value,
      sorted[index + 1]?.value ?? baseValue,
    ),
  }));
  const latest = updates[0];
  const currentValue = latest?.value ?? baseValue;
  return {
    ...goal,
    updates,
    updateCount: goal.updateCount + updates.length - goal.updates.length,
    currentValue,
    confidence: latest?.confidence ?? null,
    lastRecordedAt: latest?.recordedAt ?? null,
    progress: calculateProgress(goal, currentValue),
    unsentUpdateIds: difference(changedUpdates, goal.updates).map(
      update => update.id,
    ),
  };
}
