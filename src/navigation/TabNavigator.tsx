import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetSnapshotQuery } from '../api/generated';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { useCalendarCallback } from '../hooks/useCalendarCallback';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { DashboardScreen } from '../screens/main/DashboardScreen';
import { MeetingsScreen } from '../screens/meetings/MeetingsScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { sizes, spacing } from '../theme/theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<
  keyof TabRoutes,
  { active: IconName; inactive: IconName }
> = {
  Dashboard: { active: 'view-dashboard', inactive: 'view-dashboard-outline' },
  Tasks: { active: 'check-circle', inactive: 'checkbox-marked-circle-outline' },
  Goals: { active: 'flag', inactive: 'flag-outline' },
  Meetings: { active: 'forum', inactive: 'forum-outline' },
  Team: { active: 'account-group', inactive: 'account-group-outline' },
};

function getTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
  const { active, inactive } = TAB_ICONS[name];
  return {
    title: t(`tabs.${name}`),
    tabBarLabel: ({ focused, children }) => (
      <Text
        variant="tab"
        color={focused ? 'primary' : 'textMuted'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {children}
      </Text>
    ),
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? active : inactive}
        size="lg"
        color={focused ? 'primary' : 'textMuted'}
      />
    ),
  };
}

function renderTabLayout({ children }: { children: ReactElement }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

export function TabNavigator() {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const { isManager } = useGetSnapshotQuery(undefined, {
    selectFromResult: ({ data }) => ({ isManager: data?.member.isManager }),
  });
  useLiveUpdates();
  usePushNotifications();
  useCalendarCallback();

  return (
    <Tab.Navigator
      screenLayout={renderTabLayout}
      screenOptions={({ route }) => ({
        ...getTabOptions(route.name),
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: sizes.tabBar + bottomInset,
          paddingBottom: bottomInset,
        },
      })}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Goals" component={GoalsScreen} />
      <Tab.Screen name="Meetings" component={MeetingsScreen} />
      {isManager && <Tab.Screen name="Team" component={TeamScreen} />}
    </Tab.Navigator>
  );
}
