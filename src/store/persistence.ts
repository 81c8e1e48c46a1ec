// Every endpoint must be defined before the stored cache is restored.
import '../api/cascadePages';
import '../api/goalPages';
import '../api/meetingPages';
import '../api/notificationPages';
import '../api/pulsePages';
import '../api/taskPages';
import '../api/teamPages';

import { throttle } from 'lodash-es';

import { api } from '../api/generated';
import {
  readStoredState,
  selectStorageEntries,
  type StorageEntries,
  writeStorageChanges,
} from '../repositories/storedState';
import type { Services } from '../services/services';
import { initialSessionState } from './sessionSlice';
import { type AppStore, createStore, type RootState } from './store';

/** The minimum interval between two storage writes. It merges the changes of a replay or of typing. */
const WRITE_INTERVAL_MS = 100;

export async function restoreStore(
  services: Services,
): Promise<{ store: AppStore; storedKeys: string[] }> {
  const [stored, token] = await Promise.all([
    readStoredState(),
    services.tokenStore.readToken(),
  ]);
  // The iOS keychain outlives an uninstall, so a token counts only beside its stored user.
  const isSignedIn = Boolean(token && stored.session?.user);
  const store = createStore(services, {
    session: isSignedIn
      ? { ...stored.session!, token }
      : { ...initialSessionState, orgId: stored.session?.orgId ?? null },
    preferences: stored.preferences,
    queue: { writes: stored.writes, confirmedCount: 0 },
    drafts: stored.drafts,
  });
  if (isSignedIn) {
    const queries = stored.queries.filter(
      query => query.endpointName in api.endpoints,
    );
    store.dispatch(api.util.upsertQueryEntries(queries as never[]));
  }
  return { store, storedKeys: stored.keys };
}

/** Keeps storage equal to the store from now on. Returns the function that stops it. */
export function persistStore(
  store: AppStore,
  storedKeys: string[],
  onError: (error: unknown) => void,
): () => void {
  const restored = selectStorageEntries(store.getState());
  let written: StorageEntries = new Map(
    storedKeys.map(key => [
      key,
      restored.get(key) ?? { source: null, value: null },
    ]),
  );
  let latestWrite = Promise.resolve();

  async function writeState(state: RootState): Promise<void> {
    const entries = selectStorageEntries(state);
    await writeStorageChanges(written, entries);
    written = entries;
  }

  const scheduleWrite = throttle((state: RootState) => {
    latestWrite = latestWrite.then(() => writeState(state)).catch(onError);
  }, WRITE_INTERVAL_MS);

  scheduleWrite(store.getState());
  const unsubscribe = store.subscribe(() => scheduleWrite(store.getState()));
  return () => {
    unsubscribe();
    scheduleWrite.flush();
  };
}
