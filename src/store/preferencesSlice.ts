import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface PreferencesState {
  appearance: (typeof APPEARANCES)[number];
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system' } as PreferencesState,
  reducers: {
    appearanceChanged(
      state,
      { payload }: PayloadAction<PreferencesState['appearance']>,
    ) {
      state.appearance = payload;
    },
  },
});

export const { appearanceChanged } = preferencesSlice.actions;
