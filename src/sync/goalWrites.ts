import type { WriteDefinitions } from './writeTypes';

export interface GoalWritePayloads {}

export const goalWrites: WriteDefinitions<GoalWritePayloads> = {};
