import type { PulseScheduleRead } from '../api/generated';
import { PulseDetailScreen } from '../screens/pulses/PulseDetailScreen';
import { PulseHistoryScreen } from '../screens/pulses/PulseHistoryScreen';
import { PulseOverviewScreen } from '../screens/pulses/PulseOverviewScreen';
import { PulseRequestScreen } from '../screens/pulses/PulseRequestScreen';
import { PulseScheduleScreen } from '../screens/pulses/PulseScheduleScreen';
import { Stack } from './routes';

export type PulseRoutes = {
  PulseDetail: { requestId: string };
  PulseHistory: undefined;
  PulseOverview: undefined;
  /** The request starts with the questions and recipients of `schedule`. */
  PulseRequest: { schedule?: PulseScheduleRead };
  PulseSchedule: { schedule: PulseScheduleRead } | undefined;
};

export const pulseScreens = (
  <>
    <Stack.Screen name="PulseDetail" component={PulseDetailScreen} />
    <Stack.Screen name="PulseHistory" component={PulseHistoryScreen} />
    <Stack.Screen name="PulseOverview" component={PulseOverviewScreen} />
    <Stack.Screen name="PulseRequest" component={PulseRequestScreen} />
    <Stack.Screen name="PulseSchedule" component={PulseScheduleScreen} />
  </>
);
