import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '../../api/generated';
import { formatDay } from '../../i18n/formatDates';
import type { ColorName } from '../../theme/theme';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { StatBar } from '../ui/StatTiles';
import { Text } from '../ui/Text';
import { StatusCountsLine } from './StatusCountsLine';
import { listStatusStats } from './statusStats';

function Figure({
  value,
  label,
  color,
}: {
  value: string | number;
  label: string;
  color?: ColorName;
}) {
  const isLargeText = useIsLargeText();
  return (
    <Column fill={!isLargeText}>
      <Text variant="rowTitle" color={color}>
        {value}
      </Text>
      <Text variant="meta">{label}</Text>
    </Column>
  );
}

export function TeamMemberCard({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, displayName, peopleLedCount, overdueTaskCount, lastPulseAt } =
    member;
  return (
    <Card
      onPress={() =>
        navigation.navigate('Person', { person: { id, displayName } })
      }
    >
      <Row gap="md">
        <Avatar name={displayName} />
        <Column fill gap="xxs">
          <Text variant="rowTitle" numberOfLines={2}>
            {displayName}
          </Text>
          {peopleLedCount > 0 && (
            <Text variant="meta">
              {t('team.leads', { count: peopleLedCount })}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <Row wrap align="flex-start" justify="space-between">
        <Figure value={member.openTaskCount} label={t('team.open')} />
        <Figure
          value={overdueTaskCount}
          label={t('team.overdue')}
          color={overdueTaskCount > 0 ? 'danger' : undefined}
        />
        <Figure
          value={lastPulseAt ? formatDay(lastPulseAt) : '–'}
          label={t('team.lastPulse')}
        />
      </Row>
      <Row gap="md">
        <Column fill>
          <StatBar stats={listStatusStats(member.statusCounts)} />
        </Column>
        <StatusCountsLine counts={member.statusCounts} />
      </Row>
    </Card>
  );
}
