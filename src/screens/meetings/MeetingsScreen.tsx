import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPairs } from '../../components/meetings/NoPairs';
import { PairCard } from '../../components/meetings/PairCard';
import { PeriodTabs } from '../../components/meetings/PeriodTabs';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenList } from '../../components/ui/ScreenList';
import { useMeetingGroups } from '../../hooks/useMeetingGroups';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { MeetingPeriod } from '../../utils/meetings';

export function MeetingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<MeetingPeriod>('upcoming');
  const { groups, query, loadNextPage } = useMeetingGroups(period);
  const hasPairs = Boolean(useSnapshot().data?.pairs.length);
  const emptyState =
    period === 'past' ? (
      <EmptyState
        icon="history"
        title={t('meetings.empty.past')}
        message={t('meetings.noPastHint')}
      />
    ) : (
      <NoPairs />
    );

  return (
    <Screen header={<TabHeader title={t('tabs.Meetings')} />}>
      <PeriodTabs period={period} onChange={setPeriod} />
      <ScreenList
        key={period}
        data={groups}
        keyExtractor={pair => pair.id}
        renderItem={({ item }) => <PairCard pair={item} period={period} />}
        ListHeaderComponent={
          <QueryState
            query={query}
            data={groups}
            errorTitle={t('meetings.loadFailed')}
          >
            {({ length }) => length === 0 && emptyState}
          </QueryState>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="secondary"
              label={t('common.showMore')}
              isBusy={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
      />
      {hasPairs && (
        <FloatingButton
          label={t('meetings.new')}
          onPress={() => navigation.navigate('NewMeeting')}
        />
      )}
    </Screen>
  );
}
