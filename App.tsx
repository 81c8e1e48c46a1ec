import './src/i18n/i18n';

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ui/ToastHost';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import type { AppStore } from './src/store/store';
import { startApp } from './src/usecases/startApp';

/** Returns the store once everything persisted is in it, so no screen renders without its data. */
function useStartedStore(services: Services): AppStore | undefined {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    const startup = startApp(services);
    startup.then(
      app => setStore(app.store),
      services.crashReporter.reportError,
    );
    return () => {
      startup.then(app => app.stop());
    };
  }, [services]);
  return store;
}

export function App({ services }: { services: Services }) {
  const store = useStartedStore(services);
  if (!store) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemeProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
