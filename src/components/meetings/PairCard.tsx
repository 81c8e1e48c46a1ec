import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/theme';
import type { MeetingPeriod, PairMeetings } from '../../utils/meetings';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RowContent } from '../ui/RowContent';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MeetingRow } from './MeetingRow';

const MAX_ROWS = 2;

/** A partner and the nearest meetings with them. */
export function PairCard({
  pair,
  period,
}: {
  pair: PairMeetings;
  period: MeetingPeriod;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partnerName = pair.partner.displayName;
  const openAllMeetings = () =>
    navigation.navigate('PairMeetings', {
      pairId: pair.id,
      partnerName,
      period,
    });
  return (
    <View style={styles.group}>
      <Row gap="md" style={styles.header}>
        <Avatar name={partnerName} />
        <RowContent
          aside={
            pair.meetings.length > MAX_ROWS && (
              <Button
                variant="link"
                label={t('common.seeAll')}
                accessibilityLabel={`${t('common.seeAll')}, ${partnerName}`}
                onPress={openAllMeetings}
              />
            )
          }
        >
          <Text role="heading" variant="header">
            {partnerName}
          </Text>
          <Text variant="meta">
            {t(`common.partnerRoles.${pair.partnerRole}`)}
          </Text>
        </RowContent>
      </Row>
      <ListCard>
        {pair.meetings.slice(0, MAX_ROWS).map(meeting => (
          <MeetingRow key={meeting.id} meeting={meeting} />
        ))}
        {pair.meetings.length === 0 && (
          <ListRow
            icon="calendar-plus"
            color="primary"
            title={t('meetings.new')}
            subtitle={t('dashboard.noMeetings')}
            onPress={() =>
              navigation.navigate('NewMeeting', { pairId: pair.id })
            }
          />
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.md },
  header: { paddingVertical: spacing.sm },
});
