import { t } from 'i18next';
import { AppState } from 'react-native';

import { baseApi } from '../api/baseApi';
import type { ApiError } from '../api/errors';
import { describeError } from '../i18n/describeError';
import type { Services } from '../services/services';
import {
  clockTicked,
  connectivityChanged,
  selectIsOnline,
} from '../store/deviceSlice';
import { persistStore, restoreStore } from '../store/persistence';
import { revalidateQueries } from '../store/revalidation';
import { selectMembershipId } from '../store/selectors';
import type { AppStore } from '../store/store';
import { startReplay } from '../sync/replay';
import { startUploadCleanup } from '../sync/uploadCleanup';
import { getWriteDefinition } from '../sync/writeDefinitions';
import type { QueuedWrite } from '../sync/writeTypes';
import { showToast } from '../utils/toasts';
import { truncateMiddle } from '../utils/truncateMiddle';
import { clearLocalNotifications } from './localNotifications';

const MAX_TOAST_TITLE_LENGTH = 60;
const CLOCK_INTERVAL_MS = 60_000;

function startClock(store: AppStore): () => void {
  const updateClock = () => store.dispatch(clockTicked(Date.now()));
  const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', updateClock);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function watchConnectivity(store: AppStore, services: Services): () => void {
  return services.networkMonitor.subscribe(isOnline => {
    const hasReconnected = isOnline && !selectIsOnline(store.getState());
    store.dispatch(connectivityChanged(isOnline));
    if (hasReconnected) {
      store.dispatch(revalidateQueries());
    }
  });
}

/** Erases notifications and downloaded files when the user or the organization changes. */
function watchMembership(
  store: AppStore,
  { notifier, downloadCache, crashReporter }: Services,
): () => void {
  let membershipId = selectMembershipId(store.getState());
  return store.subscribe(() => {
    const previousId = membershipId;
    membershipId = selectMembershipId(store.getState());
    if (previousId && previousId !== membershipId) {
      Promise.all([
        clearLocalNotifications(notifier),
        downloadCache.deleteFiles(),
      ]).catch(crashReporter.reportError);
    }
  });
}

function showRejection(write: QueuedWrite, error: ApiError): void {
  const { title } = getWriteDefinition(write).describe(write.payload);
  showToast(
    t('sync.rejectedToast', {
      title: truncateMiddle(title, MAX_TOAST_TITLE_LENGTH),
      reason: describeError(error),
    }),
  );
}

/** Restores the store from the device and starts everything that runs without a screen. */
export async function startApp(
  services: Services,
): Promise<{ store: AppStore; stop(): void }> {
  const { store, storedKeys } = await restoreStore(services);
  const stopFunctions = [
    persistStore(store, storedKeys, error => {
      services.crashReporter.reportError(error);
      showToast(t('errors.storage_failed'));
    }),
    startClock(store),
    watchConnectivity(store, services),
    watchMembership(store, services),
    startUploadCleanup(store, services),
    startReplay(store, {
      onRejected: showRejection,
      onSettled: () => store.dispatch(revalidateQueries()),
    }),
  ];
  return {
    store,
    stop() {
      stopFunctions.forEach(stopFunction => stopFunction());
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}
