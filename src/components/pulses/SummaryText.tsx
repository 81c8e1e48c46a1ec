import { useNavigation } from '@react-navigation/native';

import type { PulseSummaryRead } from '../../api/generated';
import { Text } from '../ui/Text';

/** A Pulse summary, in which each mentioned goal is a link. */
export function SummaryText({
  summary,
  numberOfLines,
}: {
  summary: PulseSummaryRead;
  numberOfLines?: number;
}) {
  const navigation = useNavigation();
  return (
    <Text color="textSecondary" numberOfLines={numberOfLines}>
      {summary.segments.map(({ text, goalId }, index) =>
        goalId ? (
          <Text
            key={index}
            role="link"
            variant="label"
            color="primary"
            onPress={() => navigation.navigate('GoalDetail', { goalId })}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
