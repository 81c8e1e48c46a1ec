import { taskWrites } from './taskWrites';
import type {
  QueuedWrite,
  WriteDefinition,
  WriteDefinitions,
  WritePayloads,
} from './writeTypes';

const definitions: WriteDefinitions<WritePayloads> = {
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
