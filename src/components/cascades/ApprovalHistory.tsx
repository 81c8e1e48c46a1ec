import { useTranslation } from 'react-i18next';

import type { ApprovalRead } from '../../api/generated';
import { formatTimestamp } from '../../i18n/formatDates';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const ICONS = {
  pending: { name: 'clock-outline', color: 'warning' },
  approved: { name: 'check-circle-outline', color: 'success' },
  rejected: { name: 'close-circle-outline', color: 'danger' },
} as const;

export function ApprovalHistory({ approvals }: { approvals: ApprovalRead[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('approvals.history')}>
      <Card>
        <Column gap="lg">
          {approvals.map(
            ({ id, decision, approver, comment, submittedAt, decidedAt }) => (
              <Row key={id} gap="md" align="flex-start">
                <Icon {...ICONS[decision]} />
                <Column fill gap="xxs">
                  <Text variant="rowTitle">
                    {t(`approvals.decisions.${decision}`, {
                      name: approver.displayName,
                    })}
                  </Text>
                  {comment ? (
                    <Text selectable color="textSecondary">
                      {comment}
                    </Text>
                  ) : null}
                  <Text variant="meta">
                    {formatTimestamp(decidedAt ?? submittedAt)}
                  </Text>
                </Column>
              </Row>
            ),
          )}
        </Column>
      </Card>
    </Section>
  );
}
