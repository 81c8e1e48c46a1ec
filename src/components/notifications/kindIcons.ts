import type { Tone } from '../../theme/theme';
import type { NotificationKind } from '../../utils/notifications';
import type { IconName } from '../ui/Icon';

export const KIND_ICONS: Record<
  NotificationKind,
  { icon: IconName; tone: Tone }
> = {
  task_overdue: { icon: 'clock-alert-outline', tone: 'danger' },
  cascade_overdue: { icon: 'file-tree', tone: 'danger' },
  task_postponed_twice: { icon: 'calendar-arrow-right', tone: 'warning' },
  goal_at_risk: { icon: 'flag-outline', tone: 'danger' },
  task_assigned: { icon: 'account-arrow-right-outline', tone: 'primary' },
  approval_requested: { icon: 'clipboard-clock-outline', tone: 'warning' },
  approval_decided: { icon: 'clipboard-check-outline', tone: 'primary' },
  pulse_requested: { icon: 'pulse', tone: 'primary' },
  meeting_upcoming: { icon: 'forum-outline', tone: 'primary' },
  notetaker_requested: { icon: 'microphone-outline', tone: 'primary' },
  notes_ready: { icon: 'text-box-outline', tone: 'success' },
};
