import type { WriteDefinitions } from './writeTypes';

export interface AttachmentWritePayloads {}

export const attachmentWrites: WriteDefinitions<AttachmentWritePayloads> = {};
