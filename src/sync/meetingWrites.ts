import { t } from 'i18next';
import { truncate } from 'lodash-es';

import { type ApiRequest, sendRequest } from '../api/client';
import {
  type AgendaItemCreate,
  type AgendaItemDeletion,
  type AgendaItemMove,
  type AgendaItemRead,
  type AgendaItemTick,
  type AgendaItemUpdate,
  api,
  type MeetingRead,
} from '../api/generated';
import { replaceRow, updateSnapshot } from '../store/snapshotCache';
import type { AppThunk } from '../store/store';
import { isUpcoming } from '../utils/meetings';
import type {
  QueuedWrite,
  WriteDefinition,
  WriteDefinitions,
} from './writeTypes';

/** `item` is the item as the user saw it; for addAgendaItem, as it will be. */
export interface AgendaTarget {
  meetingId: string;
  pairId: string;
  item: AgendaItemRead;
}

interface AgendaWritePayloads {
  addAgendaItem: AgendaTarget;
  editAgendaItem: AgendaTarget & { text: string };
  deleteAgendaItem: AgendaTarget;
  tickAgendaItem: AgendaTarget & AgendaItemTick;
  moveAgendaItem: AgendaTarget & AgendaItemMove;
}

export interface MeetingWritePayloads extends AgendaWritePayloads {
  requestNotetaker: { meetingId: string; partnerName: string };
}

export type AgendaWrite = QueuedWrite<keyof AgendaWritePayloads>;

/** Replaces the meeting in the snapshot and in its detail entry. */
export function storeMeeting(meeting: MeetingRead): AppThunk {
  return dispatch => {
    const isIncluded = isUpcoming(meeting, Date.now());
    dispatch(
      updateSnapshot(({ meetings }) => ({
        meetings: replaceRow(meetings, meeting, isIncluded),
      })),
    );
    dispatch(
      api.util.upsertQueryEntries([
        {
          endpointName: 'getMeeting',
          arg: { meetingId: meeting.id },
          value: meeting,
        },
      ]),
    );
  };
}

function getItemUrl({ meetingId, item }: AgendaTarget): string {
  return `/meetings/${meetingId}/agenda/${item.id}`;
}

function getItemLabel({ item }: AgendaTarget): { text: string } {
  return { text: truncate(item.text, { length: 60 }) };
}

function isSameItem(laterWrite: QueuedWrite, { item }: AgendaTarget): boolean {
  return (laterWrite as AgendaWrite).payload.item.id === item.id;
}

function defineAgendaWrite<Payload extends AgendaTarget>({
  buildRequest,
  describe,
  isRequiredBy = () => false,
}: Pick<WriteDefinition<Payload>, 'describe'> &
  Partial<Pick<WriteDefinition<Payload>, 'isRequiredBy'>> & {
    buildRequest(payload: Payload): ApiRequest;
  }): WriteDefinition<Payload, MeetingRead> {
  return {
    describe,
    isRequiredBy,
    // The pair, because a carried-over item is on the agendas of several of its meetings.
    getEntityKey: ({ pairId }) => `agenda:${pairId}`,
    send: (payload, scope) =>
      sendRequest({ method: 'POST', ...buildRequest(payload) }, scope),
    storeResponse: storeMeeting,
  };
}

export const meetingWrites: WriteDefinitions<MeetingWritePayloads> = {
  addAgendaItem: defineAgendaWrite({
    buildRequest: ({ meetingId, item }) => ({
      url: `/meetings/${meetingId}/agenda`,
      body: { id: item.id, text: item.text } satisfies AgendaItemCreate,
    }),
    isRequiredBy: isSameItem,
    describe: payload => ({
      title: t('writes.addAgendaItem', getItemLabel(payload)),
      typedText: payload.item.text,
    }),
  }),
  editAgendaItem: defineAgendaWrite({
    buildRequest: payload => ({
      method: 'PATCH',
      url: getItemUrl(payload),
      body: {
        text: payload.text,
        expectedText: payload.item.text,
      } satisfies AgendaItemUpdate,
    }),
    isRequiredBy: (laterWrite, payload) =>
      ['editAgendaItem', 'deleteAgendaItem'].includes(laterWrite.kind) &&
      isSameItem(laterWrite, payload),
    describe: payload => ({
      title: t('writes.editAgendaItem', getItemLabel(payload)),
      typedText: payload.text,
    }),
  }),
  deleteAgendaItem: defineAgendaWrite({
    buildRequest: payload => ({
      url: `${getItemUrl(payload)}/delete`,
      body: { expectedText: payload.item.text } satisfies AgendaItemDeletion,
    }),
    describe: payload => ({
      title: t('writes.deleteAgendaItem', getItemLabel(payload)),
    }),
  }),
  tickAgendaItem: defineAgendaWrite({
    buildRequest: payload => ({
      url: `${getItemUrl(payload)}/tick`,
      body: { discussed: payload.discussed } satisfies AgendaItemTick,
    }),
    describe: payload => ({
      title: t(
        payload.discussed ? 'writes.tickAgendaItem' : 'writes.untickAgendaItem',
        getItemLabel(payload),
      ),
    }),
  }),
  moveAgendaItem: defineAgendaWrite({
    buildRequest: payload => ({
      url: `${getItemUrl(payload)}/move`,
      body: { afterItemId: payload.afterItemId } satisfies AgendaItemMove,
    }),
    describe: payload => ({
      title: t('writes.moveAgendaItem', getItemLabel(payload)),
    }),
  }),
  // It expires on the server, which answers `meeting_ended` to a late request.
  requestNotetaker: {
    getEntityKey: ({ meetingId }) => `notetaker:${meetingId}`,
    send: ({ meetingId }, scope) =>
      sendRequest(
        { method: 'POST', url: `/meetings/${meetingId}/notetaker` },
        scope,
      ),
    storeResponse: storeMeeting,
    isRequiredBy: () => false,
    describe: ({ partnerName }) => ({
      title: t('writes.requestNotetaker', { name: partnerName }),
    }),
  },
};
