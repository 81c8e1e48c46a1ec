import type { Middleware } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { describeError } from '../i18n/describeError';
import type { Services } from '../services/services';
import { showToast } from '../utils/toasts';
import {
  accessRefused,
  selectMembership,
  type SessionState,
} from './sessionSlice';

/** Erases cached reads when the user or organization changes, and the token with the session. */
export function createSessionListener(
  services: Services,
): Middleware<object, { session: SessionState }> {
  return store => next => action => {
    const previousState = store.getState();
    const result = next(action);
    const state = store.getState();
    if (selectMembership(previousState)?.id !== selectMembership(state)?.id) {
      store.dispatch(baseApi.util.resetApiState());
    }
    if (
      accessRefused.match(action) &&
      action.payload.error.code === 'membership_inactive'
    ) {
      showToast(describeError(action.payload.error));
    }
    if (previousState.session.token && !state.session.token) {
      services.tokenStore
        .deleteToken()
        .catch(services.crashReporter.reportError);
    }
    return result;
  };
}
