import { useCallback } from 'react';

import { draftDiscarded, draftSaved } from '../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Form values that stay on the device until they are discarded or the user signs out. */
export function useDraft<Value>(name: string) {
  const dispatch = useAppDispatch();
  const key = useAppSelector(
    ({ session }) => `${session.user?.id}/${session.orgId}/${name}`,
  );
  return {
    draft: useAppSelector(state => state.drafts[key] as Value | undefined),
    saveDraft: useCallback(
      (value: Value) => dispatch(draftSaved({ key, value })),
      [dispatch, key],
    ),
    discardDraft: useCallback(
      () => dispatch(draftDiscarded(key)),
      [dispatch, key],
    ),
  };
}
