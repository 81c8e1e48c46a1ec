import { useAppDispatch } from '../store/hooks';
import { openSignInLink } from '../usecases/session';
import { useAppLink } from './useAppLink';
import { showErrorToast } from './useOnlineAction';

const SIGN_IN_LINK = /\/sign-in\?(.+)$/;

/** Handles `throughline://sign-in?orgId=…&invitation=…`, which an invitation's page opens. */
export function useSignInLinks(): void {
  const dispatch = useAppDispatch();
  useAppLink(SIGN_IN_LINK, parameters => {
    const orgId = parameters.get('orgId');
    if (orgId) {
      dispatch(openSignInLink(orgId, parameters.get('invitation'))).catch(
        showErrorToast,
      );
    }
  });
}
