import type { Person } from '../api/generated';
import { OrgChartScreen } from '../screens/team/OrgChartScreen';
import { PersonScreen, type PersonSection } from '../screens/team/PersonScreen';
import { Stack } from './routes';

export type TeamRoutes = {
  Person: { person: Person; section?: PersonSection };
  OrgChart: { leadId: string };
};

export const teamScreens = (
  <>
    <Stack.Screen name="Person" component={PersonScreen} />
    <Stack.Screen
      name="OrgChart"
      component={OrgChartScreen}
      getId={({ params }) => params.leadId}
    />
  </>
);
