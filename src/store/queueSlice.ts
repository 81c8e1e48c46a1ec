import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../api/errors';
import type { QueuedWrite } from '../sync/writeTypes';
import { accessRefused, signedOut } from './sessionSlice';

export interface QueueState {
  /** Pending and rejected writes of every user and organization on this device, oldest first. */
  writes: QueuedWrite[];
  confirmedCount: number;
}

function removeWrites(
  state: QueueState,
  predicate: (write: QueuedWrite) => boolean,
): void {
  // The original array avoids creating a draft for every record.
  state.writes = original(state)!.writes.filter(write => !predicate(write));
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: { writes: [], confirmedCount: 0 } as QueueState,
  reducers: {
    writeQueued(state, { payload }: PayloadAction<QueuedWrite>) {
      state.writes.push(payload);
    },
    writeConfirmed(state, { payload: writeId }: PayloadAction<string>) {
      removeWrites(state, write => write.id === writeId);
      state.confirmedCount += 1;
    },
    writeRejected(
      state,
      { payload }: PayloadAction<{ writeId: string; error: ApiError }>,
    ) {
      const write = state.writes.find(({ id }) => id === payload.writeId);
      if (write) {
        write.rejection = { ...payload.error, current: null };
      }
    },
    writeDismissed(state, { payload: writeId }: PayloadAction<string>) {
      removeWrites(state, write => write.id === writeId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (state, { payload }) =>
        removeWrites(state, write => write.userId === payload.userId),
      )
      .addCase(accessRefused, (state, { payload }) => {
        if (payload.error.code === 'membership_inactive') {
          removeWrites(
            state,
            write =>
              write.userId === payload.userId && write.orgId === payload.orgId,
          );
        }
      }),
});

export const { writeQueued, writeConfirmed, writeRejected, writeDismissed } =
  queueSlice.actions;
