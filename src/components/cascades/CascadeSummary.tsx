import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CascadeDetail } from '../../api/generated';
import { formatTimestamp } from '../../i18n/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectMembershipId } from '../../store/selectors';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { DetailTitle } from '../ui/DetailTitle';
import { EmptyCard } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { MetaLine } from '../ui/MetaLine';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { StatBar, StatTiles } from '../ui/StatTiles';
import { Text } from '../ui/Text';
import { countTasks, describeDueDate, getStats } from './cascadeText';
import { NodeBadges } from './NodeBadges';

/** Everything above the tree: the decision, its totals and the viewed node's own task. */
export function CascadeSummary({ cascade }: { cascade: CascadeDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { node, withdrawnAt } = cascade;
  const membershipId = useAppSelector(selectMembershipId);
  const isOwnTask = membershipId === node.owner.id;
  const stats = getStats(node.totals);
  return (
    <>
      <Column gap="xxs">
        <DetailTitle title={cascade.title} />
        <MetaLine
          items={[
            describeDueDate(cascade),
            cascade.requiresApproval && t('cascades.approvalAtEachLevel'),
          ]}
        />
      </Column>
      {withdrawnAt ? (
        <Notice
          tone="neutral"
          icon="cancel"
          message={t('cascades.withdrawnNotice', {
            name: cascade.creator.displayName,
            time: formatTimestamp(withdrawnAt),
          })}
        />
      ) : null}
      {cascade.description ? (
        <Text color="textSecondary" numberOfLines={3}>
          {cascade.description}
        </Text>
      ) : null}
      {countTasks(node.totals) > 0 && (
        <>
          <StatTiles stats={stats} />
          <StatBar stats={stats} />
        </>
      )}
      <ListCard>
        <ListRow
          leading={<Avatar name={node.owner.displayName} />}
          title={isOwnTask ? t('cascades.yourTask') : node.owner.displayName}
          subtitle={
            membershipId === cascade.creator.id
              ? t('cascades.sentByYou')
              : t('cascades.sentBy', { name: cascade.creator.displayName })
          }
          aside={<NodeBadges node={node} />}
          onPress={() => navigation.navigate('TaskDetail', { taskId: node.id })}
        />
      </ListCard>
      <Section title={t('cascades.byLevel')}>
        {cascade.children.items.length === 0 && (
          <EmptyCard
            icon="account-outline"
            message={t('cascades.noChildren')}
          />
        )}
      </Section>
    </>
  );
}
