import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GoalRead, GoalRow } from '../../api/generated';
import { formatDate } from '../../i18n/formatDates';
import { describeValue, formatPercent } from '../../i18n/formatGoalValues';
import { selectOwnGoal } from '../../store/goalSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/theme';
import { getFirstName } from '../../utils/people';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow, rowStyle } from '../ui/ListRow';
import { MetaLine } from '../ui/MetaLine';
import { RowContent } from '../ui/RowContent';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ConfidenceBadge } from './ConfidenceBadge';
import { GOAL_TYPE_ICONS } from './goalIcons';
import { GoalProgressBar } from './GoalProgressBar';

const NO_BREAK_SPACE = '\u00A0';

function ChildGoalRow({ child }: { child: GoalRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownGoal = useAppSelector(state => selectOwnGoal(state, child.id));
  const goal = ownGoal ?? child;
  return (
    <Touchable
      style={rowStyle}
      onPress={() =>
        navigation.navigate('GoalDetail', { goalId: goal.id }, { pop: true })
      }
    >
      <Icon name="subdirectory-arrow-right" />
      <RowContent aside={<ConfidenceBadge confidence={goal.confidence} />}>
        <Text variant="label" numberOfLines={2}>
          {goal.name}
        </Text>
        <MetaLine
          items={[
            ownGoal ? t('common.you') : goal.owner.displayName,
            formatPercent(goal.progress),
            goal.childCount > 0 &&
              t('goals.childCount', { count: goal.childCount }),
          ]}
        />
      </RowContent>
    </Touchable>
  );
}

/** Returns a list, so that a ListCard can put a divider between the rows. */
export function useChildGoalRows(goal: GoalRead) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = goal.children.map(child => (
    <ChildGoalRow key={child.id} child={child} />
  ));
  if (goal.childCount > goal.children.length) {
    rows.push(
      <ListRow
        key="all"
        color="primary"
        title={t('goals.allChildren', { total: goal.childCount })}
        onPress={() =>
          navigation.navigate(
            'GoalChildren',
            { goalId: goal.id },
            { pop: true },
          )
        }
      />,
    );
  }
  return rows;
}

/** A goal and its public children. An own goal shows its unsent values. */
export function GoalCard({ goal: listedGoal }: { goal: GoalRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownGoal = useAppSelector(state => selectOwnGoal(state, listedGoal.id));
  const goal = ownGoal ?? listedGoal;
  const childRows = useChildGoalRows(listedGoal);
  return (
    <ListCard>
      <Touchable
        style={styles.content}
        onPress={() =>
          navigation.navigate('GoalDetail', { goalId: goal.id }, { pop: true })
        }
      >
        <Row gap="md">
          <Icon name={GOAL_TYPE_ICONS[goal.type]} color="textSecondary" />
          <RowContent aside={<ConfidenceBadge confidence={goal.confidence} />}>
            <Text variant="rowTitle" numberOfLines={2}>
              {goal.name}
            </Text>
            <MetaLine
              items={[
                goal.isPrimary && { icon: 'star', text: t('goals.primary') },
                !ownGoal && goal.owner.displayName,
                goal.pairPartner && {
                  icon: 'lock-outline',
                  text: ownGoal
                    ? t('ownership.with', {
                        name: getFirstName(goal.pairPartner.displayName),
                      })
                    : t('goals.private'),
                },
                t('goals.due', { date: formatDate(goal.dueDate) }).replace(
                  / /g,
                  NO_BREAK_SPACE,
                ),
                ownGoal?.unsentUpdateIds && {
                  icon: 'cloud-upload-outline',
                  text: t('sync.waiting'),
                },
              ]}
            />
          </RowContent>
        </Row>
        <GoalProgressBar goal={goal} />
        <Row>
          <Column fill>
            <Text color="textSecondary">{describeValue(goal)}</Text>
          </Column>
          <Text variant="rowTitle">{formatPercent(goal.progress)}</Text>
        </Row>
      </Touchable>
      {childRows}
    </ListCard>
  );
}

export function renderGoalCard(goal: GoalRead) {
  return <GoalCard goal={goal} />;
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.md,
  },
});
