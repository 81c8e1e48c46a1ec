import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from '../api/generated';
import type { Services } from '../services/services';
import { deviceSlice } from './deviceSlice';
import { draftsSlice } from './draftsSlice';
import { preferencesSlice } from './preferencesSlice';
import { queueSlice } from './queueSlice';
import { recentTasksSlice } from './recentTasksSlice';
import { sessionSlice } from './sessionSlice';
import { createSessionListener } from './sessionListener';

const reducer = combineSlices(
  api,
  deviceSlice,
  draftsSlice,
  preferencesSlice,
  queueSlice,
  recentTasksSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

export function createStore(
  services: Services,
  preloadedState: Partial<RootState>,
) {
  return configureStore({
    reducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createSessionListener(services)),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
