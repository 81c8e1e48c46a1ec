/** The fraction sent of each running upload. It changes too often for the persisted store. */
const fractionsById = new Map<string, number>();
const listeners = new Set<() => void>();

/** `undefined` means that the upload is no longer running. */
export function setUploadProgress(
  attachmentId: string,
  fraction: number | undefined,
): void {
  if (fraction === undefined) {
    fractionsById.delete(attachmentId);
  } else {
    fractionsById.set(attachmentId, fraction);
  }
  listeners.forEach(listener => listener());
}

export function getUploadProgress(attachmentId: string): number | undefined {
  return fractionsById.get(attachmentId);
}

export function subscribeToUploadProgress(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
