import type { MeetingRead } from '../api/generated';
import type { AgendaItemView, MeetingView } from '../utils/meetings';
import {
  type AgendaWrite,
  type MeetingWritePayloads,
  meetingWrites,
} from './meetingWrites';
import type { QueuedWrite } from './writeTypes';

type MeetingWrite = QueuedWrite<keyof MeetingWritePayloads>;

export function isMeetingWrite(write: QueuedWrite): write is MeetingWrite {
  return write.kind in meetingWrites;
}

/** Like the server, it changes nothing when the item or `afterItemId` has left the agenda. */
function moveItem(
  agenda: AgendaItemView[],
  itemId: string,
  afterItemId: string | null,
): AgendaItemView[] {
  const item = agenda.find(({ id }) => id === itemId);
  const otherItems = agenda.filter(({ id }) => id !== itemId);
  const index = otherItems.findIndex(({ id }) => id === afterItemId) + 1;
  if (!item || (afterItemId !== null && index === 0)) {
    return agenda;
  }
  return [
    ...otherItems.slice(0, index),
    { ...item, isUnsent: true },
    ...otherItems.slice(index),
  ];
}

function applyAgendaWrite(
  agenda: AgendaItemView[],
  { kind, payload }: AgendaWrite,
): AgendaItemView[] {
  const itemId = payload.item.id;
  const updateItem = (changes: Partial<AgendaItemView>) =>
    agenda.map(item =>
      item.id === itemId ? { ...item, ...changes, isUnsent: true } : item,
    );

  switch (kind) {
    case 'addAgendaItem':
      // The server already has the item when only its response was lost.
      return agenda.some(({ id }) => id === itemId)
        ? agenda
        : [...agenda, { ...payload.item, isUnsent: true }];
    case 'editAgendaItem':
      return updateItem({ text: payload.text });
    case 'deleteAgendaItem':
      return agenda.filter(({ id }) => id !== itemId);
    case 'tickAgendaItem':
      return updateItem({ discussed: payload.discussed });
    case 'moveAgendaItem':
      return moveItem(agenda, itemId, payload.afterItemId);
  }
}

function applyMeetingWrite(
  meeting: MeetingView,
  write: MeetingWrite,
): MeetingView {
  return write.kind === 'requestNotetaker'
    ? { ...meeting, isNotetakerUnsent: true }
    : { ...meeting, agenda: applyAgendaWrite(meeting.agenda, write) };
}

export function applyMeetingWrites(
  meeting: MeetingRead,
  writes: MeetingWrite[] = [],
): MeetingView {
  return writes.reduce(applyMeetingWrite, meeting);
}
