import i18next from 'i18next';
import { Platform } from 'react-native';

import { sendRequest } from '../api/client';
import { createApiError } from '../api/errors';
import type {
  AuthorizationRead,
  MembershipRead,
  PasswordChange,
  PasswordSignIn,
  ProviderSignIn,
  SessionRead,
} from '../api/generated';
import {
  invitationOpened,
  membershipsLoaded,
  organizationSelected,
  signedIn,
  signedOut,
} from '../store/sessionSlice';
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
      throw createApiError('no_membership', 403);
    }
    await services.tokenStore.writeToken(session.token);
    dispatch(signedIn({ ...session, orgId: membership.orgId }));
    const locale = i18next.resolvedLanguage;
    if (session.user.locale !== locale) {
      // It sets only the language of emails, so a failure does not concern the user.
      dispatch(
        sendRequest({ method: 'PATCH', url: '/me', body: { locale } }),
      ).catch(() => undefined);
    }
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

export function signInWithProvider(
  provider: Exclude<SignInMethod, 'password'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const url = `/auth/oauth/${provider}`;
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const authorization = await dispatch(
      sendRequest<AuthorizationRead>({
        method: 'POST',
        url: `${url}/start`,
        body: { platform },
      }),
    );
    const idToken = await services.identityProvider
      .requestIdToken(authorization)
      .catch(() => {
        throw createApiError('invalid_id_token', 401);
      });
    const { orgId, invitationToken } = getState().session;
    const body: ProviderSignIn = { idToken, orgId, invitationToken };
    const session = await dispatch(
      sendRequest<SessionRead>({ method: 'POST', url, body }),
    );
    await dispatch(startSession(session, provider));
  };
}

/** Not an RTK Query mutation, which would keep the passwords in the store. */
export function changePassword(body: PasswordChange): AppThunk<Promise<void>> {
  return sendRequest({ method: 'PUT', url: '/me/password', body });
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

/** A signed-in user switches to the organization only if they are its member. */
export function openSignInLink(
  orgId: string,
  invitationToken: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(invitationOpened(invitationToken));
    if (getState().session.memberships.length > 0) {
      await dispatch(refreshMemberships());
      if (
        !getState().session.memberships.some(
          membership => membership.orgId === orgId,
        )
      ) {
        throw createApiError('invitation_for_another_user', 403);
      }
    }
    dispatch(organizationSelected(orgId));
  };
}
