import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { ApiError } from '../api/errors';
import type { MembershipRead, SessionRead, UserRead } from '../api/generated';

export interface SessionState {
  token: string | null;
  user: UserRead | null;
  memberships: MembershipRead[];
  /** The current organization. It outlives the session, as the last used one. */
  orgId: string | null;
  /** Set while the current organization's policy refuses this session's sign-in method. */
  requiredMethods: MembershipRead['allowedSignIn'] | null;
  /** From an invitation link. It proves whose account a new Google or Microsoft identity is. */
  invitationToken: string | null;
}

export const initialSessionState: SessionState = {
  token: null,
  user: null,
  memberships: [],
  orgId: null,
  requiredMethods: null,
  invitationToken: null,
};

export const accessRefused = createAction<{
  error: ApiError;
  userId: string;
  orgId: string | null;
}>('session/accessRefused');

/** A voluntary sign-out, which discards the user's queue and drafts. A 401 keeps them. */
export const signedOut = createAction<{ userId: string }>('session/signedOut');

function endSession(state: SessionState): SessionState {
  return { ...initialSessionState, orgId: state.orgId };
}

function setMemberships(
  state: SessionState,
  memberships: MembershipRead[],
): void {
  state.memberships = memberships;
  if (!memberships.some(({ orgId }) => orgId === state.orgId)) {
    state.orgId = memberships[0]?.orgId ?? null;
    state.requiredMethods = null;
  }
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: initialSessionState,
  reducers: {
    signedIn(
      state,
      { payload }: PayloadAction<SessionRead & { orgId: string | null }>,
    ) {
      Object.assign(state, payload, {
        requiredMethods: null,
        invitationToken: null,
      });
    },
    membershipsLoaded(state, { payload }: PayloadAction<MembershipRead[]>) {
      setMemberships(state, payload);
    },
    invitationOpened(state, { payload }: PayloadAction<string | null>) {
      state.invitationToken = payload;
    },
    organizationSelected(state, { payload }: PayloadAction<string | null>) {
      state.orgId = payload;
      state.requiredMethods = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, endSession)
      .addCase(accessRefused, (state, { payload }) => {
        const { error, orgId } = payload;
        if (error.code === 'invalid_session') {
          return endSession(state);
        }
        if (error.code === 'membership_inactive') {
          setMemberships(
            state,
            state.memberships.filter(item => item.orgId !== orgId),
          );
        } else if (orgId === state.orgId) {
          state.requiredMethods = error.allowedMethods;
        }
      }),
  selectors: {
    selectMembership: state =>
      state.memberships.find(({ orgId }) => orgId === state.orgId),
  },
});

export const {
  signedIn,
  membershipsLoaded,
  invitationOpened,
  organizationSelected,
} = sessionSlice.actions;
export const { selectMembership } = sessionSlice.selectors;
