import type { ApiError } from '../api/errors';
import type { RequestScope } from '../api/client';
import type { AppThunk } from '../store/store';
import type { AttachmentWritePayloads } from './attachmentWrites';
import type { GoalWritePayloads } from './goalWrites';
import type { MeetingWritePayloads } from './meetingWrites';
import type { PulseWritePayloads } from './pulseWrites';
import type { TaskWritePayloads } from './taskWrites';

/** Every kind of queueable write, with its payload. Payloads are stored on the device. */
export type WritePayloads = AttachmentWritePayloads &
  GoalWritePayloads &
  MeetingWritePayloads &
  PulseWritePayloads &
  TaskWritePayloads;

export type WriteKind = keyof WritePayloads;

export type QueuedWrite<Kind extends WriteKind = WriteKind> = {
  [K in Kind]: {
    /** Also the Idempotency-Key. */
    id: string;
    sequence: number;
    userId: string;
    orgId: string;
    kind: K;
    payload: WritePayloads[K];
    rejection?: ApiError;
  };
}[Kind];

export interface WriteDefinition<Payload, Response = unknown> {
  /** Writes with the same key are sent in order. */
  getEntityKey(payload: Payload): string;
  /** Rejects with an ApiError. */
  send(payload: Payload, scope: RequestScope): AppThunk<Promise<Response>>;
  /** Puts a response, or the server's version from a 409, into the cache. */
  storeResponse(response: Response, payload: Payload): AppThunk;
  /** Whether a later write to the same entity is void once this one is rejected. */
  isRequiredBy(laterWrite: QueuedWrite, payload: Payload): boolean;
  /** For the list of unsent changes: what was attempted, and the text that the user typed. */
  describe(payload: Payload): { title: string; typedText?: string };
}

export type WriteDefinitions<Payloads> = {
  [K in keyof Payloads]: WriteDefinition<Payloads[K]>;
};
