/** Sends queued writes in order per entity, and retries them without limit. */
import { partition, uniqBy } from 'lodash-es';

import { isAccessRefusal } from '../api/client';
import { type ApiError, isTransient, toApiError } from '../api/errors';
import { selectIsOnline } from '../store/deviceSlice';
import { selectUserWrites } from '../store/selectors';
import type { AppStore, RootState } from '../store/store';
import { confirmWrite, rejectWrite } from './settleWrite';
import { getEntityKey, getWriteDefinition } from './writeDefinitions';
import type { QueuedWrite } from './writeTypes';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** Uploads can take minutes, so they run beside the other writes, which go one at a time. */
const MAX_RUNNING_UPLOADS = 3;

interface ReplayCallbacks {
  onRejected(write: QueuedWrite, error: ApiError): void;
  /** Called when a replay that settled at least one write has only uploads or retries left. */
  onSettled(): void;
}

function getRetryDelay(attemptCount: number): number {
  const delay = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delay * (0.75 + Math.random() / 2);
}

function isUpload(write: QueuedWrite): boolean {
  return write.kind === 'uploadAttachment';
}

/** Returns the function that stops the replay. */
export function startReplay(
  store: AppStore,
  callbacks: ReplayCallbacks,
): () => void {
  const attemptCounts = new Map<string, number>();
  // `retryTimers` and `runningWrites` are keyed by entity.
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const runningWrites = new Map<string, QueuedWrite>();
  let previousState = store.getState();
  let hasSettledWrite = false;
  let isStopped = false;

  function canSend(write: QueuedWrite): boolean {
    const entityKey = getEntityKey(write);
    const [uploads, requests] = partition(
      [...runningWrites.values()],
      isUpload,
    );
    const hasCapacity = isUpload(write)
      ? uploads.length < MAX_RUNNING_UPLOADS
      : requests.length === 0;
    return (
      hasCapacity &&
      !runningWrites.has(entityKey) &&
      !retryTimers.has(entityKey)
    );
  }

  function findNextWrite(): QueuedWrite | undefined {
    const state = store.getState();
    if (!selectIsOnline(state)) {
      return undefined;
    }
    const pendingWrites = selectUserWrites(state).filter(
      write => !write.rejection,
    );
    return uniqBy(pendingWrites, getEntityKey).find(canSend);
  }

  function scheduleRetry(write: QueuedWrite): void {
    if (isStopped) {
      return;
    }
    const entityKey = getEntityKey(write);
    const attemptCount = (attemptCounts.get(write.id) ?? 0) + 1;
    attemptCounts.set(write.id, attemptCount);
    const timer = setTimeout(() => {
      retryTimers.delete(entityKey);
      replayQueue();
    }, getRetryDelay(attemptCount));
    retryTimers.set(entityKey, timer);
  }

  function cancelRetryTimers(): void {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
    attemptCounts.clear();
  }

  async function sendWrite(write: QueuedWrite): Promise<void> {
    const scope = { orgId: write.orgId, idempotencyKey: write.id };
    try {
      const response = await store.dispatch(
        getWriteDefinition(write).send(write.payload, scope),
      );
      store.dispatch(confirmWrite(write, response));
    } catch (cause) {
      const error = toApiError(cause);
      if (isTransient(error) || isAccessRefusal(error)) {
        return scheduleRetry(write);
      }
      store.dispatch(rejectWrite(write, error));
      callbacks.onRejected(write, error);
    }
    attemptCounts.delete(write.id);
    hasSettledWrite = true;
  }

  function replayQueue(): void {
    if (isStopped) {
      return;
    }
    for (let write = findNextWrite(); write; write = findNextWrite()) {
      const entityKey = getEntityKey(write);
      runningWrites.set(entityKey, write);
      sendWrite(write).finally(() => {
        runningWrites.delete(entityKey);
        replayQueue();
      });
    }
    if (hasSettledWrite && [...runningWrites.values()].every(isUpload)) {
      hasSettledWrite = false;
      callbacks.onSettled();
    }
  }

  function handleStateChange(): void {
    const state = store.getState();
    const hasChanged = (select: (value: RootState) => unknown) =>
      select(state) !== select(previousState);
    const hasNewConnection =
      hasChanged(selectIsOnline) || hasChanged(({ session }) => session.token);
    const hasNewWrites = hasChanged(selectUserWrites);
    previousState = state;
    if (hasNewConnection) {
      cancelRetryTimers();
    }
    if (hasNewConnection || hasNewWrites) {
      replayQueue();
    }
  }

  const unsubscribe = store.subscribe(handleStateChange);
  replayQueue();
  return () => {
    isStopped = true;
    unsubscribe();
    cancelRetryTimers();
  };
}
