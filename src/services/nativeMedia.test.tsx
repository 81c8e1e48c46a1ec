import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { act, screen, waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import { buildAttachment } from '../../test/support/cascadeFixtures';
import { createDevice } from '../../test/support/device';
import { buildTask } from '../../test/support/fixtures';
import {
  pressLabel,
  pressText,
  renderSignedInApp,
} from '../../test/support/renderApp';
import { nativeCamera } from './camera';
import { createDownloadCache } from './downloadCache';
import { nativeFilePicker } from './filePicker';
import { nativeUploadStore } from './uploadStore';

const mockFetch = jest.fn();
const mockCapturePhoto = jest.fn();
const mockPaths = new Set<string>();

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(),
  },
  useCameraDevice: () => ({ hasFlash: true }),
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhoto }),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  wrap: (path: string) => `wrapped:${path}`,
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async (path: string) => mockPaths.has(path),
    mkdir: async (path: string) => mockPaths.add(path),
    mv: jest.fn(async (_source: string, path: string) => mockPaths.add(path)),
    unlink: async (path: string) =>
      mockPaths.delete(path) ||
      Promise.reject(new Error(`Failed to delete '${path}'`)),
    stat: async () => ({ size: 1_000 }),
    ls: async () => [],
  },
}));

const task = buildTask();
const DOWNLOAD = {
  cacheKey: 'a',
  fileName: 'Års plan.pdf',
  url: 'http://api.test/file',
  headers: {},
};

function stubFetchResponse(status: number, body: object = {}) {
  const response = Promise.resolve({
    info: () => ({ status }),
    text: () => JSON.stringify(body),
  });
  mockFetch.mockReturnValue(
    Object.assign(response, {
      progress: () => response,
      uploadProgress: () => response,
    }),
  );
}

async function pressTakePhoto(isGranted: boolean) {
  jest
    .mocked(VisionCamera.requestCameraPermission)
    .mockResolvedValue(isGranted);
  stubFetchResponse(201, buildAttachment());
  const device = createDevice(
    { tasks: [task] },
    {
      camera: nativeCamera,
      filePicker: nativeFilePicker,
      uploadStore: nativeUploadStore,
    },
  );
  device.api.setResponse('GET /tasks/{task_id}', task);
  await renderSignedInApp(device);
  await pressText(task.title);
  await pressText('Take photo');
}

async function takePhoto(filePath: string) {
  mockCapturePhoto.mockResolvedValue({ filePath });
  await screen.findByLabelText('Take the picture');
  act(() => screen.UNSAFE_getByType(Camera as never).props.onStarted());
  await pressLabel('Take the picture');
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPaths.clear();
});

test('check 11: with the camera denied, the fallback shows and a picked file uploads', async () => {
  jest
    .mocked(pick)
    .mockResolvedValue([
      { uri: 'content://1', name: 'Års plan.pdf', type: null },
    ] as never);
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      status: 'success',
      sourceUri: 'content://1',
      localUri: 'file:///cache/%C3%85rs%20plan.pdf',
    },
  ]);

  await pressTakePhoto(false);
  await screen.findByText('Camera access is off; choose a file instead.');
  expect(Camera).not.toHaveBeenCalled();

  await pressText('Attach file');
  await waitFor(() => expect(mockFetch).toHaveBeenCalled());
  const [sourcePath, keptPath] = jest.mocked(BlobUtil.fs.mv).mock.lastCall!;
  expect(sourcePath).toBe('/cache/Års plan.pdf');
  expect(mockFetch).toHaveBeenCalledWith(
    'POST',
    expect.stringContaining('http://api.test/tasks/task-1/attachments?id='),
    expect.objectContaining({
      Authorization: 'Bearer token-ingrid',
      'X-Org-Id': 'org-nordlys',
    }),
    [
      expect.objectContaining({
        name: 'file',
        filename: 'Års plan.pdf',
        data: `wrapped:${keptPath}`,
      }),
    ],
  );
});

test('after a retake only the second photo is attached', async () => {
  await pressTakePhoto(true);
  await takePhoto('/tmp/first.jpg');
  await pressText('Retake');
  await takePhoto('/tmp/second.jpg');

  await pressText('Use photo');

  await waitFor(() => expect(mockFetch).toHaveBeenCalledTimes(1));
  expect(jest.mocked(BlobUtil.fs.mv).mock.calls.map(([path]) => path)).toEqual([
    '/tmp/second.jpg',
  ]);
});

test('cancelling the picker is not an error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFilePicker.pickFile()).toBeNull();
});

test('a downloaded file opens again without a request', async () => {
  const cache = createDownloadCache();
  stubFetchResponse(200);
  await cache.getFileUri(DOWNLOAD);

  expect(await cache.getFileUri(DOWNLOAD)).toBe(
    'file:///cache/attachments/a/%C3%85rs%20plan.pdf',
  );
  expect(mockFetch).toHaveBeenCalledTimes(1);
});

describe('a download without a response', () => {
  async function startEndlessDownload() {
    jest.useFakeTimers();
    const cancel = jest.fn();
    const download = new Promise((_resolve, reject) =>
      cancel.mockImplementation(reject),
    );
    const progress = jest.fn().mockReturnValue(download);
    mockFetch.mockReturnValue(Object.assign(download, { cancel, progress }));
    const result = createDownloadCache()
      .getFileUri(DOWNLOAD)
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(59_000);
    return { result, cancel, reportProgress: progress.mock.calls[0][0] };
  }

  afterEach(() => jest.useRealTimers());

  test('fails after a minute without progress', async () => {
    const { result } = await startEndlessDownload();

    await jest.advanceTimersByTimeAsync(1_000);

    expect(await result).toMatchObject({ code: 'download_failed' });
  });

  test('continues while it makes progress', async () => {
    const { cancel, reportProgress } = await startEndlessDownload();

    reportProgress();
    await jest.advanceTimersByTimeAsync(59_000);

    expect(cancel).not.toHaveBeenCalled();
  });
});

test('an error response is not cached as the file', async () => {
  stubFetchResponse(404);

  await expect(
    createDownloadCache().getFileUri(DOWNLOAD),
  ).rejects.toMatchObject({ code: 'not_found' });
  expect(BlobUtil.fs.mv).not.toHaveBeenCalled();
});
