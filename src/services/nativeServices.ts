import { Linking } from 'react-native';
import { getReadableVersion } from 'react-native-device-info';

import { getApiUrl, SENTRY_DSN } from '../config/environment';
import { createBackgroundScheduler } from './backgroundFetch';
import { nativeCamera } from './camera';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { nativeDocumentViewer } from './documentViewer';
import { createDownloadCache } from './downloadCache';
import { nativeFilePicker } from './filePicker';
import { nativeHaptics } from './haptics';
import { appAuthIdentityProvider } from './identityProvider';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifier } from './notifier';
import { createPushGateway } from './pushGateway';
import { createRealtimeClient } from './realtimeClient';
import type { Services } from './services';
import { keychainTokenStore } from './tokenStore';
import { nativeUploadStore } from './uploadStore';

export function createNativeServices(): Services {
  const crashReporter = createCrashReporter(SENTRY_DSN);
  const apiUrl = getApiUrl();
  const realtimeClient = createRealtimeClient(apiUrl);
  return {
    apiUrl,
    appVersion: getReadableVersion(),
    camera: nativeCamera,
    crashReporter,
    documentViewer: nativeDocumentViewer,
    downloadCache: createDownloadCache(),
    filePicker: nativeFilePicker,
    haptics: nativeHaptics,
    identityProvider: appAuthIdentityProvider,
    networkMonitor: createNetworkMonitor(apiUrl),
    notifier: createNotifier(),
    pushGateway: createPushGateway({
      apiUrl,
      realtimeClient,
      backgroundScheduler: createBackgroundScheduler(),
    }),
    realtimeClient,
    tokenStore: keychainTokenStore,
    uploadStore: nativeUploadStore,
    openSystemSettings: () => Linking.openSettings(),
    DateTimePicker,
  };
}
