import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PulseQuestionRead } from '../../api/generated';
import { formatValue, formatValueWithUnit } from '../../i18n/formatGoalValues';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface QuestionCardProps {
  question: PulseQuestionRead;
  index: number;
  /** The answer, or its inputs. */
  children: ReactNode;
}

export function QuestionCard({ question, index, children }: QuestionCardProps) {
  const { t } = useTranslation();
  const { goal } = question;
  return (
    <Card>
      <Text variant="section">{`${index + 1} · ${t(`pulses.kinds.${question.kind}`)}`}</Text>
      <Text role="heading" variant="header">
        {question.text}
      </Text>
      {goal && goal.type !== 'boolean' && (
        <Text variant="meta">
          {t('pulses.previousValue', {
            previous: formatValue(goal, goal.currentValue),
            target: formatValueWithUnit(goal, goal.targetValue),
          })}
        </Text>
      )}
      {children}
    </Card>
  );
}
