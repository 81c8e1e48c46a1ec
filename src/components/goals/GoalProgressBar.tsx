import type { GoalState } from '../../api/generated';
import { ProgressBar } from '../ui/ProgressBar';
import { CONFIDENCE_TONES } from './ConfidenceBadge';

export function GoalProgressBar({ goal }: { goal: GoalState }) {
  return (
    <ProgressBar
      fraction={goal.progress / 100}
      tone={goal.confidence ? CONFIDENCE_TONES[goal.confidence] : 'neutral'}
    />
  );
}
