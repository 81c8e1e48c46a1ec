import { CascadesScreen } from '../screens/cascades/CascadesScreen';
import { CascadeDetailScreen } from '../screens/cascades/CascadeDetailScreen';
import { ApprovalsScreen } from '../screens/cascades/ApprovalsScreen';
import { NewCascadeScreen } from '../screens/cascades/NewCascadeScreen';
import { InboxScreen } from '../screens/notifications/InboxScreen';
import { Stack } from './routes';

export type CascadeRoutes = {
  Cascades: undefined;
  CascadeDetail: { cascadeId: string; taskId?: string };
  NewCascade: undefined;
  Approvals: undefined;
  Inbox: undefined;
};

export const cascadeScreens = (
  <>
    <Stack.Screen name="Cascades" component={CascadesScreen} />
    <Stack.Screen name="CascadeDetail" component={CascadeDetailScreen} />
    <Stack.Screen name="NewCascade" component={NewCascadeScreen} />
    <Stack.Screen name="Approvals" component={ApprovalsScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </>
);
