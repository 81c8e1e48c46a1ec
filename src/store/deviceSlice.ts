import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({ isOnline: true, now: Date.now() }),
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    clockTicked(state, { payload }: PayloadAction<number>) {
      state.now = payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    /** Accurate to a minute. */
    selectNow: state => state.now,
  },
});

export const { connectivityChanged, clockTicked } = deviceSlice.actions;
export const { selectIsOnline, selectNow } = deviceSlice.selectors;
