import { useRef, useState } from 'react';

import { createApiError } from '../api/errors';
import { describeError } from '../i18n/describeError';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { revalidateQueries } from '../store/revalidation';
import { showToast } from '../utils/toasts';

export function showErrorToast(error: unknown): void {
  showToast(describeError(error));
}

/**
 * Runs an action that cannot be queued. It ignores a second tap, reports a missing connection or
 * a failure through `onError`, and then refetches what is on screen.
 */
export function useOnlineAction(
  onError: (error: unknown) => void = showErrorToast,
) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    if (!isOnline) {
      return onError(createApiError('offline'));
    }
    isRunningRef.current = true;
    setIsRunning(true);
    await action().catch(onError);
    isRunningRef.current = false;
    setIsRunning(false);
    dispatch(revalidateQueries());
  }

  return [runAction, isRunning] as const;
}
