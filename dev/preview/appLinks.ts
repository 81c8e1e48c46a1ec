/** Stands in for the operating system, which delivers `throughline://` URLs to a phone app. */
import { Linking } from 'react-native';

/** react-native-web's Linking has listeners, but no source of `url` events. */
interface WebLinking {
  _dispatchEvent(name: 'url', event: { url: string }): void;
}

/** A page that the app opens returns to it by posting `{ appUrl }` to its opener. */
export function connectAppLinks(): void {
  let openedWindow: Window | null = null;
  Linking.openURL = async url => {
    const isMockPage = ['localhost', '127.0.0.1'].includes(
      new URL(url).hostname,
    );
    openedWindow = window.open(url, '_blank', isMockPage ? '' : 'noopener');
  };
  window.addEventListener('message', ({ source, data }) => {
    // A window that has closed by now is no longer named as the source.
    if ((source === openedWindow || source === null) && data?.appUrl) {
      (Linking as unknown as WebLinking)._dispatchEvent('url', {
        url: data.appUrl,
      });
    }
  });
}
