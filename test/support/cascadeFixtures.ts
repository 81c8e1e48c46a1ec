import type {
  AttachmentRead,
  CascadeDetail,
  CascadeNode,
  NotificationRead,
} from '../../src/api/generated';
import { INGRID, JONAS } from './fixtures';

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return { items, nextCursor };
}

export function buildAttachment(
  overrides: Partial<AttachmentRead> = {},
): AttachmentRead {
  return {
    id: 'attachment-1',
    taskId: 'task-1',
    fileName: 'plan.pdf',
    mime: 'application/pdf',
    sizeBytes: 1_000,
    isPhoto: false,
    status: 'ready',
    uploader: INGRID,
    createdAt: '2027-01-04T08:00:00Z',
    permissions: { canDelete: true },
    fileUrl: '/attachments/attachment-1/file',
    thumbnailUrl: null,
    ...overrides,
  };
}

export function buildNode(overrides: Partial<CascadeNode> = {}): CascadeNode {
  return {
    id: 'task-jonas',
    parentTaskId: 'task-1',
    owner: JONAS,
    dueDate: '2090-03-10',
    status: 'open',
    state: 'not_done',
    completedAt: null,
    latestApproval: null,
    photoCount: 0,
    attachmentCount: 0,
    totals: { overdue: 0, notDone: 0, done: 0 },
    permissions: { canApprove: false },
    ...overrides,
  };
}

export function buildCascade(
  overrides: Partial<CascadeDetail> = {},
): CascadeDetail {
  return {
    id: 'cascade-1',
    title: 'Check fire exits',
    description: '',
    creator: INGRID,
    dueDate: '2090-03-10',
    requiresApproval: true,
    createdAt: '2027-01-04T08:00:00Z',
    withdrawnAt: null,
    node: buildNode({ id: 'task-1', parentTaskId: null, owner: INGRID }),
    permissions: { canWithdraw: true },
    children: buildPage([buildNode()]),
    ...overrides,
  };
}

export function buildNotification(
  overrides: Partial<NotificationRead> = {},
): NotificationRead {
  return {
    id: 'notification-1',
    kind: 'task_overdue',
    resourceId: 'task-1',
    actor: JONAS,
    title: 'Count the stock',
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}
