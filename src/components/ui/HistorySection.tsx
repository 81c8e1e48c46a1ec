import type { Tone } from '../../theme/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { MetaLine } from './MetaLine';
import { Section } from './Section';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HistoryEntry {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  comment: string | null;
  metaItems: string[];
}

export function HistorySection({
  title,
  entries,
}: {
  title: string;
  entries: HistoryEntry[];
}) {
  return (
    <Section title={title}>
      <Card>
        <Column gap="lg">
          {entries.map(entry => (
            <Row key={entry.id} gap="md" align="flex-start">
              <Icon name={entry.icon} color={entry.tone} />
              <Column fill gap="xxs">
                <Text variant="rowTitle">{entry.title}</Text>
                {entry.comment ? (
                  <Text selectable color="textSecondary">
                    {entry.comment}
                  </Text>
                ) : null}
                <MetaLine items={entry.metaItems} />
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Section>
  );
}
