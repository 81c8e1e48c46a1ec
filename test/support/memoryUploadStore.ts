import type {
  UploadRequest,
  UploadStore,
} from '../../src/services/uploadStore';

/** An UploadStore that holds file sizes. A test sets the answers of `uploadFile`. */
export function createMemoryUploadStore() {
  const sizesByKey = new Map<string, number>();
  return {
    keepFile: jest.fn(async (_uri: string, fileKey: string) => {
      sizesByKey.set(fileKey, 1_000);
      return 1_000;
    }),
    findFileUri: async fileKey =>
      sizesByKey.has(fileKey) ? `file:///uploads/${fileKey}` : null,
    listFileKeys: async () => [...sizesByKey.keys()],
    async deleteFile(fileKey) {
      sizesByKey.delete(fileKey);
    },
    uploadFile: jest.fn<ReturnType<UploadStore['uploadFile']>, [UploadRequest]>(
      () => Promise.reject(new Error('The test set no answer for uploadFile')),
    ),
  } satisfies UploadStore;
}
