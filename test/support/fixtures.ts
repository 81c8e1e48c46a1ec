import type {
  MembershipRead,
  SessionRead,
  Snapshot,
  TaskRead,
} from '../../src/api/generated';

export const INGRID = { id: 'member-ingrid', displayName: 'Ingrid Berg' };
export const JONAS = { id: 'member-jonas', displayName: 'Jonas Lie' };

export const NORDLYS: MembershipRead = {
  id: INGRID.id,
  orgId: 'org-nordlys',
  orgName: 'Nordlys Retail',
  role: 'manager',
  allowedSignIn: ['password'],
};

export const VESTKAFFE: MembershipRead = {
  ...NORDLYS,
  id: 'member-ingrid-2',
  orgId: 'org-vestkaffe',
  orgName: 'Vestkaffe',
};

export function buildSession(
  overrides: Partial<SessionRead> = {},
): SessionRead {
  return {
    token: 'token-ingrid',
    user: {
      id: 'user-ingrid',
      email: 'ingrid@acme.example',
      displayName: 'Ingrid Berg',
      locale: 'en',
    },
    memberships: [NORDLYS, VESTKAFFE],
    ...overrides,
  };
}

export function buildTask(overrides: Partial<TaskRead> = {}): TaskRead {
  return {
    id: 'task-1',
    title: 'Count the stock',
    description: '',
    owner: INGRID,
    creator: INGRID,
    pairId: null,
    pairPartner: null,
    dueDate: '2090-03-10',
    status: 'open',
    completedAt: null,
    cancelledAt: null,
    createdAt: '2027-01-04T08:00:00Z',
    followers: [],
    postpones: [],
    attachments: [],
    cascadeId: null,
    parentTaskId: null,
    needsApproval: false,
    outstandingCount: 0,
    outstandingOwners: [],
    approvals: [],
    permissions: {
      canChangeStatus: true,
      canReopen: true,
      canApprove: false,
      canAttach: true,
      canPostpone: true,
      canEdit: true,
      canDelete: true,
    },
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    member: { ...INGRID, isAdmin: false, isManager: true, isTopLeader: false },
    organization: {
      id: NORDLYS.orgId,
      name: NORDLYS.orgName,
      timezone: 'Europe/Oslo',
      notesLanguage: 'en',
    },
    pairs: [{ id: 'pair-jonas', partner: JONAS, partnerRole: 'report' }],
    tasks: [],
    goals: [],
    pendingPulses: [],
    recentSummaries: [],
    meetings: [],
    unreadNotificationCount: 0,
    hasDoneTasks: false,
    pendingApprovalCount: 0,
    ...overrides,
  };
}
