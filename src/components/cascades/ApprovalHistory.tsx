import { useTranslation } from 'react-i18next';

import type { ApprovalRead } from '../../api/generated';
import { formatTimestamp } from '../../i18n/formatDates';
import { HistorySection } from '../ui/HistorySection';

const DECISION_ICONS = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  approved: { icon: 'check-circle-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
} as const;

export function ApprovalHistory({ approvals }: { approvals: ApprovalRead[] }) {
  const { t } = useTranslation();
  return (
    <HistorySection
      title={t('approvals.history')}
      entries={approvals.map(
        ({ id, decision, approver, comment, submittedAt, decidedAt }) => ({
          ...DECISION_ICONS[decision],
          id,
          title: t(`approvals.decisions.${decision}`, {
            name: approver.displayName,
          }),
          comment,
          metaItems: [formatTimestamp(decidedAt ?? submittedAt)],
        }),
      )}
    />
  );
}
