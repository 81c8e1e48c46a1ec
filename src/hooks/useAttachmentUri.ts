import { useEffect, useState } from 'react';

import type { AttachmentRead } from '../api/generated';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  type AttachmentVariant,
  downloadAttachment,
} from '../usecases/attachments';

/** Downloads a ready attachment, and tries again on reconnection. Key the caller by attachment. */
export function useAttachmentUri(
  { id, fileName }: AttachmentRead,
  variant: AttachmentVariant,
) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [uri, setUri] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!uri) {
      setHasFailed(false);
      dispatch(downloadAttachment({ id, fileName }, variant)).then(setUri, () =>
        setHasFailed(true),
      );
    }
  }, [dispatch, id, fileName, variant, uri, isOnline, attemptCount]);

  return {
    uri,
    hasFailed,
    retryDownload: () => setAttemptCount(attemptCount + 1),
  };
}
