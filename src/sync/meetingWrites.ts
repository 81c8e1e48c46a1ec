import type { WriteDefinitions } from './writeTypes';

export interface MeetingWritePayloads {}

export const meetingWrites: WriteDefinitions<MeetingWritePayloads> = {};
