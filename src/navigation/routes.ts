import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CascadeRoutes } from './cascadeScreens';
import type { GoalRoutes } from './goalScreens';
import type { MeetingRoutes } from './meetingScreens';
import type { PulseRoutes } from './pulseScreens';
import type { TaskRoutes } from './taskScreens';
import type { TeamRoutes } from './teamScreens';

export type TabRoutes = {
  Dashboard: undefined;
  Tasks: undefined;
  Goals: undefined;
  Meetings: undefined;
  Team: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Inbox: undefined;
  Settings: undefined;
  UnsentChanges: undefined;
} & CascadeRoutes &
  GoalRoutes &
  MeetingRoutes &
  PulseRoutes &
  TaskRoutes &
  TeamRoutes;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const Stack = createNativeStackNavigator<StackRoutes>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
