import { groupBy, sortBy } from 'lodash-es';

import type {
  AgendaItemRead,
  MeetingListItem,
  MeetingRead,
  PairRead,
} from '../api/generated';

export const MEETING_PERIODS = ['upcoming', 'past'] as const;
export type MeetingPeriod = (typeof MEETING_PERIODS)[number];

export type AgendaItemView = AgendaItemRead & { isUnsent?: boolean };

/** A meeting with the unsent writes applied. */
export interface MeetingView extends MeetingRead {
  agenda: AgendaItemView[];
  isNotetakerUnsent?: boolean;
}

export interface PairMeetings extends PairRead {
  meetings: MeetingListItem[];
}

/** A meeting is upcoming until it ends. */
export function isUpcoming(
  meeting: Pick<MeetingRead, 'cancelledAt' | 'endsAt'>,
  now: number,
): boolean {
  return !meeting.cancelledAt && Date.parse(meeting.endsAt) > now;
}

export function sortByStart<Meeting extends { startsAt: string }>(
  meetings: Meeting[],
): Meeting[] {
  return sortBy(meetings, meeting => Date.parse(meeting.startsAt));
}

export function toListItem(meeting: MeetingRead): MeetingListItem {
  const { agenda } = meeting;
  return {
    ...meeting,
    hasNotes: Boolean(meeting.manualNotes ?? meeting.generatedNotes),
    agendaCounts: {
      total: agenda.length,
      discussed: agenda.filter(item => item.discussed).length,
      carriedOver: agenda.filter(item => item.carriedOverFrom).length,
    },
  };
}

/** Pairs come in the order of their first meeting, followed by the `pairs` that have none. */
export function groupByPair(
  meetings: MeetingListItem[],
  pairs: PairRead[] = [],
): PairMeetings[] {
  const meetingsByPairId = groupBy(meetings, 'pairId');
  const groups = Object.entries(meetingsByPairId).map(([id, pairMeetings]) => {
    const { partner, partnerRole } = pairMeetings[0]!;
    return { id, partner, partnerRole, meetings: pairMeetings };
  });
  const emptyGroups = pairs
    .filter(pair => !meetingsByPairId[pair.id])
    .map(pair => ({ ...pair, meetings: [] }));
  return [...groups, ...emptyGroups];
}
