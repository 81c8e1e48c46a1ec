import { t } from 'i18next';
import { Linking } from 'react-native';

import {
  api,
  type CalendarConnect,
  useCompleteCalendarConnectionMutation,
  useConnectCalendarMutation,
} from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import { showToast } from '../utils/toasts';
import { useAppLink } from './useAppLink';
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

  async function submitGrant(code: string, state: string): Promise<void> {
    const status = await completeConnection({
      calendarGrant: { code, state },
    }).unwrap();
    dispatch(
      api.util.updateQueryData('getCalendarStatus', undefined, () => status),
    );
    showToast(t('calendar.connectedToast'));
  }

  useAppLink(CALLBACK_URL, (parameters, url) => {
    if (handledUrls.has(url)) {
      return;
    }
    handledUrls.add(url);
    const code = parameters.get('code');
    const state = parameters.get('state');
    if (code && state) {
      runAction(() => submitGrant(code, state));
    } else {
      showToast(t('errors.calendar_access_withheld'));
    }
  });

  function connectCalendar(provider: CalendarConnect['provider']): void {
    runAction(async () => {
      const { authorizeUrl } = await requestAuthorization({
        calendarConnect: { provider },
      }).unwrap();
      await Linking.openURL(authorizeUrl);
    });
  }

  return { connectCalendar, isConnecting };
}
