import { attachmentWrites } from './attachmentWrites';
import { goalWrites } from './goalWrites';
import { meetingWrites } from './meetingWrites';
import { pulseWrites } from './pulseWrites';
import { taskWrites } from './taskWrites';
import type {
  QueuedWrite,
  WriteDefinition,
  WriteDefinitions,
  WritePayloads,
} from './writeTypes';

const definitions: WriteDefinitions<WritePayloads> = {
  ...attachmentWrites,
  ...goalWrites,
  ...meetingWrites,
  ...pulseWrites,
  ...taskWrites,
};

export function getWriteDefinition(
  write: QueuedWrite,
): WriteDefinition<QueuedWrite['payload']> {
  return definitions[write.kind];
}

export function getEntityKey(write: QueuedWrite): string {
  return getWriteDefinition(write).getEntityKey(write.payload);
}
