import { useTranslation } from 'react-i18next';

import type { PostponeRead } from '../../api/generated';
import { formatDate, formatTimestamp } from '../../i18n/formatDates';
import { HistorySection } from '../ui/HistorySection';

export function PostponeHistory({ postpones }: { postpones: PostponeRead[] }) {
  const { t } = useTranslation();
  return (
    <HistorySection
      title={t('postpone.history')}
      entries={postpones.map(
        ({ id, fromDate, toDate, reason, author, createdAt }) => ({
          id,
          icon: 'calendar-arrow-right',
          tone: 'warning',
          title: `${formatDate(fromDate)} → ${formatDate(toDate)}`,
          comment: reason,
          metaItems: [author.displayName, formatTimestamp(createdAt)],
        }),
      )}
    />
  );
}
