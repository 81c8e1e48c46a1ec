import type { StatusCounts } from '../../api/generated';
import { formatLocale } from '../../i18n/i18n';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeStatusCounts, listStatusStats } from './statusStats';

export function StatusCountsLine({ counts }: { counts: StatusCounts }) {
  return (
    <Row wrap role="img" aria-label={describeStatusCounts(counts)}>
      {listStatusStats(counts).map(({ label, count, tone, icon }) => (
        <Row key={label} gap="xxs">
          <Icon name={icon} size="sm" color={tone} />
          <Text variant="meta" color="textSecondary">
            {count.toLocaleString(formatLocale)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
