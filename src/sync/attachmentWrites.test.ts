import { waitFor } from '@testing-library/react-native';

import { buildAttachment } from '../../test/support/cascadeFixtures';
import { createDevice } from '../../test/support/device';
import { buildTask } from '../../test/support/fixtures';
import { NO_RESPONSE } from '../../test/support/inMemoryApi';
import {
  readStorageText,
  restartStore,
  startSignedInStore,
} from '../../test/support/startStore';
import { writeDismissed } from '../store/queueSlice';
import { selectSnapshot } from '../store/selectors';
import type { AppStore } from '../store/store';
import { selectWorkingTasks } from '../store/taskSelectors';
import { attachFile } from '../usecases/attachments';
import { signOut } from '../usecases/session';
import { completeTask, postponeTask, reopenTask } from '../usecases/tasks';

const COMPLETE = 'POST /tasks/{task_id}/complete';

const task = buildTask();
const photo = {
  uri: 'file:///tmp/proof.jpg',
  fileName: 'proof.jpg',
  mime: 'image/jpeg',
};
const CREATED = { status: 201, text: JSON.stringify(buildAttachment()) };

function buildRefusal(status: number, code: string) {
  return { status, text: JSON.stringify({ code }) };
}

async function queuePhotoOffline() {
  const device = createDevice({ tasks: [task] });
  device.uploadStore.uploadFile.mockResolvedValue(CREATED);
  const store = await startSignedInStore(device);
  device.setOnline(false);
  await store.dispatch(attachFile(task, photo));
  return { device, store, uploadStore: device.uploadStore };
}

function getWrites(store: AppStore) {
  return store.getState().queue.writes;
}

function waitForEmptyQueue(store: AppStore) {
  return waitFor(() => expect(getWrites(store)).toEqual([]));
}

function waitForRejection(store: AppStore, code: string) {
  return waitFor(() => expect(getWrites(store)[0]?.rejection?.code).toBe(code));
}

test('a confirmed upload is stored on its task, and its local copy is deleted', async () => {
  const { device, store, uploadStore } = await queuePhotoOffline();
  device.api.setResponse('GET /me/snapshot', NO_RESPONSE);

  device.setOnline(true);

  await waitForEmptyQueue(store);
  expect(selectSnapshot(store.getState())?.tasks[0]?.attachments).toEqual([
    buildAttachment(),
  ]);
  expect(await uploadStore.listFileKeys()).toEqual([]);
});

test('an upload waits offline and survives a restart', async () => {
  const { device, uploadStore } = await queuePhotoOffline();
  await waitFor(async () =>
    expect(await readStorageText()).toContain('proof.jpg'),
  );
  const store = await restartStore(device);
  expect(uploadStore.uploadFile).not.toHaveBeenCalled();

  device.setOnline(true);

  await waitForEmptyQueue(store);
  expect(uploadStore.uploadFile).toHaveBeenCalledTimes(1);
});

test('a completion waits while its proof photo is retried', async () => {
  const { device, store, uploadStore } = await queuePhotoOffline();
  uploadStore.uploadFile.mockRejectedValueOnce(new Error('connection lost'));
  let uploadCountAtCompletion = 0;
  device.api.setResponse(COMPLETE, () => {
    uploadCountAtCompletion = uploadStore.uploadFile.mock.calls.length;
    return { ...task, status: 'done' };
  });
  store.dispatch(completeTask(task));

  device.setOnline(true);

  await waitForEmptyQueue(store);
  expect(uploadCountAtCompletion).toBe(2);
});

test('a refused proof photo leaves its task open, and lists the completion as not saved', async () => {
  const { device, store, uploadStore } = await queuePhotoOffline();
  uploadStore.uploadFile.mockResolvedValue(
    buildRefusal(415, 'unsupported_file_type'),
  );
  device.api.setResponse(COMPLETE, { ...task, status: 'done' });
  store.dispatch(completeTask(task));

  device.setOnline(true);

  await waitForRejection(store, 'unsupported_file_type');
  expect(getWrites(store)[1]?.rejection?.code).toBe('earlier_change_rejected');
  expect(device.api.getRequests(COMPLETE)).toEqual([]);
  expect(selectWorkingTasks(store.getState())[0]?.status).toBe('open');
});

test('a refused proof photo also rejects the Undo of its completion', async () => {
  const { device, store, uploadStore } = await queuePhotoOffline();
  uploadStore.uploadFile.mockResolvedValue(
    buildRefusal(415, 'unsupported_file_type'),
  );
  store.dispatch(completeTask(task));
  store.dispatch(reopenTask({ ...task, status: 'done' }));

  device.setOnline(true);

  await waitForRejection(store, 'unsupported_file_type');
  expect(getWrites(store)[2]?.rejection?.code).toBe('earlier_change_rejected');
});

test('a refused proof photo keeps a postpone that precedes the rejected Undo', async () => {
  const { device, store, uploadStore } = await queuePhotoOffline();
  uploadStore.uploadFile.mockResolvedValue(
    buildRefusal(415, 'unsupported_file_type'),
  );
  device.api.setResponse('POST /tasks/{task_id}/postpones', NO_RESPONSE);
  store.dispatch(postponeTask(task, '2090-03-15', 'Late'));
  store.dispatch(completeTask(task));
  store.dispatch(reopenTask({ ...task, status: 'done' }));

  device.setOnline(true);

  await waitForRejection(store, 'unsupported_file_type');
  expect(getWrites(store)[1]).toMatchObject({ kind: 'postponeTask' });
  expect(getWrites(store)[1]?.rejection).toBeUndefined();
});

describe('while an upload is running', () => {
  async function startEndlessUpload() {
    const { device, store, uploadStore } = await queuePhotoOffline();
    uploadStore.uploadFile.mockReturnValue(new Promise(() => {}));
    device.setOnline(true);
    await waitFor(() => expect(uploadStore.uploadFile).toHaveBeenCalled());
    return { device, store, uploadStore };
  }

  test('a completion of another task is sent, and one of its own task waits', async () => {
    const { device, store } = await startEndlessUpload();
    const otherTask = buildTask({ id: 'task-2' });
    device.api.setResponse(COMPLETE, { ...otherTask, status: 'done' });

    store.dispatch(completeTask(task));
    store.dispatch(completeTask(otherTask));

    await waitFor(() => expect(getWrites(store)).toHaveLength(2));
    expect(device.api.getRequests(COMPLETE).map(({ url }) => url)).toEqual([
      '/tasks/task-2/complete',
    ]);
  });

  test('uploads to other tasks start, up to three in all', async () => {
    const { store, uploadStore } = await startEndlessUpload();

    for (const id of ['task-2', 'task-3', 'task-4', 'task-5']) {
      await store.dispatch(attachFile(buildTask({ id }), photo));
    }

    expect(uploadStore.uploadFile).toHaveBeenCalledTimes(3);
  });
});

test('a retried upload repeats its idempotency key', async () => {
  const { device, store, uploadStore } = await queuePhotoOffline();
  const writeId = getWrites(store)[0]!.id;
  uploadStore.uploadFile.mockResolvedValueOnce({
    status: 502,
    text: 'Bad Gateway',
  });

  device.setOnline(true);

  await waitForEmptyQueue(store);
  const keys = uploadStore.uploadFile.mock.calls.map(
    ([{ headers }]) => headers['Idempotency-Key'],
  );
  expect(keys).toEqual([writeId, writeId]);
});

test('a missing file is reported', async () => {
  const { device, store, uploadStore } = await queuePhotoOffline();
  await uploadStore.deleteFile((await uploadStore.listFileKeys())[0]!);

  device.setOnline(true);

  await waitForRejection(store, 'file_missing');
  expect(uploadStore.uploadFile).not.toHaveBeenCalled();
});

test.each([
  ['unsupported_file_type', buildRefusal(415, 'unsupported_file_type')],
  ['image_too_large', buildRefusal(413, 'image_too_large')],
  [
    'file_too_large',
    { status: 413, text: '<html>Request Entity Too Large</html>' },
  ],
])('a refused upload stays listed as %s', async (code, response) => {
  const { device, store, uploadStore } = await queuePhotoOffline();
  uploadStore.uploadFile.mockResolvedValue(response);

  device.setOnline(true);

  await waitForRejection(store, code);
  expect(await uploadStore.listFileKeys()).toHaveLength(1);
});

test('a 401 signs the user out and keeps the upload', async () => {
  const { device, store, uploadStore } = await queuePhotoOffline();
  uploadStore.uploadFile.mockResolvedValue(
    buildRefusal(401, 'invalid_session'),
  );

  device.setOnline(true);

  await waitFor(() => expect(store.getState().session.token).toBeNull());
  expect(getWrites(store).map(write => write.rejection)).toEqual([undefined]);
  expect(await uploadStore.listFileKeys()).toHaveLength(1);
});

test('dismissing an upload deletes its local copy', async () => {
  const { store, uploadStore } = await queuePhotoOffline();

  store.dispatch(writeDismissed(getWrites(store)[0]!.id));

  expect(await uploadStore.listFileKeys()).toEqual([]);
});

test('signing out deletes local copies and downloads', async () => {
  const { device, store, uploadStore } = await queuePhotoOffline();

  store.dispatch(signOut());

  expect(await uploadStore.listFileKeys()).toEqual([]);
  expect(device.services.downloadCache.deleteFiles).toHaveBeenCalled();
});

test('a file above 20 MiB is refused before it is queued', async () => {
  const { store, uploadStore } = await queuePhotoOffline();
  uploadStore.keepFile.mockResolvedValue(20 * 1024 * 1024 + 1);

  await expect(store.dispatch(attachFile(task, photo))).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(getWrites(store)).toHaveLength(1);
});

test('a file that no write refers to is deleted at startup', async () => {
  const device = createDevice();
  await device.uploadStore.keepFile(photo.uri, 'orphan.jpg');

  await restartStore(device);

  await waitFor(async () =>
    expect(await device.uploadStore.listFileKeys()).toEqual([]),
  );
});
