import type { GoalType } from '../../utils/goals';
import type { IconName } from '../ui/Icon';
import type { Confidence } from './ConfidenceBadge';

export const GOAL_TYPE_ICONS: Record<GoalType, IconName> = {
  number: 'pound',
  currency: 'cash',
  percent: 'percent-outline',
  boolean: 'check-circle-outline',
};

export const CONFIDENCE_ICONS: Record<Confidence, IconName> = {
  on_track: 'check-circle',
  uncertain: 'help-circle',
  at_risk: 'alert-circle',
};
