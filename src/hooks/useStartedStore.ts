import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { UnknownFormatError } from '../repositories/storedState';
import type { Services } from '../services/services';
import type { AppStore } from '../store/store';
import { startApp } from '../usecases/startApp';

export type StartFailure = 'unknownFormat' | 'unexpected';

interface Startup {
  store?: AppStore;
  failure?: StartFailure;
}

/**
 * `store` is set once everything persisted is in it, so no screen renders without its data.
 * iOS can launch the app in the background while the keychain is locked, so a failed start is
 * repeated when the app becomes active.
 */
export function useStartedStore(
  services: Services,
): Startup & { retryStart(): void } {
  const [startup, setStartup] = useState<Startup>({});
  const retryRef = useRef<() => void>(undefined);

  useEffect(() => {
    function attemptStart() {
      setStartup({});
      return startApp(services).then(
        app => {
          setStartup({ store: app.store });
          return app;
        },
        error => {
          services.crashReporter.reportError(error);
          setStartup({
            failure:
              error instanceof UnknownFormatError
                ? 'unknownFormat'
                : 'unexpected',
          });
        },
      );
    }

    let latestAttempt = attemptStart();
    function retryStart(): void {
      latestAttempt = latestAttempt.then(app => app ?? attemptStart());
    }

    retryRef.current = retryStart;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        retryStart();
      }
    });
    return () => {
      subscription.remove();
      latestAttempt.then(app => app?.stop());
    };
  }, [services]);

  return { ...startup, retryStart: () => retryRef.current?.() };
}
