import { useTranslation } from 'react-i18next';

import type { PostponeRead } from '../../api/generated';
import { formatDate, formatTimestamp } from '../../i18n/formatDates';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MetaLine } from '../ui/MetaLine';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function PostponeHistory({ postpones }: { postpones: PostponeRead[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('postpone.history')}>
      <Card>
        <Column gap="lg">
          {postpones.map(
            ({ id, fromDate, toDate, reason, author, createdAt }) => (
              <Row key={id} gap="md" align="flex-start">
                <Icon name="calendar-arrow-right" color="warning" />
                <Column fill gap="xxs">
                  <Text variant="rowTitle">{`${formatDate(fromDate)} → ${formatDate(toDate)}`}</Text>
                  <Text color="textSecondary">{reason}</Text>
                  <MetaLine
                    items={[author.displayName, formatTimestamp(createdAt)]}
                  />
                </Column>
              </Row>
            ),
          )}
        </Column>
      </Card>
    </Section>
  );
}
