/** Sends queued writes one at a time, in order per entity, for as long as it takes. */
import { isAccessRefusal } from '../api/client';
import {
  type ApiError,
  createApiError,
  isTransient,
  toApiError,
} from '../api/errors';
import { selectIsOnline } from '../store/deviceSlice';
import { writeConfirmed, writeRejected } from '../store/queueSlice';
import { selectUserWrites } from '../store/selectors';
import type { AppStore, AppThunk, RootState } from '../store/store';
import { getEntityKey, getWriteDefinition } from './writeDefinitions';
import type { QueuedWrite } from './writeTypes';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface ReplayCallbacks {
  onRejected(write: QueuedWrite, error: ApiError): void;
  /** Called when a replay that settled at least one write has nothing left to send now. */
  onSettled(): void;
}

function getRetryDelay(attemptCount: number): number {
  const delay = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delay * (0.75 + Math.random() / 2);
}

function storeInCurrentScope(write: QueuedWrite, response: unknown): AppThunk {
  return (dispatch, getState) => {
    const { user, orgId } = getState().session;
    if (write.userId === user?.id && write.orgId === orgId) {
      dispatch(
        getWriteDefinition(write).storeResponse(response, write.payload),
      );
    }
  };
}

function rejectWrite(write: QueuedWrite, error: ApiError): AppThunk {
  return (dispatch, getState) => {
    if (error.current) {
      dispatch(storeInCurrentScope(write, error.current));
    }
    dispatch(writeRejected({ writeId: write.id, error }));
    const dependentWrites = selectUserWrites(getState()).filter(
      later =>
        !later.rejection &&
        getEntityKey(later) === getEntityKey(write) &&
        getWriteDefinition(write).isRequiredBy(later, write.payload),
    );
    for (const { id } of dependentWrites) {
      dispatch(
        writeRejected({
          writeId: id,
          error: createApiError('earlier_change_rejected'),
        }),
      );
    }
  };
}

/** Returns the function that stops the replay. */
export function startReplay(
  store: AppStore,
  callbacks: ReplayCallbacks,
): () => void {
  const attemptCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let previousState = store.getState();
  let isReplaying = false;
  let isStopped = false;

  function findNextWrite(): QueuedWrite | undefined {
    const state = store.getState();
    if (isStopped || !selectIsOnline(state)) {
      return undefined;
    }
    return selectUserWrites(state).find(
      write => !write.rejection && !retryTimers.has(getEntityKey(write)),
    );
  }

  function scheduleRetry(write: QueuedWrite): void {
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

  /** Returns whether the write left the queue. */
  async function sendWrite(write: QueuedWrite): Promise<boolean> {
    const scope = { orgId: write.orgId, idempotencyKey: write.id };
    try {
      const response = await store.dispatch(
        getWriteDefinition(write).send(write.payload, scope),
      );
      store.dispatch(storeInCurrentScope(write, response));
      store.dispatch(writeConfirmed(write.id));
    } catch (cause) {
      const error = toApiError(cause);
      if (isTransient(error) || isAccessRefusal(error)) {
        if (!isStopped) {
          scheduleRetry(write);
        }
        return false;
      }
      store.dispatch(rejectWrite(write, error));
      callbacks.onRejected(write, error);
    }
    return true;
  }

  async function replayQueue(): Promise<void> {
    if (isReplaying) {
      return;
    }
    isReplaying = true;
    let hasSettled = false;
    for (let write = findNextWrite(); write; write = findNextWrite()) {
      hasSettled = (await sendWrite(write)) || hasSettled;
    }
    isReplaying = false;
    if (hasSettled) {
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
