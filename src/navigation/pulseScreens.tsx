import { PulseDetailScreen } from '../screens/pulses/PulseDetailScreen';
import { Stack } from './routes';

export type PulseRoutes = {
  PulseDetail: { requestId: string };
};

export const pulseScreens = (
  <>
    <Stack.Screen name="PulseDetail" component={PulseDetailScreen} />
  </>
);
