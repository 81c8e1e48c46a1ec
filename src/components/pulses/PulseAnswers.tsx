import { useTranslation } from 'react-i18next';

import type { PulseDetail, PulseQuestionRead } from '../../api/generated';
import { formatValueWithUnit } from '../../i18n/formatGoalValues';
import { ConfidenceBadge } from '../goals/ConfidenceBadge';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { PersonHeading } from '../ui/PersonHeading';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeTiming, getStatusBadge } from './pulseLabels';
import { QuestionCard } from './QuestionCard';
import { SummaryText } from './SummaryText';

const PLAIN_NUMBER = {
  type: 'number',
  unit: null,
  currencyCode: null,
} as const;

function Answer({
  question: { goal, answer },
}: {
  question: PulseQuestionRead;
}) {
  const { t } = useTranslation();
  if (!answer) {
    return <Text color="textMuted">{t('pulses.notAnswered')}</Text>;
  }
  return (
    <>
      {answer.value !== null && (
        <Row>
          <Column fill>
            <Text variant="pageTitle">
              {formatValueWithUnit(goal ?? PLAIN_NUMBER, answer.value)}
            </Text>
          </Column>
          <ConfidenceBadge confidence={answer.confidence} />
        </Row>
      )}
      {answer.text ? (
        <Text color="textSecondary" selectable>
          {answer.text}
        </Text>
      ) : null}
    </>
  );
}

/** A Pulse that the user cannot answer: its summary or status, then its questions. */
export function PulseAnswers({ pulse }: { pulse: PulseDetail }) {
  const { t } = useTranslation();
  const { recipient, summary, status } = pulse;
  return (
    <>
      <PersonHeading name={recipient.displayName}>
        <Row wrap>
          <Badge {...getStatusBadge(pulse)} />
          <Text variant="meta">{describeTiming(pulse)}</Text>
        </Row>
      </PersonHeading>
      {summary ? (
        <Card stripe="primary">
          <Text variant="section">
            {summary.source === 'model'
              ? t('pulses.aiSummary')
              : t('pulses.summary')}
          </Text>
          <SummaryText summary={summary} />
        </Card>
      ) : (
        <Notice
          tone={status === 'missed' ? 'warning' : 'primary'}
          icon="clock-outline"
          message={t(`pulses.statusHints.${status}`)}
        />
      )}
      {pulse.questions.map((question, index) => (
        <QuestionCard key={question.id} question={question} index={index}>
          <Answer question={question} />
        </QuestionCard>
      ))}
    </>
  );
}
