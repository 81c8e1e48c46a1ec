import { isEqual, sortBy } from 'lodash-es';
import { useEffect, useRef } from 'react';

import { useGetNotificationPreferencesQuery } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';
import { selectSnapshot } from '../store/selectors';
import type { RootState } from '../store/store';
import {
  type MeetingTime,
  scheduleReminders,
  startShowingMessages,
} from '../usecases/localNotifications';
import { useOpenNotification } from './useOpenNotification';

function selectMeetingTimes(state: RootState): MeetingTime[] | undefined {
  const meetings = selectSnapshot(state)?.meetings.filter(
    meeting => !meeting.cancelledAt,
  );
  return (
    meetings &&
    sortBy(meetings, 'startsAt').map(({ id, startsAt }) => ({ id, startsAt }))
  );
}

function useMeetingReminders(): void {
  const { notifier, crashReporter } = useServices();
  const meetings = useAppSelector(selectMeetingTimes, isEqual);
  const { isTurnedOff } = useGetNotificationPreferencesQuery(undefined, {
    skip: !meetings?.length,
    selectFromResult: ({ data }) => ({
      isTurnedOff:
        data?.items.some(
          ({ kind, enabled }) => kind === 'meeting_upcoming' && !enabled,
        ) ?? false,
    }),
  });
  // Updates run in sequence, so that an earlier one cannot restore what a later one cancelled.
  const latestUpdateRef = useRef(Promise.resolve());
  useEffect(() => {
    if (meetings) {
      latestUpdateRef.current = latestUpdateRef.current
        .then(() => scheduleReminders(notifier, isTurnedOff ? [] : meetings))
        .catch(crashReporter.reportError);
    }
  }, [notifier, crashReporter, meetings, isTurnedOff]);
}

/** Shows, schedules and opens system notifications for the signed-in member. */
export function usePushNotifications(): void {
  const services = useServices();
  const openNotification = useOpenNotification();
  const { token, orgId } = useAppSelector(state => state.session);
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => startShowingMessages(services), [services]);
  useEffect(
    () => services.notifier.onPress(openNotification),
    [services, openNotification],
  );
  // A change of `isOnline` registers again, which replaces a socket that the outage has broken.
  useEffect(() => {
    if (token && orgId) {
      return services.pushGateway.register({ sessionToken: token, orgId });
    }
  }, [services, token, orgId, isOnline]);
  useMeetingReminders();
}
