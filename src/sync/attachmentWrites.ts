import { t } from 'i18next';
import { attempt, unionBy } from 'lodash-es';

import {
  buildAuthHeaders,
  reportAccessRefusal,
  type RequestScope,
} from '../api/client';
import { createApiError, parseErrorResponse } from '../api/errors';
import type { AttachmentRead } from '../api/generated';
import type { AppThunk } from '../store/store';
import { getTaskEntityKey, updateCachedTask } from './taskWrites';
import { setUploadProgress } from './uploadProgress';
import type { WriteDefinitions } from './writeTypes';

interface Upload {
  attachmentId: string;
  taskId: string;
  taskTitle: string;
  /** Names the file in the UploadStore. */
  fileKey: string;
  fileName: string;
  mime: string;
}

export interface AttachmentWritePayloads {
  uploadAttachment: Upload;
}

/** The status that makes the queue reject the write instead of retrying it. */
const STATUS_GONE = 410;
const STATUS_TOO_LARGE = 413;

function sendUpload(
  { attachmentId, taskId, fileKey, fileName }: Upload,
  { orgId, idempotencyKey }: RequestScope,
): AppThunk<Promise<AttachmentRead>> {
  return async (dispatch, getState, { apiUrl, uploadStore }) => {
    const { token } = getState().session;
    if (!(await uploadStore.findFileUri(fileKey))) {
      throw createApiError('file_missing', STATUS_GONE);
    }
    setUploadProgress(attachmentId, 0);
    const { status, text } = await uploadStore
      .uploadFile({
        fileKey,
        fileName,
        url: `${apiUrl}/tasks/${taskId}/attachments?id=${attachmentId}`,
        headers: {
          ...buildAuthHeaders(token, orgId),
          'Idempotency-Key': idempotencyKey,
        },
        onProgress: fraction => setUploadProgress(attachmentId, fraction),
      })
      .catch(() => Promise.reject(createApiError('unreachable')))
      .finally(() => setUploadProgress(attachmentId, undefined));

    if (status < 300) {
      return JSON.parse(text);
    }
    // A proxy's own size limit answers without an ErrorBody.
    const error =
      status === STATUS_TOO_LARGE && !text.startsWith('{')
        ? createApiError('file_too_large', status)
        : parseErrorResponse(status, attempt(JSON.parse, text));
    dispatch(reportAccessRefusal(error, token, orgId));
    // In a 409, `current` is the task, which `storeResponse` would take for an attachment.
    throw { ...error, current: null };
  };
}

export const attachmentWrites: WriteDefinitions<AttachmentWritePayloads> = {
  uploadAttachment: {
    // The task's key sends a proof photo before the completion that follows it.
    getEntityKey: ({ taskId }) => getTaskEntityKey(taskId),
    send: sendUpload,
    storeResponse: (attachment: AttachmentRead) =>
      updateCachedTask(attachment.taskId, task => {
        task.attachments = unionBy(task.attachments, [attachment], 'id');
      }),
    // A task must not be completed, or go to approval, without the proof attached before it.
    isRequiredBy: ({ kind }) => kind === 'completeTask',
    describe: ({ fileName, taskTitle }) => ({
      title: t('writes.uploadAttachment', { fileName, title: taskTitle }),
    }),
  },
};
