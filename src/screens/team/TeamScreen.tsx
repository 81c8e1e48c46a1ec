import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type TeamPage, useTeamPagesInfiniteQuery } from '../../api/teamPages';
import { listStatusStats } from '../../components/team/statusStats';
import { TeamMemberCard } from '../../components/team/TeamMemberCard';
import { ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { StatTiles } from '../../components/ui/StatTiles';
import { useAppSelector } from '../../store/hooks';
import { selectMembershipId } from '../../store/selectors';

function TeamSummary({ team }: { team: TeamPage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Column gap="md">
        <StatTiles stats={listStatusStats(team.statusCounts)} />
        <ListCard>
          {team.pendingApprovalCount > 0 && (
            <ListRow
              stripe="warning"
              leading={<Icon name="clipboard-check-outline" color="warning" />}
              title={t('approvals.prompt', {
                count: team.pendingApprovalCount,
              })}
              onPress={() => navigation.navigate('Approvals')}
            />
          )}
          <ListRow
            icon="file-tree"
            title={t('cascades.title')}
            onPress={() => navigation.navigate('Cascades')}
          />
        </ListCard>
      </Column>
      <SectionHeader
        title={t('team.reports')}
        count={team.reportCount}
        action={{
          label: t('pulses.titles.once'),
          onPress: () => navigation.navigate('PulseOverview'),
        }}
      />
    </View>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membershipId = useAppSelector(selectMembershipId);
  const query = useTeamPagesInfiniteQuery();
  const team = query.currentData?.pages[0];
  return (
    <Screen
      header={
        <TabHeader title={t('tabs.Team')}>
          <IconButton
            icon="sitemap-outline"
            label={t('orgChart.open')}
            onPress={() =>
              navigation.navigate('OrgChart', { leadId: membershipId })
            }
          />
        </TabHeader>
      }
    >
      <PagedList
        layout="cards"
        query={query}
        errorTitle={t('team.loadFailed')}
        emptyState={{
          icon: 'account-group-outline',
          title: t('team.noReports'),
          message: t('team.noReportsHint'),
        }}
        header={team && <TeamSummary team={team} />}
        renderItem={member => <TeamMemberCard member={member} />}
      />
    </Screen>
  );
}
