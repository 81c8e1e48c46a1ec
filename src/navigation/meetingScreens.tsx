import { MeetingDetailScreen } from '../screens/meetings/MeetingDetailScreen';
import { NewMeetingScreen } from '../screens/meetings/NewMeetingScreen';
import { Stack } from './routes';

export type MeetingRoutes = {
  MeetingDetail: { meetingId: string };
  NewMeeting: { pairId: string } | undefined;
};

export const meetingScreens = (
  <>
    <Stack.Screen name="MeetingDetail" component={MeetingDetailScreen} />
    <Stack.Screen name="NewMeeting" component={NewMeetingScreen} />
  </>
);
