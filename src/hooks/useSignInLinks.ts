import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useAppDispatch } from '../store/hooks';
import { openSignInLink } from '../usecases/session';
import { showErrorToast } from './useOnlineAction';

const SIGN_IN_LINK = /\/sign-in\?(.+)$/;

/** Handles `throughline://sign-in?orgId=…&invitation=…`, which an invitation's page opens. */
export function useSignInLinks(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    function handleUrl(url: string | null) {
      const parameters = new URLSearchParams(url?.match(SIGN_IN_LINK)?.[1]);
      const orgId = parameters.get('orgId');
      if (orgId) {
        dispatch(openSignInLink(orgId, parameters.get('invitation'))).catch(
          showErrorToast,
        );
      }
    }
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, [dispatch]);
}
