/** Stand-ins for the phone's files. Cache Storage takes the role of the file system. */
import { createApiError } from '../../src/api/errors';
import type { DocumentViewer } from '../../src/services/documentViewer';
import type { DownloadCache } from '../../src/services/downloadCache';
import type { FilePicker } from '../../src/services/filePicker';
import type { UploadStore } from '../../src/services/uploadStore';

const UPLOADS = 'uploads';
const DOWNLOADS = 'downloads';

async function readBlob(
  cacheName: string,
  key: string,
): Promise<Blob | undefined> {
  return (await caches.match(`/${key}`, { cacheName }))?.blob();
}

async function writeBlob(
  cacheName: string,
  key: string,
  blob: Blob,
): Promise<void> {
  await (await caches.open(cacheName)).put(`/${key}`, new Response(blob));
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files![0]!;
        resolve({
          uri: URL.createObjectURL(file),
          fileName: file.name,
          mime: file.type,
        });
      };
      input.click();
    }),
};

export const browserUploadStore: UploadStore = {
  async keepFile(uri, fileKey) {
    const blob = await (await fetch(uri)).blob();
    await writeBlob(UPLOADS, fileKey, blob);
    return blob.size;
  },
  async findFileUri(fileKey) {
    const blob = await readBlob(UPLOADS, fileKey);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async listFileKeys() {
    const requests = await (await caches.open(UPLOADS)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deleteFile(fileKey) {
    await (await caches.open(UPLOADS)).delete(`/${fileKey}`);
  },
  async uploadFile({ fileKey, fileName, url, headers, onProgress }) {
    const form = new FormData();
    form.append(
      'file',
      new File([(await readBlob(UPLOADS, fileKey))!], fileName),
    );
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) =>
        request.setRequestHeader(name, value),
      );
      request.upload.onprogress = ({ loaded, total }) =>
        onProgress(loaded / total);
      request.onload = () =>
        resolve({ status: request.status, text: request.responseText });
      request.onerror = reject;
      request.send(form);
    });
  },
};

export const browserDownloadCache: DownloadCache = {
  async getFileUri({ cacheKey, url, headers }) {
    let blob = await readBlob(DOWNLOADS, cacheKey);
    if (!blob) {
      const response = await fetch(url, { headers }).catch(() => null);
      if (!response?.ok) {
        throw createApiError('download_failed', response?.status);
      }
      blob = await response.blob();
      await writeBlob(DOWNLOADS, cacheKey, blob);
    }
    return URL.createObjectURL(blob);
  },
  async deleteFiles() {
    await caches.delete(DOWNLOADS);
  },
};

export const browserDocumentViewer: DocumentViewer = {
  async openDocument({ uri, fileName }) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: fileName,
    }).click();
  },
};
