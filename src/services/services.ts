import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { CameraService } from './camera';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DocumentViewer } from './documentViewer';
import type { DownloadCache } from './downloadCache';
import type { FilePicker } from './filePicker';
import type { Haptics } from './haptics';
import type { IdentityProvider } from './identityProvider';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { PushGateway } from './pushGateway';
import type { RealtimeClient } from './realtimeClient';
import type { TokenStore } from './tokenStore';
import type { UploadStore } from './uploadStore';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  /** Replaces the transport of the HTTP client. */
  httpAdapter?: AxiosAdapter;
  camera: CameraService;
  crashReporter: CrashReporter;
  documentViewer: DocumentViewer;
  downloadCache: DownloadCache;
  filePicker: FilePicker;
  haptics: Haptics;
  identityProvider: IdentityProvider;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  pushGateway: PushGateway;
  realtimeClient: RealtimeClient;
  tokenStore: TokenStore;
  uploadStore: UploadStore;
  /** Opens the app's page in the system settings, where permissions are changed. */
  openSystemSettings(): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
