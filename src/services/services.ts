import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Haptics } from './haptics';
import type { IdentityProvider } from './identityProvider';
import type { NetworkMonitor } from './networkMonitor';
import type { RealtimeClient } from './realtimeClient';
import type { TokenStore } from './tokenStore';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  /** Replaces the transport of the HTTP client. */
  httpAdapter?: AxiosAdapter;
  crashReporter: CrashReporter;
  haptics: Haptics;
  identityProvider: IdentityProvider;
  networkMonitor: NetworkMonitor;
  realtimeClient: RealtimeClient;
  tokenStore: TokenStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
