import { difference } from 'lodash-es';

import type { Services } from '../services/services';
import type { AppStore } from '../store/store';
import type { QueuedWrite } from './writeTypes';

function getFileKeys(writes: QueuedWrite[]): string[] {
  return writes.flatMap(write =>
    write.kind === 'uploadAttachment' ? [write.payload.fileKey] : [],
  );
}

/** Deletes each kept file once no write refers to it. Returns the function that stops it. */
export function startUploadCleanup(
  store: AppStore,
  { uploadStore, crashReporter }: Services,
): () => void {
  let writes = store.getState().queue.writes;

  function deleteUnqueuedFiles(fileKeys: string[]): void {
    for (const fileKey of difference(fileKeys, getFileKeys(writes))) {
      uploadStore.deleteFile(fileKey).catch(crashReporter.reportError);
    }
  }

  uploadStore
    .listFileKeys()
    .then(deleteUnqueuedFiles, crashReporter.reportError);
  return store.subscribe(() => {
    const previousWrites = writes;
    writes = store.getState().queue.writes;
    if (writes !== previousWrites) {
      deleteUnqueuedFiles(getFileKeys(previousWrites));
    }
  });
}
