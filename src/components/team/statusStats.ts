import { t } from 'i18next';

import type { StatusCounts } from '../../api/generated';
import { CONFIDENCES } from '../../utils/goals';
import { CONFIDENCE_TONES } from '../goals/ConfidenceBadge';
import { CONFIDENCE_ICONS } from '../goals/goalIcons';

const COUNT_FIELDS = {
  on_track: 'onTrack',
  uncertain: 'uncertain',
  at_risk: 'atRisk',
} as const;

export function listStatusStats(counts: StatusCounts) {
  return CONFIDENCES.map(confidence => ({
    label: t(`goals.confidence.${confidence}`),
    count: counts[COUNT_FIELDS[confidence]],
    tone: CONFIDENCE_TONES[confidence],
    icon: CONFIDENCE_ICONS[confidence],
  }));
}

/** "On track: 7, Uncertain: 3, At risk: 2" */
export function describeStatusCounts(counts: StatusCounts): string {
  return listStatusStats(counts)
    .map(({ label, count }) => `${label}: ${count}`)
    .join(', ');
}
