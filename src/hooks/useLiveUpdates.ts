import { throttle } from 'lodash-es';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { revalidateQueries, type Tag } from '../store/revalidation';

/** The snapshot is refetched for every event. An unlisted event refetches every open screen. */
const TAGS_BY_EVENT: Record<string, Tag[]> = {
  'task:updated': ['tasks', 'cascades', 'teams', 'meetings'],
  'approval:changed': ['tasks', 'cascades', 'teams'],
  'notification:created': ['notifications'],
  'goal:updated': ['goals', 'teams', 'pulses', 'meetings'],
  'pulse:updated': ['pulses', 'teams'],
  'pulse:summary-ready': ['pulses', 'teams', 'meetings'],
  'agenda:updated': ['meetings'],
  'meeting:updated': ['meetings'],
  'meeting:notetaker-status': ['meetings'],
};

const EVENT_THROTTLE_MS = 400;

/** Refetches what is on screen after an event, a reconnection or a return to the foreground. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { realtimeClient } = useServices();
  const { token, orgId } = useAppSelector(state => state.session);
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    if (!token || !orgId || !isOnline) {
      return;
    }
    const revalidateAll = () => dispatch(revalidateQueries());
    const staleTags = new Set<Tag>();
    const revalidateStaleTags = throttle(() => {
      dispatch(revalidateQueries(['dashboard', ...staleTags]));
      staleTags.clear();
    }, EVENT_THROTTLE_MS);

    function handleEvent(eventName: string) {
      const tags = TAGS_BY_EVENT[eventName];
      if (!tags) {
        return revalidateAll();
      }
      tags.forEach(tag => staleTags.add(tag));
      revalidateStaleTags();
    }

    const disconnect = realtimeClient.connect({
      token,
      orgId,
      onConnect: revalidateAll,
      onEvent: handleEvent,
    });
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        revalidateAll();
      }
    });
    return () => {
      disconnect();
      subscription.remove();
      revalidateStaleTags.cancel();
    };
  }, [dispatch, realtimeClient, token, orgId, isOnline]);
}
