import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

import {
  api,
  type CalendarConnect,
  useCompleteCalendarConnectionMutation,
  useConnectCalendarMutation,
} from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import { showToast } from '../utils/toasts';
import { useOnlineAction } from './useOnlineAction';

const CALLBACK_URL = /^throughline:\/\/calendar\/?\?([^#]*)/;

/** A code is single-use, and `getInitialURL` repeats its URL for the life of the process. */
const handledUrls = new Set<string>();

/** Opens the provider's consent page, and hands the code that returns to the server. */
export function useCalendarConnection() {
  const dispatch = useAppDispatch();
  const [requestAuthorization] = useConnectCalendarMutation();
  const [completeConnection] = useCompleteCalendarConnectionMutation();
  const [runAction, isConnecting] = useOnlineAction();

  async function submitGrant(code: string, state: string) {
    const status = await completeConnection({
      calendarGrant: { code, state },
    }).unwrap();
    dispatch(
      api.util.updateQueryData('getCalendarStatus', undefined, () => status),
    );
    showToast(t('calendar.connectedToast'));
  }

  const handleUrl = useEffectEvent((url: string | null) => {
    const queryString = url?.match(CALLBACK_URL)?.[1];
    if (!url || !queryString || handledUrls.has(url)) {
      return;
    }
    handledUrls.add(url);
    const parameters = new URLSearchParams(queryString);
    const code = parameters.get('code');
    const state = parameters.get('state');
    if (code && state) {
      runAction(() => submitGrant(code, state));
    } else {
      showToast(t('errors.calendar_access_withheld'));
    }
  });

  useEffect(() => {
    // The system can end the app while the browser is in front.
    Linking.getInitialURL().then(url => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);

  function connectCalendar(provider: CalendarConnect['provider']) {
    runAction(async () => {
      const { authorizeUrl } = await requestAuthorization({
        calendarConnect: { provider },
      }).unwrap();
      await Linking.openURL(authorizeUrl);
    });
  }

  return { connectCalendar, isConnecting };
}
