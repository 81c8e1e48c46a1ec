/** The layout of AsyncStorage: one key per cached query, queued write and draft. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sortBy } from 'lodash-es';

import { isNotFound } from '../api/errors';
import type { PreferencesState } from '../store/preferencesSlice';
import { selectMembership, type SessionState } from '../store/sessionSlice';
import type { RootState } from '../store/store';
import type { QueuedWrite } from '../sync/writeTypes';

/** Increase it, and migrate in `readStoredState`, when a stored value changes shape. */
const FORMAT_VERSION = 1;

const MAX_CACHED_QUERIES = 200;

/** A later release wrote the storage. This one must neither read nor overwrite it. */
export class UnknownFormatError extends Error {
  constructor(formatVersion: unknown) {
    super(
      `The stored formatVersion is ${formatVersion}; expected ${FORMAT_VERSION}`,
    );
  }
}

interface CachedQuery {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

interface StoredState {
  keys: string[];
  session?: Omit<SessionState, 'token'>;
  preferences?: PreferencesState;
  writes: QueuedWrite[];
  drafts: Record<string, unknown>;
  queries: CachedQuery[];
}

/** `source` is compared by identity to find out whether `value` must be written again. */
export type StorageEntries = Map<string, { source: unknown; value: unknown }>;

function getCachePrefix(session: Omit<SessionState, 'token'>): string {
  return `cache/${selectMembership({ session: { ...session, token: null } })?.id}/`;
}

function selectRecentQueries(state: RootState) {
  const queries = Object.entries(state.api.queries).filter(
    ([, query]) => query?.data !== undefined && !isNotFound(query.error),
  );
  const sortedQueries = sortBy(queries, [
    ([, query]) => query?.endpointName === 'getSnapshot',
    ([, query]) => query?.fulfilledTimeStamp,
  ]);
  return sortedQueries.slice(-MAX_CACHED_QUERIES);
}

export function selectStorageEntries(state: RootState): StorageEntries {
  const entries: StorageEntries = new Map();
  const addEntry = (key: string, source: unknown, value = source) =>
    entries.set(key, { source, value });

  addEntry('formatVersion', FORMAT_VERSION);
  addEntry('preferences', state.preferences);
  addEntry('session', state.session, {
    ...state.session,
    token: undefined,
    invitationToken: null,
  });
  state.queue.writes.forEach(write => addEntry(`queue/${write.id}`, write));
  Object.entries(state.drafts).forEach(([key, draft]) =>
    addEntry(`draft/${key}`, draft),
  );
  const cachePrefix = getCachePrefix(state.session);
  for (const [cacheKey, query] of selectRecentQueries(state)) {
    const value = {
      endpointName: query?.endpointName,
      arg: query?.originalArgs,
      value: query?.data,
    };
    addEntry(cachePrefix + cacheKey, query?.data, value);
  }
  return entries;
}

/** Rejects with an UnknownFormatError. */
export async function readStoredState(): Promise<StoredState> {
  const keys = await AsyncStorage.getAllKeys();
  const stored = keys.length > 0 ? await AsyncStorage.getMany(keys) : {};

  function readValue<Value>(key: string): Value {
    return JSON.parse(stored[key] ?? 'null') ?? undefined;
  }
  function readEntries<Value>(prefix: string): [string, Value][] {
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => [key.slice(prefix.length), readValue<Value>(key)]);
  }

  const formatVersion = readValue('formatVersion') ?? FORMAT_VERSION;
  if (formatVersion !== FORMAT_VERSION) {
    throw new UnknownFormatError(formatVersion);
  }
  const session = readValue<StoredState['session']>('session');
  const writes = readEntries<QueuedWrite>('queue/').map(([, write]) => write);
  const queries = session
    ? readEntries<CachedQuery>(getCachePrefix(session))
    : [];
  return {
    keys,
    session,
    preferences: readValue('preferences'),
    writes: sortBy(writes, 'sequence'),
    drafts: Object.fromEntries(readEntries('draft/')),
    queries: queries.map(([, query]) => query),
  };
}

/** Stores before it removes, so a response is on disk before its queued write leaves it. */
export async function writeStorageChanges(
  previous: StorageEntries,
  next: StorageEntries,
): Promise<void> {
  const changed = [...next].filter(
    ([key, { source }]) => previous.get(key)?.source !== source,
  );
  const removedKeys = [...previous.keys()].filter(key => !next.has(key));
  if (changed.length > 0) {
    const serialized = changed.map(([key, { value }]) => [
      key,
      JSON.stringify(value),
    ]);
    await AsyncStorage.setMany(Object.fromEntries(serialized));
  }
  if (removedKeys.length > 0) {
    await AsyncStorage.removeMany(removedKeys);
  }
}
