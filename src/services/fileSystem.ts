/** react-native-blob-util's `mkdir` rejects an existing path, and on Android `unlink` a missing one. */
import BlobUtil from 'react-native-blob-util';

/** Applies to inactivity, so a slow transfer that makes progress continues. */
export const IDLE_TIMEOUT_MS = 60_000;

const { fs } = BlobUtil;

export async function ensureDirectory(path: string): Promise<void> {
  if (!(await fs.exists(path))) {
    await fs.mkdir(path);
  }
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}
