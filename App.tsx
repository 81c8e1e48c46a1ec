import './src/i18n/i18n';

import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ui/ToastHost';
import { ServicesContext } from './src/context/ServicesContext';
import {
  PreferredThemeProvider,
  ThemeProvider,
} from './src/context/ThemeProvider';
import { useStartedStore } from './src/hooks/useStartedStore';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartFailedScreen } from './src/screens/main/StartFailedScreen';
import type { Services } from './src/services/services';

export function App({ services }: { services: Services }) {
  const { store, failure, retryStart } = useStartedStore(services);
  if (failure) {
    return (
      <ThemeProvider appearance="system">
        <StartFailedScreen failure={failure} onRetry={retryStart} />
      </ThemeProvider>
    );
  }
  if (!store) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PreferredThemeProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </PreferredThemeProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
