import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omitBy } from 'lodash-es';

import { accessRefused, signedOut } from './sessionSlice';

/** Unsubmitted form values, by `userId/orgId/name`. */
type DraftsState = Record<string, unknown>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as DraftsState,
  reducers: {
    draftSaved(
      state,
      { payload }: PayloadAction<{ key: string; value: unknown }>,
    ) {
      state[payload.key] = payload.value;
    },
    draftDiscarded(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (state, { payload }) =>
        omitBy(state, (_value, key) => key.startsWith(`${payload.userId}/`)),
      )
      .addCase(accessRefused, (state, { payload }) =>
        payload.error.code === 'membership_inactive'
          ? omitBy(state, (_value, key) =>
              key.startsWith(`${payload.userId}/${payload.orgId}/`),
            )
          : state,
      ),
});

export const { draftSaved, draftDiscarded } = draftsSlice.actions;
