import { version } from '../../package.json';
import type { NetworkMonitor } from '../../src/services/networkMonitor';
import { createRealtimeClient } from '../../src/services/realtimeClient';
import type { Services } from '../../src/services/services';
import type { TokenStore } from '../../src/services/tokenStore';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { popupIdentityProvider } from './popupIdentityProvider';

const TOKEN_KEY = 'preview-token';

const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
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

export function createPreviewServices(apiUrl: string): Services {
  return {
    apiUrl,
    appVersion: version,
    crashReporter: { reportError: console.error },
    haptics: { playTick: () => undefined },
    identityProvider: popupIdentityProvider,
    networkMonitor: browserNetworkMonitor,
    realtimeClient: createRealtimeClient(apiUrl),
    tokenStore: browserTokenStore,
    DateTimePicker: BrowserDateTimePicker,
  };
}
