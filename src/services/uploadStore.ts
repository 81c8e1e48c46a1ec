import BlobUtil from 'react-native-blob-util';

import { toFilePath, toFileUri } from '../utils/files';
import {
  deleteIfPresent,
  ensureDirectory,
  IDLE_TIMEOUT_MS,
} from './fileSystem';

export interface UploadRequest {
  fileKey: string;
  fileName: string;
  url: string;
  headers: Record<string, string>;
  onProgress(fraction: number): void;
}

/** Holds the files of queued uploads across restarts, and sends them. */
export interface UploadStore {
  /** Moves a temporary file into the store. Returns its size in bytes. */
  keepFile(uri: string, fileKey: string): Promise<number>;
  /** Returns null when the file is missing. */
  findFileUri(fileKey: string): Promise<string | null>;
  listFileKeys(): Promise<string[]>;
  deleteFile(fileKey: string): Promise<void>;
  /** Rejects only when no response arrives. */
  uploadFile(request: UploadRequest): Promise<{ status: number; text: string }>;
}

const { fs } = BlobUtil;

// The path is computed on every use, because an iOS update moves the app's directories.
function getDirectory(): string {
  return `${fs.dirs.DocumentDir}/uploads`;
}

function getPath(fileKey: string): string {
  return `${getDirectory()}/${fileKey}`;
}

export const nativeUploadStore: UploadStore = {
  async keepFile(uri, fileKey) {
    await ensureDirectory(getDirectory());
    await fs.mv(toFilePath(uri), getPath(fileKey));
    return Number((await fs.stat(getPath(fileKey))).size);
  },
  findFileUri: async fileKey =>
    (await fs.exists(getPath(fileKey))) ? toFileUri(getPath(fileKey)) : null,
  listFileKeys: async () =>
    (await fs.exists(getDirectory())) ? fs.ls(getDirectory()) : [],
  deleteFile: fileKey => deleteIfPresent(getPath(fileKey)),
  async uploadFile({ fileKey, fileName, url, headers, onProgress }) {
    const filePart = {
      name: 'file',
      // The library copies the name into the part's header without escaping it.
      filename: fileName.replace(/["\\\r\n]/g, '_'),
      type: 'application/octet-stream',
      data: BlobUtil.wrap(getPath(fileKey)),
    };
    const response = await BlobUtil.config({ timeout: IDLE_TIMEOUT_MS })
      .fetch(
        'POST',
        url,
        { ...headers, 'Content-Type': 'multipart/form-data' },
        [filePart],
      )
      .uploadProgress((sentBytes, totalBytes) =>
        onProgress(sentBytes / totalBytes),
      );
    return { status: response.info().status, text: await response.text() };
  },
};
