export interface LocalFile {
  uri: string;
  fileName: string;
  /** As the device reports it. The server decides by content. */
  mime: string;
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Returns for example ".pdf", or an empty string. */
export function getExtension(fileName: string): string {
  return fileName.match(/\.\w{1,5}$/)?.[0] ?? '';
}
