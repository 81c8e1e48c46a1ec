import type { GoalDetail, PulseDetail } from '../../src/api/generated';
import { INGRID } from './fixtures';

export function buildGoal(overrides: Partial<GoalDetail> = {}): GoalDetail {
  return {
    id: 'goal-1',
    name: 'Loyalty sign-ups',
    type: 'number',
    unit: null,
    currencyCode: null,
    startValue: '0',
    targetValue: '200',
    currentValue: '0',
    progress: 0,
    confidence: null,
    dueDate: '2090-03-10',
    owner: INGRID,
    creator: INGRID,
    createdAt: '2020-01-04T08:00:00Z',
    isPrimary: false,
    pairId: null,
    pairPartner: null,
    parent: null,
    children: [],
    childCount: 0,
    lastRecordedAt: null,
    updates: [],
    updateCount: 0,
    permissions: {
      canRecordValue: true,
      canEdit: true,
      canDelete: true,
      canSetPrimary: true,
    },
    ...overrides,
  };
}

export function buildPulse(overrides: Partial<PulseDetail> = {}): PulseDetail {
  return {
    id: 'pulse-1',
    status: 'pending',
    frequency: 'weekly',
    pairId: 'pair-erik',
    manager: { id: 'member-erik', displayName: 'Erik Dahl' },
    recipient: INGRID,
    sentAt: '2090-03-10T07:00:00Z',
    dueAt: '2090-03-10T23:00:00Z',
    missedAt: '2090-03-12T23:00:00Z',
    submittedAt: null,
    editableUntil: null,
    summary: null,
    questions: [
      {
        id: 'question-goal',
        kind: 'goal',
        text: 'Reduce food waste',
        answer: null,
        goal: buildGoal({
          name: 'Reduce food waste',
          type: 'percent',
          startValue: '8',
          targetValue: '3',
          currentValue: '5.4',
          confidence: 'uncertain',
        }),
      },
      {
        id: 'question-text',
        kind: 'text',
        text: 'What went well?',
        goal: null,
        answer: null,
      },
    ],
    permissions: { canAnswer: true },
    ...overrides,
  };
}
