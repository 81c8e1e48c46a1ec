import { CascadesScreen } from '../screens/cascades/CascadesScreen';
import { CascadeDetailScreen } from '../screens/cascades/CascadeDetailScreen';
import { ApprovalsScreen } from '../screens/cascades/ApprovalsScreen';
import { Stack } from './routes';

export type CascadeRoutes = {
  Cascades: undefined;
  CascadeDetail: { cascadeId: string; taskId?: string };
  Approvals: undefined;
};

export const cascadeScreens = (
  <>
    <Stack.Screen name="Cascades" component={CascadesScreen} />
    <Stack.Screen name="CascadeDetail" component={CascadeDetailScreen} />
    <Stack.Screen name="Approvals" component={ApprovalsScreen} />
  </>
);
