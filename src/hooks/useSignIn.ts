import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import {
  createApiError,
  isApiError,
  isNotFound,
  isTransient,
} from '../api/errors';
import {
  useGetSignInPolicyQuery,
  useListSignInMethodsQuery,
} from '../api/generated';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { SessionState } from '../store/sessionSlice';
import type { AppThunk } from '../store/store';
import type { SignInMethod } from '../usecases/session';
import { useOnlineAction } from './useOnlineAction';

interface Attempt {
  method: SignInMethod;
  signIn: AppThunk<Promise<void>>;
}

/** Why a user who has a session is on the sign-in screen. */
function getSessionError({ user, memberships, requiredMethods }: SessionState) {
  if (requiredMethods) {
    return {
      ...createApiError('sign_in_method_not_allowed', 403),
      allowedMethods: requiredMethods,
    };
  }
  return user && memberships.length === 0
    ? createApiError('membership_inactive', 403)
    : undefined;
}

/** The methods that both the server and the known organization allow, and the latest attempt. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const session = useAppSelector(state => state.session);
  const methodsQuery = useListSignInMethodsQuery();
  const policyQuery = useGetSignInPolicyQuery(
    session.orgId ? { orgId: session.orgId } : skipToken,
  );
  const [attempt, setAttempt] = useState<Attempt>();
  const [attemptError, setAttemptError] = useState<unknown>();
  const [runAction, isRunning] = useOnlineAction(setAttemptError);

  const policy = isNotFound(policyQuery.error)
    ? undefined
    : policyQuery.currentData;
  const configuredMethods = methodsQuery.data?.methods ?? ['password'];
  const error = attemptError ?? getSessionError(session) ?? methodsQuery.error;

  function startAttempt(nextAttempt: Attempt) {
    setAttempt(nextAttempt);
    setAttemptError(undefined);
    runAction(() => dispatch(nextAttempt.signIn));
  }

  const retry =
    attempt && attemptError
      ? () => startAttempt(attempt)
      : methodsQuery.refetch;
  return {
    orgName: policy?.orgName,
    methods: configuredMethods.filter(
      method => policy?.allowedSignIn.includes(method) ?? true,
    ),
    runningMethod: isRunning ? attempt?.method : undefined,
    error,
    retry:
      isApiError(error) && isTransient(error) && error.status !== 429
        ? retry
        : undefined,
    startAttempt,
  };
}
