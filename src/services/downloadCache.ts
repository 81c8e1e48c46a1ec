import { debounce } from 'lodash-es';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import { createApiError } from '../api/errors';
import { toFileUri } from '../utils/files';
import {
  deleteIfPresent,
  ensureDirectory,
  IDLE_TIMEOUT_MS,
} from './fileSystem';

export interface DownloadRequest {
  cacheKey: string;
  fileName: string;
  url: string;
  headers: Record<string, string>;
}

export interface DownloadCache {
  /** Returns a local URI, without a request when the file is cached. */
  getFileUri(request: DownloadRequest): Promise<string>;
  deleteFiles(): Promise<void>;
}

const { fs } = BlobUtil;

function getDirectory(): string {
  return `${fs.dirs.CacheDir}/attachments`;
}

/** The library also writes error bodies and partial downloads, so only a success reaches `path`. */
async function downloadFile(
  { url, headers }: DownloadRequest,
  path: string,
): Promise<void> {
  const partialPath = `${path}.${createUuid()}`;
  const download = BlobUtil.config({ path: partialPath }).fetch(
    'GET',
    url,
    headers,
  );
  // On Android, the library's own timeout does not cover a download to a file.
  const restartIdleTimer = debounce(() => download.cancel(), IDLE_TIMEOUT_MS);
  restartIdleTimer();
  const response = await download.progress(restartIdleTimer).catch(() => null);
  restartIdleTimer.cancel();
  const status = response?.info().status;
  if (status !== 200) {
    await deleteIfPresent(partialPath);
    throw createApiError(
      status === 404 ? 'not_found' : 'download_failed',
      status,
    );
  }
  await fs.mv(partialPath, path);
}

export function createDownloadCache(): DownloadCache {
  const runningLookups = new Map<string, Promise<string>>();

  async function findOrDownloadFile(request: DownloadRequest): Promise<string> {
    const directory = `${getDirectory()}/${request.cacheKey}`;
    const path = `${directory}/${request.fileName}`;
    await ensureDirectory(directory);
    if (!(await fs.exists(path))) {
      await downloadFile(request, path);
    }
    return toFileUri(path);
  }

  return {
    getFileUri(request) {
      const lookup =
        runningLookups.get(request.cacheKey) ??
        findOrDownloadFile(request).finally(() =>
          runningLookups.delete(request.cacheKey),
        );
      runningLookups.set(request.cacheKey, lookup);
      return lookup;
    },
    deleteFiles: () => deleteIfPresent(getDirectory()),
  };
}
