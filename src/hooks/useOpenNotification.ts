import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { StackRoutes } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { revalidateQueries } from '../store/revalidation';
import { markNotificationRead } from '../usecases/inbox';
import type { NotificationTarget } from '../utils/notifications';

function navigateToTarget(
  navigation: Pick<NavigationProp<StackRoutes>, 'navigate'>,
  { kind, resourceId }: NotificationTarget,
): void {
  switch (kind) {
    case 'task_overdue':
    case 'task_postponed_twice':
    case 'task_assigned':
    case 'approval_requested':
    case 'approval_decided':
      return navigation.navigate('TaskDetail', { taskId: resourceId });
    case 'cascade_overdue':
      return navigation.navigate('CascadeDetail', { cascadeId: resourceId });
    case 'goal_at_risk':
      return navigation.navigate('GoalDetail', { goalId: resourceId });
    case 'pulse_requested':
      return navigation.navigate('PulseDetail', { requestId: resourceId });
    case 'meeting_upcoming':
    case 'notetaker_requested':
    case 'notes_ready':
      return navigation.navigate('MeetingDetail', { meetingId: resourceId });
  }
}

/** Opens a notification's item and marks it read. Without a connection it stays unread. */
export function useOpenNotification() {
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  const dispatch = useAppDispatch();
  return useCallback(
    (target: NotificationTarget & { readAt?: string | null }) => {
      navigateToTarget(navigation, target);
      if (target.id && !target.readAt) {
        dispatch(markNotificationRead(target.id)).then(
          () => dispatch(revalidateQueries(['dashboard'])),
          () => undefined,
        );
      }
    },
    [navigation, dispatch],
  );
}
