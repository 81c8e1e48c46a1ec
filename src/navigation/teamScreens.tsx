import type { Person } from '../api/generated';
import { PersonScreen } from '../screens/team/PersonScreen';
import { Stack } from './routes';

export type TeamRoutes = {
  Person: { person: Person };
};

export const teamScreens = (
  <>
    <Stack.Screen name="Person" component={PersonScreen} />
  </>
);
