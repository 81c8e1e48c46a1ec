import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../services/services';
import type { AppStore } from '../store/store';
import { startApp } from '../usecases/startApp';

/**
 * Returns the store once everything persisted is in it, so no screen renders without its data.
 * iOS can launch the app in the background while the keychain is locked, so a failed start is
 * repeated when the app becomes active.
 */
export function useStartedStore(services: Services): AppStore | undefined {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    function attemptStart() {
      return startApp(services).then(
        app => {
          setStore(app.store);
          return app;
        },
        error => services.crashReporter.reportError(error),
      );
    }

    let startup = attemptStart();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        startup = startup.then(app => app ?? attemptStart());
      }
    });
    return () => {
      subscription.remove();
      startup.then(app => app?.stop());
    };
  }, [services]);
  return store;
}
