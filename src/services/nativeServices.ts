import { getReadableVersion } from 'react-native-device-info';

import { getApiUrl, SENTRY_DSN } from '../config/environment';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { nativeHaptics } from './haptics';
import { appAuthIdentityProvider } from './identityProvider';
import { createNetworkMonitor } from './networkMonitor';
import { createRealtimeClient } from './realtimeClient';
import type { Services } from './services';
import { keychainTokenStore } from './tokenStore';

export function createNativeServices(): Services {
  const crashReporter = createCrashReporter(SENTRY_DSN);
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    appVersion: getReadableVersion(),
    crashReporter,
    haptics: nativeHaptics,
    identityProvider: appAuthIdentityProvider,
    networkMonitor: createNetworkMonitor(apiUrl),
    realtimeClient: createRealtimeClient(apiUrl),
    tokenStore: keychainTokenStore,
    DateTimePicker,
  };
}
