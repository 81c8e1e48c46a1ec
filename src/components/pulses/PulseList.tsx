import { useTranslation } from 'react-i18next';

import { usePulsePagesInfiniteQuery } from '../../api/pulsePages';
import { PagedList } from '../ui/PagedList';
import { PulseRow } from './PulseRow';

/** The Pulses of one person, or without `recipientId` all that the user sent. */
export function PulseList({ recipientId }: { recipientId?: string }) {
  const { t } = useTranslation();
  const query = usePulsePagesInfiniteQuery({ recipientId });
  return (
    <PagedList
      query={query}
      errorTitle={t('pulses.loadFailed')}
      emptyState={{
        icon: 'pulse',
        title: t('pulses.noPulses'),
        message: t('pulses.noPulsesHint'),
      }}
      renderItem={pulse => <PulseRow pulse={pulse} />}
    />
  );
}
