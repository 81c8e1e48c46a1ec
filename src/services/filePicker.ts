import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { LocalFile } from '../utils/files';

export interface FilePicker {
  /** Returns a temporary copy of the chosen file, or null when the user cancels. */
  pickFile(): Promise<LocalFile | null>;
}

const DEFAULT_FILE_NAME = 'file';

async function pickAndCopyFile(): Promise<LocalFile> {
  const { images, pdf, doc, docx, xls, xlsx, ppt, pptx } = types;
  const [{ uri, name, type }] = await pick({
    type: [images, pdf, doc, docx, xls, xlsx, ppt, pptx],
  });
  const fileName = name ?? DEFAULT_FILE_NAME;
  // Access to the picked URI is temporary, and on Android it is not a file path.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return { uri: copy.localUri, fileName, mime: type ?? '' };
}

export const nativeFilePicker: FilePicker = {
  pickFile: () =>
    pickAndCopyFile().catch(error => {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }),
};
