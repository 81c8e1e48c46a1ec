import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectUpcomingMeetings } from '../../store/meetingSelectors';
import { MeetingRow } from '../meetings/MeetingRow';
import { ListCard } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyState';
import { Section } from '../ui/Section';

const MAX_ROWS = 3;

export function NextMeetingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meetings = useAppSelector(selectUpcomingMeetings);

  if (meetings.length === 0) {
    return (
      <Section
        title={t('dashboard.nextMeetings')}
        action={{
          label: t('meetings.schedule'),
          onPress: () => navigation.navigate('NewMeeting'),
        }}
      >
        <EmptyCard icon="forum-outline" message={t('dashboard.noMeetings')} />
      </Section>
    );
  }
  return (
    <Section
      title={t('dashboard.nextMeetings')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Meetings' }),
      }}
    >
      <ListCard>
        {meetings.slice(0, MAX_ROWS).map(meeting => (
          <MeetingRow key={meeting.id} meeting={meeting} showsPartner />
        ))}
      </ListCard>
    </Section>
  );
}
