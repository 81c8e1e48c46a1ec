import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { TaskRead } from '../api/generated';

export type TabRoutes = {
  Dashboard: undefined;
  Tasks: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  UnsentChanges: undefined;
  /** `task` is the row that was tapped, which shows until the detail has loaded. */
  TaskDetail: { taskId: string; task?: TaskRead };
  NewTask: { ownerId: string } | undefined;
  EditTask: { task: TaskRead };
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const Stack = createNativeStackNavigator<StackRoutes>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
