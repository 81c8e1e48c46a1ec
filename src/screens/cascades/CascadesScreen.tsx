import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCascadePagesInfiniteQuery } from '../../api/cascadePages';
import type { CascadeRead } from '../../api/generated';
import { ApprovalPrompt } from '../../components/cascades/ApprovalPrompt';
import {
  describeDueDate,
  describeProgress,
  getStats,
} from '../../components/cascades/cascadeText';
import { NodeBadges } from '../../components/cascades/NodeBadges';
import { Card } from '../../components/ui/Card';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { MetaLine } from '../../components/ui/MetaLine';
import { PagedList } from '../../components/ui/PagedList';
import { RowContent } from '../../components/ui/RowContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Row } from '../../components/ui/Stack';
import { StatBar } from '../../components/ui/StatTiles';
import { Text } from '../../components/ui/Text';
import { useSnapshot } from '../../hooks/useSnapshot';

function CascadeCard({ cascade }: { cascade: CascadeRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { node } = cascade;
  const { overdue } = node.totals;
  const progress = describeProgress(node.totals);
  return (
    <Card
      stripe={overdue > 0 || node.state === 'overdue' ? 'danger' : undefined}
      onPress={() =>
        navigation.navigate('CascadeDetail', { cascadeId: cascade.id })
      }
    >
      <Row align="flex-start">
        <RowContent aside={<NodeBadges node={node} />}>
          <Text variant="rowTitle" numberOfLines={2}>
            {cascade.title}
          </Text>
          <MetaLine
            items={[cascade.creator.displayName, describeDueDate(cascade)]}
          />
        </RowContent>
      </Row>
      {progress ? (
        <>
          <StatBar stats={getStats(node.totals)} />
          <MetaLine
            items={[
              progress,
              overdue > 0 && t('cascades.overdueCount', { count: overdue }),
            ]}
          />
        </>
      ) : null}
    </Card>
  );
}

export function CascadesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCascadePagesInfiniteQuery();
  const isTopLeader = useSnapshot().data?.member.isTopLeader;
  const newAction = {
    label: t('cascades.new'),
    onPress: () => navigation.navigate('NewCascade'),
  };
  return (
    <Screen header={<ScreenHeader title={t('cascades.title')} />}>
      <PagedList
        query={query}
        layout="cards"
        notice={<ApprovalPrompt />}
        errorTitle={t('cascades.loadFailed')}
        emptyState={{
          icon: 'file-tree',
          title: t('cascades.empty'),
          message: isTopLeader
            ? t('cascades.emptyLeaderHint')
            : t('cascades.emptyHint'),
          action: isTopLeader ? newAction : undefined,
        }}
        renderItem={cascade => <CascadeCard cascade={cascade} />}
      />
      {isTopLeader && <FloatingButton {...newAction} />}
    </Screen>
  );
}
