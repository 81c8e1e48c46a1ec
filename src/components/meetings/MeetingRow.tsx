import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { compact } from 'lodash-es';

import type { MeetingListItem } from '../../api/generated';
import { formatTimestamp } from '../../i18n/formatDates';
import { selectNow } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { isUpcoming } from '../../utils/meetings';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function describeAgenda(meeting: MeetingListItem, now: number): string {
  const { total, discussed, carriedOver } = meeting.agendaCounts;
  if (!isUpcoming(meeting, now)) {
    return total > 0
      ? t('agenda.discussedCount', { discussed, total })
      : t('agenda.none');
  }
  if (total === 0) {
    return t('agenda.noneYet');
  }
  return total === carriedOver
    ? t('agenda.carriedOverCount', { count: carriedOver })
    : t('agenda.itemCount', { count: total });
}

interface MeetingRowProps {
  meeting: MeetingListItem;
  /** Leads with the partner, for a list that mixes pairs. */
  showsPartner?: boolean;
}

export function MeetingRow({ meeting, showsPartner }: MeetingRowProps) {
  const navigation = useNavigation();
  const now = useAppSelector(selectNow);
  const time = formatTimestamp(meeting.startsAt);
  const agenda = describeAgenda(meeting, now);
  const openMeeting = () =>
    navigation.navigate('MeetingDetail', { meetingId: meeting.id });

  if (showsPartner) {
    return (
      <ListRow
        leading={<Avatar name={meeting.partner.displayName} />}
        title={meeting.partner.displayName}
        subtitle={agenda}
        aside={<Text color="textSecondary">{time}</Text>}
        onPress={openMeeting}
      />
    );
  }
  const frequency = isUpcoming(meeting, now) && meeting.frequency;
  const facts = compact([
    meeting.cancelledAt && t('meetings.cancelled'),
    agenda,
    frequency && t(`dates.frequencies.${frequency}`),
  ]);
  return (
    <ListRow
      title={time}
      subtitle={facts.join(' · ')}
      aside={
        meeting.hasNotes ? (
          <Badge
            tone="primary"
            icon="text-box-outline"
            label={t('notes.title')}
          />
        ) : undefined
      }
      onPress={openMeeting}
    />
  );
}
