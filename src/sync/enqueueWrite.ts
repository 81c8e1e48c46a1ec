import { v4 as createUuid } from 'uuid';

import { writeQueued } from '../store/queueSlice';
import type { AppThunk } from '../store/store';
import type { QueuedWrite, WriteKind, WritePayloads } from './writeTypes';

/** The one path of a queueable action, online or offline. Screens show it in the same frame. */
export function enqueueWrite<Kind extends WriteKind>(
  kind: Kind,
  payload: WritePayloads[Kind],
): AppThunk {
  return (dispatch, getState) => {
    const { session, queue } = getState();
    const write = {
      id: createUuid(),
      sequence: (queue.writes.at(-1)?.sequence ?? 0) + 1,
      userId: session.user?.id,
      orgId: session.orgId,
      kind,
      payload,
    };
    dispatch(writeQueued(write as QueuedWrite));
  };
}
