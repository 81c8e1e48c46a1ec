import type { IdentityProvider } from '../../src/services/identityProvider';

const CLOSED_POLL_INTERVAL_MS = 500;

/** Opens the mock provider's page, which posts the signed ID token back to this window. */
export const popupIdentityProvider: IdentityProvider = {
  requestIdToken: ({ authorizeUrl, clientId, nonce }) =>
    new Promise((resolve, reject) => {
      const popup = window.open(
        `${authorizeUrl}?client_id=${clientId}&nonce=${nonce}`,
      );
      const timer = setInterval(() => {
        if (popup?.closed) {
          clearInterval(timer);
          window.removeEventListener('message', handleMessage);
          reject(new Error('The sign-in window was closed'));
        }
      }, CLOSED_POLL_INTERVAL_MS);

      function handleMessage(event: MessageEvent) {
        if (event.source === popup) {
          resolve(event.data.idToken);
          popup?.close();
        }
      }
      window.addEventListener('message', handleMessage);
    }),
};
