import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { SheetHost } from '../components/ui/SheetHost';
import { useSignInLinks } from '../hooks/useSignInLinks';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import { UnsentChangesScreen } from '../screens/main/UnsentChangesScreen';
import { InboxScreen } from '../screens/notifications/InboxScreen';
import { useAppSelector } from '../store/hooks';
import { selectMembership } from '../store/sessionSlice';
import type { RootState } from '../store/store';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { cascadeScreens } from './cascadeScreens';
import { goalScreens } from './goalScreens';
import { meetingScreens } from './meetingScreens';
import { pulseScreens } from './pulseScreens';
import { Stack } from './routes';
import { TabNavigator } from './TabNavigator';
import { taskScreens } from './taskScreens';
import { teamScreens } from './teamScreens';

function toNavigationTheme({ scheme, colors, tones }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: tones.primary.text,
      notification: tones.danger.solid,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
    },
  };
}

interface ScreenLayoutProps {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

function renderScreenLayout({ children, navigation }: ScreenLayoutProps) {
  return (
    <ErrorBoundary
      onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      {children}
    </ErrorBoundary>
  );
}

function selectUsableMembershipId(state: RootState): string | undefined {
  return state.session.requiredMethods
    ? undefined
    : selectMembership(state)?.id;
}

export function RootNavigator() {
  const theme = useTheme();
  const membershipId = useAppSelector(selectUsableMembershipId);
  useSignInLinks();

  // The key discards every screen and sheet of the previous user or organization.
  return (
    <NavigationContainer key={membershipId} theme={toNavigationTheme(theme)}>
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={renderScreenLayout}
        >
          {membershipId ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Inbox" component={InboxScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen
                name="UnsentChanges"
                component={UnsentChangesScreen}
              />
              {cascadeScreens}
              {goalScreens}
              {meetingScreens}
              {pulseScreens}
              {taskScreens}
              {teamScreens}
            </>
          ) : (
            <Stack.Screen name="SignIn" component={SignInScreen} />
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
