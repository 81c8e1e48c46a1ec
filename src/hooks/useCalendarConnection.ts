import { Linking } from 'react-native';

import {
  type CalendarConnect,
  useCompleteCalendarConnectionMutation,
  useConnectCalendarMutation,
} from '../api/generated';
import { useOnlineAction } from './useOnlineAction';

/** Shares the state of the request that `useCalendarCallback` sends. */
export const COMPLETION_OPTIONS = { fixedCacheKey: 'calendarCompletion' };

/** Opens the provider's consent page. */
export function useCalendarConnection() {
  const [requestAuthorization] = useConnectCalendarMutation();
  const [, completion] =
    useCompleteCalendarConnectionMutation(COMPLETION_OPTIONS);
  const [runAction, isOpening] = useOnlineAction();

  function connectCalendar(provider: CalendarConnect['provider']): void {
    runAction(async () => {
      const { authorizeUrl } = await requestAuthorization({
        calendarConnect: { provider },
      }).unwrap();
      await Linking.openURL(authorizeUrl);
    });
  }

  return { connectCalendar, isConnecting: isOpening || completion.isLoading };
}
