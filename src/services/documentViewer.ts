import { viewDocument } from '@react-native-documents/viewer';

import type { LocalFile } from '../utils/files';

export interface DocumentViewer {
  /** Rejects when no installed app opens the file's type. */
  openDocument(file: LocalFile): Promise<unknown>;
}

export const nativeDocumentViewer: DocumentViewer = {
  openDocument: ({ uri, fileName, mime }) =>
    viewDocument({ uri, mimeType: mime, headerTitle: fileName }),
};
