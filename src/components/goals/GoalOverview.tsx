import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../i18n/formatDates';
import {
  describeTarget,
  formatPercent,
  formatValue,
} from '../../i18n/formatGoalValues';
import type { GoalView } from '../../utils/goals';
import { Badge } from '../ui/Badge';
import { Card, ListCard } from '../ui/Card';
import { DetailTitle } from '../ui/DetailTitle';
import { EmptyCard } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { MetaLine } from '../ui/MetaLine';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ConfidenceBadge } from './ConfidenceBadge';
import { useChildGoalRows } from './GoalCard';
import { GoalChart } from './GoalChart';
import { GoalProgressBar } from './GoalProgressBar';
import { GoalUpdateRow } from './GoalUpdateRow';

function RecentUpdates({ goal }: { goal: GoalView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('GoalHistory', { goal }),
  };
  return (
    <Section
      title={t('goals.history')}
      count={goal.updateCount}
      action={goal.updateCount > goal.updates.length ? seeAll : undefined}
    >
      {goal.updates.length === 0 ? (
        <EmptyCard icon="chart-line" message={t('goals.noUpdates')} />
      ) : (
        <ListCard>
          {goal.updates.map(update => (
            <GoalUpdateRow
              key={update.id}
              goal={goal}
              update={update}
              isUnsent={goal.unsentUpdateIds?.includes(update.id)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

/** The body of the goal's detail screen. */
export function GoalOverview({ goal }: { goal: GoalView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const childRows = useChildGoalRows(goal);
  const { parent, pairPartner } = goal;
  return (
    <>
      <Row wrap>
        <ConfidenceBadge confidence={goal.confidence} />
        {pairPartner ? (
          <Badge icon="lock-outline" label={t('goals.private')} />
        ) : (
          <Badge label={t('goals.public')} />
        )}
        {goal.isPrimary && (
          <Badge icon="star" tone="primary" label={t('goals.primary')} />
        )}
      </Row>
      <Column gap="xxs">
        <DetailTitle title={goal.name} />
        <MetaLine
          items={[
            goal.owner.displayName,
            t('goals.due', { date: formatDate(goal.dueDate) }),
            pairPartner &&
              t('ownership.privateHint', { name: pairPartner.displayName }),
          ]}
        />
      </Column>
      <Card>
        <Row wrap gap="xs" align="baseline">
          <Text variant="numeral">{formatValue(goal, goal.currentValue)}</Text>
          <Row
            align="baseline"
            justify="space-between"
            style={styles.targetLine}
          >
            <Text color="textSecondary" style={styles.target}>
              {describeTarget(goal)}
            </Text>
            <Text variant="header">{formatPercent(goal.progress)}</Text>
          </Row>
        </Row>
        <GoalProgressBar goal={goal} />
        {goal.type !== 'boolean' && <GoalChart goal={goal} />}
      </Card>
      {parent && (
        <ListCard>
          <ListRow
            icon="file-tree-outline"
            color="primary"
            title={t('goals.partOf', { name: parent.name })}
            onPress={() =>
              navigation.navigate(
                'GoalDetail',
                { goalId: parent.id },
                { pop: true },
              )
            }
          />
        </ListCard>
      )}
      {childRows.length > 0 && (
        <Section title={t('goals.children')} count={goal.childCount}>
          <ListCard>{childRows}</ListCard>
        </Section>
      )}
      <RecentUpdates goal={goal} />
    </>
  );
}

const styles = StyleSheet.create({
  targetLine: { flexGrow: 1, maxWidth: '100%' },
  target: { flexShrink: 1 },
});
