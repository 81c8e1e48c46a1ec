import { useTranslation } from 'react-i18next';

import type { GoalUpdateRead } from '../../api/generated';
import type { Tone } from '../../theme/theme';
import { Badge } from '../ui/Badge';

export type Confidence = GoalUpdateRead['confidence'];

export const CONFIDENCE_TONES: Record<Confidence, Tone> = {
  on_track: 'success',
  uncertain: 'warning',
  at_risk: 'danger',
};

/** `confidence` is null for a goal without updates. */
export function ConfidenceBadge({
  confidence,
}: {
  confidence: Confidence | null;
}) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`goals.confidence.${confidence ?? 'none'}`)}
      tone={confidence ? CONFIDENCE_TONES[confidence] : 'neutral'}
    />
  );
}
