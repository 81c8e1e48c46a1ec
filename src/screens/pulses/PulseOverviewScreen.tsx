import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePulseOverviewPagesInfiniteQuery } from '../../api/pulsePages';
import { RecipientRow } from '../../components/pulses/RecipientRow';
import { SchedulesSection } from '../../components/pulses/SchedulesSection';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/Section';

export function PulseOverviewScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePulseOverviewPagesInfiniteQuery();
  const schedules = query.currentData?.pages[0]?.schedules;
  return (
    <Screen
      header={
        <ScreenHeader title={t('pulses.titles.once')}>
          <IconButton
            icon="history"
            label={t('pulses.history')}
            onPress={() => navigation.navigate('PulseHistory')}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          fill
          icon="send-outline"
          label={t('pulses.requestNow')}
          onPress={() =>
            navigation.navigate('PulseRequest', { schedule: schedules?.[0] })
          }
        />
      }
    >
      <PagedList
        query={query}
        errorTitle={t('pulses.loadFailed')}
        emptyState={{
          icon: 'account-group-outline',
          title: t('team.noReports'),
        }}
        header={
          schedules && (
            <View>
              <SchedulesSection schedules={schedules} />
              <SectionHeader title={t('pulses.responses')} />
            </View>
          )
        }
        renderItem={recipient => (
          <RecipientRow key={recipient.id} recipient={recipient} />
        )}
      />
    </Screen>
  );
}
