import { ApprovalsScreen } from '../screens/cascades/ApprovalsScreen';
import { CascadeDetailScreen } from '../screens/cascades/CascadeDetailScreen';
import { CascadesScreen } from '../screens/cascades/CascadesScreen';
import { NewCascadeScreen } from '../screens/cascades/NewCascadeScreen';
import { Stack } from './routes';

export type CascadeRoutes = {
  Cascades: undefined;
  CascadeDetail: { cascadeId: string; taskId?: string };
  NewCascade: undefined;
  Approvals: undefined;
};

export const cascadeScreens = (
  <>
    <Stack.Screen name="Cascades" component={CascadesScreen} />
    <Stack.Screen name="CascadeDetail" component={CascadeDetailScreen} />
    <Stack.Screen name="NewCascade" component={NewCascadeScreen} />
    <Stack.Screen name="Approvals" component={ApprovalsScreen} />
  </>
);
