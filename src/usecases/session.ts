import { sendRequest } from '../api/client';
import { createApiError } from '../api/errors';
import type {
  MembershipRead,
  PasswordSignIn,
  SessionRead,
} from '../api/generated';
import { membershipsLoaded, signedIn, signedOut } from '../store/sessionSlice';
import type { AppThunk } from '../store/store';

export type SignInMethod = MembershipRead['allowedSignIn'][number];

/** Opens the last used organization, or else the first that allows `method`. */
function startSession(
  session: SessionRead,
  method: SignInMethod,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const usable = session.memberships.filter(item =>
      item.allowedSignIn.includes(method),
    );
    const membership =
      usable.find(({ orgId }) => orgId === getState().session.orgId) ??
      usable[0];
    if (!membership) {
      throw createApiError('no_membership');
    }
    await services.tokenStore.writeToken(session.token);
    dispatch(signedIn({ ...session, orgId: membership.orgId }));
  };
}

export function signInWithPassword(
  email: string,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const body: PasswordSignIn = {
      email,
      password,
      orgId: getState().session.orgId,
    };
    const session = await dispatch(
      sendRequest<SessionRead>({ method: 'POST', url: '/auth/login', body }),
    );
    await dispatch(startSession(session, 'password'));
  };
}

/** Works offline: a token that the server was not told about is gone from the device and expires. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    dispatch(sendRequest({ method: 'POST', url: '/auth/logout' })).catch(
      () => undefined,
    );
    dispatch(signedOut({ userId: getState().session.user?.id ?? '' }));
  };
}

export function signOutAllDevices(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The realtime event of the revocation can end the session before this response arrives.
    const userId = getState().session.user?.id ?? '';
    await dispatch(sendRequest({ method: 'POST', url: '/auth/logout-all' }));
    dispatch(signedOut({ userId }));
  };
}

export function refreshMemberships(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    const memberships = await dispatch(
      sendRequest<MembershipRead[]>({ url: '/me/memberships' }),
    );
    if (token === getState().session.token) {
      dispatch(membershipsLoaded(memberships));
    }
  };
}
