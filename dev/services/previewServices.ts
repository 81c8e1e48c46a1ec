import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { version } from '../../package.json';
import type { NetworkMonitor } from '../../src/services/networkMonitor';
import {
  createPushGateway,
  type PushGateway,
} from '../../src/services/pushGateway';
import {
  createRealtimeClient,
  type RealtimeClient,
} from '../../src/services/realtimeClient';
import type { Services } from '../../src/services/services';
import type { TokenStore } from '../../src/services/tokenStore';
import { showToast } from '../../src/utils/toasts';
import { browserCamera } from './browserCamera';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import {
  browserDocumentViewer,
  browserDownloadCache,
  browserFilePicker,
  browserUploadStore,
} from './browserFiles';
import { createBrowserNotifier } from './browserNotifier';
import { createFakePushGateway } from './fakePushGateway';
import { popupIdentityProvider } from './popupIdentityProvider';

// A database of its own, because the app removes keys that it does not know from its storage.
const keychain = createAsyncStorage('keychain');
const TOKEN_KEY = 'token';

const browserTokenStore: TokenStore = {
  readToken: () => keychain.getItem(TOKEN_KEY),
  writeToken: token => keychain.setItem(TOKEN_KEY, token),
  deleteToken: () => keychain.removeItem(TOKEN_KEY),
};

const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => controller.abort();
  },
};

/** With `?push=fake` in the address, `fireSlipAlert(taskId)` in the console fires an alert. */
function createPreviewPushGateway(
  apiUrl: string,
  realtimeClient: RealtimeClient,
): PushGateway {
  if (new URLSearchParams(location.search).get('push') === 'fake') {
    const gateway = createFakePushGateway();
    Object.assign(window, { fireSlipAlert: gateway.fireSlipAlert });
    return gateway;
  }
  // A page keeps its socket in the background, so it needs no periodic fetch.
  const backgroundScheduler = { subscribe: () => () => undefined };
  return createPushGateway({ apiUrl, realtimeClient, backgroundScheduler });
}

export function createPreviewServices(apiUrl: string): Services {
  const realtimeClient = createRealtimeClient(apiUrl);
  return {
    apiUrl,
    appVersion: version,
    camera: browserCamera,
    crashReporter: { reportError: console.error },
    documentViewer: browserDocumentViewer,
    downloadCache: browserDownloadCache,
    filePicker: browserFilePicker,
    haptics: { playTick: () => undefined },
    identityProvider: popupIdentityProvider,
    networkMonitor: browserNetworkMonitor,
    notifier: createBrowserNotifier(),
    pushGateway: createPreviewPushGateway(apiUrl, realtimeClient),
    realtimeClient,
    tokenStore: browserTokenStore,
    uploadStore: browserUploadStore,
    openSystemSettings: () =>
      showToast('Change the permission in the browser’s site settings.'),
    DateTimePicker: BrowserDateTimePicker,
  };
}
