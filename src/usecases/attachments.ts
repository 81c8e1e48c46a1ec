import { v4 as createUuid } from 'uuid';

import { buildAuthHeaders } from '../api/client';
import { createApiError } from '../api/errors';
import { api, type AttachmentRead, type TaskRead } from '../api/generated';
import type { AppThunk } from '../store/store';
import { enqueueWrite } from '../sync/enqueueWrite';
import { updateCachedTask } from '../sync/taskWrites';
import { getExtension, type LocalFile } from '../utils/files';

/** The server enforces the same values. */
export const MAX_ATTACHMENTS_PER_TASK = 10;
const MAX_FILE_BYTES = 20 * 1024 * 1024;

export type AttachmentVariant = 'thumbnail' | 'file';

/** Keeps a copy of `file` and queues its upload. Rejects with an ApiError. */
export function attachFile(
  task: Pick<TaskRead, 'id' | 'title'>,
  { uri, fileName, mime }: LocalFile,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { uploadStore }) => {
    const attachmentId = createUuid();
    const fileKey = attachmentId + getExtension(fileName);
    const sizeBytes = await uploadStore
      .keepFile(uri, fileKey)
      .catch(() => Promise.reject(createApiError('storage_failed')));
    if (sizeBytes > MAX_FILE_BYTES) {
      await uploadStore.deleteFile(fileKey);
      throw createApiError('file_too_large');
    }
    dispatch(
      enqueueWrite('uploadAttachment', {
        attachmentId,
        taskId: task.id,
        taskTitle: task.title,
        fileKey,
        fileName,
        mime,
      }),
    );
  };
}

export function attachPickedFile(task: TaskRead): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { filePicker }) => {
    const file = await filePicker
      .pickFile()
      .catch(() => Promise.reject(createApiError('file_unreadable')));
    if (file) {
      await dispatch(attachFile(task, file));
    }
  };
}

/** Returns a local URI. */
export function downloadAttachment(
  { id, fileName }: Pick<AttachmentRead, 'id' | 'fileName'>,
  variant: AttachmentVariant,
): AppThunk<Promise<string>> {
  return (_dispatch, getState, { apiUrl, downloadCache }) => {
    const { token, orgId } = getState().session;
    return downloadCache.getFileUri({
      cacheKey: `${id}-${variant}`,
      fileName: variant === 'file' ? fileName : 'thumbnail.jpg',
      url: `${apiUrl}/attachments/${id}/${variant}`,
      headers: buildAuthHeaders(token, orgId),
    });
  };
}

export function openDocument(
  attachment: AttachmentRead,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { documentViewer }) => {
    const { fileName, mime } = attachment;
    const uri = await dispatch(downloadAttachment(attachment, 'file'));
    await documentViewer
      .openDocument({ uri, fileName, mime })
      .catch(() => Promise.reject(createApiError('no_viewer')));
  };
}

export function deleteAttachment({
  id,
  taskId,
}: AttachmentRead): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      api.endpoints.deleteAttachment.initiate(
        { attachmentId: id },
        { track: false },
      ),
    ).unwrap();
    dispatch(
      updateCachedTask(taskId, task => {
        task.attachments = task.attachments.filter(
          attachment => attachment.id !== id,
        );
      }),
    );
  };
}
