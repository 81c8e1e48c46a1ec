import { compact } from 'lodash-es';
import { useTranslation } from 'react-i18next';

import type { OrgChartNode } from '../../api/generated';
import { formatPercent } from '../../i18n/formatGoalValues';
import { radii, shadows, sizes, spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { GoalProgressBar } from '../goals/GoalProgressBar';
import { Avatar } from '../ui/Avatar';
import { MetaLine } from '../ui/MetaLine';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StatusCountsLine } from './StatusCountsLine';
import { describeStatusCounts } from './statusStats';

interface OrgChartCardProps {
  node: OrgChartNode;
  width: number;
  onPress(): void;
}

export function OrgChartCard({ node, width, onPress }: OrgChartCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, primaryGoal, figures, peopleLedCount } = node;
  const goalName = primaryGoal?.name ?? t('orgChart.noPrimaryGoal');
  const progress = primaryGoal && formatPercent(primaryGoal.progress);
  const teamSize =
    peopleLedCount > 0 && t('team.leads', { count: peopleLedCount });
  const regularity =
    figures.regularity !== null &&
    t('orgChart.regularity', { percent: formatPercent(figures.regularity) });
  return (
    <Touchable
      aria-label={compact([
        displayName,
        teamSize,
        goalName,
        progress,
        describeStatusCounts(figures),
        regularity,
      ]).join('. ')}
      style={[styles.card, { width }]}
      onPress={onPress}
    >
      <Row>
        <Avatar name={displayName} size="sm" />
        <Column fill>
          <Text variant="label" numberOfLines={2}>
            {displayName}
          </Text>
        </Column>
      </Row>
      {(primaryGoal || teamSize) && (
        <Column gap="xs">
          <Row gap="xs">
            <Column fill>
              <Text variant="meta" numberOfLines={2}>
                {goalName}
              </Text>
            </Column>
            <Text variant="meta" color="textSecondary">
              {progress}
            </Text>
          </Row>
          {primaryGoal ? (
            <GoalProgressBar goal={primaryGoal} />
          ) : (
            <ProgressBar fraction={0} tone="neutral" />
          )}
        </Column>
      )}
      <Column gap="xs">
        <StatusCountsLine counts={figures} />
        <MetaLine
          items={[
            { icon: 'pulse', text: regularity || t('orgChart.noRegularity') },
          ]}
        />
        {teamSize && (
          <MetaLine
            items={[{ icon: 'account-group-outline', text: teamSize }]}
          />
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ scheme, colors }) => ({
  card: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: scheme === 'dark' ? colors.card : colors.page,
    boxShadow: shadows.card,
  },
}));
