import type { AgendaItemRead, MeetingRead } from '../../src/api/generated';
import { createDevice } from './device';
import { JONAS } from './fixtures';

export function buildAgendaItem(text: string): AgendaItemRead {
  return {
    id: `item-${text}`,
    text,
    author: JONAS,
    discussed: false,
    carriedOverFrom: null,
  };
}

export function buildMeeting(
  overrides: Partial<MeetingRead> = {},
): MeetingRead {
  return {
    id: 'meeting-1',
    pairId: 'pair-jonas',
    partner: JONAS,
    partnerRole: 'report',
    startsAt: '2090-03-10T12:00:00Z',
    endsAt: '2090-03-10T12:30:00Z',
    cancelledAt: null,
    frequency: null,
    callUrl: 'https://meet.google.com/abc-defg-hij',
    isCallUrlSupported: true,
    isNotetakerConfigured: true,
    notetakerStatus: 'none',
    notetakerFailure: null,
    agenda: ['Rota', 'Budget', 'Holiday'].map(buildAgendaItem),
    manualNotes: null,
    generatedNotes: null,
    previousMeetingWithNotes: null,
    permissions: { canChange: true },
    ...overrides,
  };
}

export function createMeetingDevice(meeting = buildMeeting()) {
  const device = createDevice({ meetings: [meeting] });
  device.api.setResponse('GET /meetings/{meeting_id}', meeting);
  device.api.setResponse('GET /meetings/{meeting_id}/prep', {
    pulses: [],
    goals: [],
    openTasks: [],
  });
  device.api.setResponse('GET /agenda-templates', [
    { id: 'template-1', name: 'Check-in', items: ['Rota', 'Wins'] },
  ]);
  return device;
}
