import { t } from 'i18next';

import { api, useCompleteCalendarConnectionMutation } from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import { showToast } from '../utils/toasts';
import { useAppLink } from './useAppLink';
import { COMPLETION_OPTIONS } from './useCalendarConnection';
import { useOnlineAction } from './useOnlineAction';

const CALLBACK_URL = /^throughline:\/\/calendar\/?\?([^#]*)/;

/** A code is single-use, and `getInitialURL` repeats its URL for the life of the process. */
const handledUrls = new Set<string>();

/** Hands the consent page's code to the server. The link can arrive on any screen, or start the app. */
export function useCalendarCallback(): void {
  const dispatch = useAppDispatch();
  const [completeConnection] =
    useCompleteCalendarConnectionMutation(COMPLETION_OPTIONS);
  const [runAction] = useOnlineAction();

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
}
