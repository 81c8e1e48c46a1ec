import { MeetingDetailScreen } from '../screens/meetings/MeetingDetailScreen';
import { MeetingNotesScreen } from '../screens/meetings/MeetingNotesScreen';
import { NewMeetingScreen } from '../screens/meetings/NewMeetingScreen';
import { PairMeetingsScreen } from '../screens/meetings/PairMeetingsScreen';
import type { MeetingPeriod } from '../utils/meetings';
import { Stack } from './routes';

export type MeetingRoutes = {
  MeetingDetail: { meetingId: string };
  MeetingNotes: { meetingId: string };
  NewMeeting: { pairId: string } | undefined;
  PairMeetings: { pairId: string; partnerName: string; period: MeetingPeriod };
};

export const meetingScreens = (
  <>
    <Stack.Screen
      name="MeetingDetail"
      component={MeetingDetailScreen}
      getId={({ params }) => params.meetingId}
    />
    <Stack.Screen name="MeetingNotes" component={MeetingNotesScreen} />
    <Stack.Screen name="NewMeeting" component={NewMeetingScreen} />
    <Stack.Screen name="PairMeetings" component={PairMeetingsScreen} />
  </>
);
