import type { WriteDefinitions } from './writeTypes';

export interface PulseWritePayloads {}

export const pulseWrites: WriteDefinitions<PulseWritePayloads> = {};
