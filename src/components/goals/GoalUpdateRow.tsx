import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GoalState, GoalUpdateRead } from '../../api/generated';
import { formatTimestamp } from '../../i18n/formatDates';
import { formatChange, formatValue } from '../../i18n/formatGoalValues';
import { isImprovement } from '../../utils/goals';
import { rowStyle } from '../ui/ListRow';
import { MetaLine } from '../ui/MetaLine';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ConfidenceBadge } from './ConfidenceBadge';

interface GoalUpdateRowProps {
  goal: GoalState;
  update: GoalUpdateRead;
  isUnsent?: boolean;
}

export function GoalUpdateRow({ goal, update, isUnsent }: GoalUpdateRowProps) {
  const { t } = useTranslation();
  const hasChange = goal.type !== 'boolean' && Number(update.change) !== 0;
  return (
    <View accessible style={rowStyle}>
      <Column fill gap="xxs">
        <Row>
          <Row fill wrap align="baseline">
            <Text variant="rowTitle">{formatValue(goal, update.value)}</Text>
            {hasChange && (
              <Text
                variant="label"
                color={
                  isImprovement(goal, update.change) ? 'success' : 'danger'
                }
              >
                {formatChange(goal, update.change)}
              </Text>
            )}
          </Row>
          <ConfidenceBadge confidence={update.confidence} />
        </Row>
        {update.comment ? (
          <Text color="textSecondary">{update.comment}</Text>
        ) : null}
        <MetaLine
          items={[
            update.author.displayName,
            formatTimestamp(update.recordedAt),
            isUnsent && {
              icon: 'cloud-upload-outline',
              text: t('sync.waiting'),
            },
          ]}
        />
      </Column>
    </View>
  );
}
