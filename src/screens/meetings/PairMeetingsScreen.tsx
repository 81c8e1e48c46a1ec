import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeetingPagesInfiniteQuery } from '../../api/meetingPages';
import { MeetingRow } from '../../components/meetings/MeetingRow';
import { PeriodTabs } from '../../components/meetings/PeriodTabs';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function PairMeetingsScreen({ route }: ScreenProps<'PairMeetings'>) {
  const { t } = useTranslation();
  const { pairId, partnerName } = route.params;
  const [period, setPeriod] = useState(route.params.period);
  const query = useMeetingPagesInfiniteQuery({ pairId, period });
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('meetings.allWithPartner', { name: partnerName })}
        />
      }
    >
      <PeriodTabs period={period} onChange={setPeriod} />
      <PagedList
        query={query}
        errorTitle={t('meetings.loadFailed')}
        emptyState={{
          icon: 'forum-outline',
          title: t(`meetings.empty.${period}`),
        }}
        renderItem={meeting => <MeetingRow meeting={meeting} />}
      />
    </Screen>
  );
}
