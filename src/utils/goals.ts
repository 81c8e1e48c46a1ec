import { clamp } from 'lodash-es';

import type { GoalDetail, GoalRead, GoalState } from '../api/generated';
import { subtractDecimals } from './decimals';

export type GoalType = GoalState['type'];
/** The fields that decide how a goal's values are entered and shown. */
export type GoalMeasure = Pick<GoalState, 'type' | 'unit' | 'currencyCode'>;
type GoalRange = Pick<GoalState, 'startValue' | 'targetValue'>;
export type GoalView = GoalDetail & { unsentUpdateIds?: string[] };

export const GOAL_TYPES = ['number', 'currency', 'percent', 'boolean'] as const;
export const CONFIDENCES = ['on_track', 'uncertain', 'at_risk'] as const;

/** Returns 0 to 100. Repeats the server's rule, for values that are not yet sent. */
export function calculateProgress(
  { startValue, targetValue }: GoalRange,
  value: string,
): number {
  const range = Number(subtractDecimals(targetValue, startValue));
  const distance = Number(subtractDecimals(value, startValue));
  if (range === 0) {
    return distance >= 0 ? 100 : 0;
  }
  return clamp((distance * 100) / range, 0, 100);
}

/** A decrease is an improvement when the target is below the start. */
export function isImprovement(
  { startValue, targetValue }: GoalRange,
  change: string,
): boolean {
  return Number(targetValue) < Number(startValue)
    ? Number(change) < 0
    : Number(change) > 0;
}

/** Leaves out goals that the card of their parent already shows. */
export function omitNestedGoals<Goal extends GoalRead>(goals: Goal[]): Goal[] {
  const listedIds = new Set(goals.map(goal => goal.id));
  const nestedIds = new Set(
    goals
      .filter(goal => !goal.parent || !listedIds.has(goal.parent.id))
      .flatMap(goal => goal.children.map(child => child.id)),
  );
  return goals.filter(goal => !nestedIds.has(goal.id));
}
