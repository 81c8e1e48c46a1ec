import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

/** Unlike a browser's, React Native's URLSearchParams throws on a malformed escape. */
function parseQuery(queryString: string): URLSearchParams | undefined {
  try {
    return new URLSearchParams(queryString);
  } catch {
    return undefined;
  }
}

/**
 * Calls `onLink` for each URL that matches `pattern`, including the one that launched the app.
 * The first group of `pattern` captures the query string.
 */
export function useAppLink(
  pattern: RegExp,
  onLink: (parameters: URLSearchParams, url: string) => void,
): void {
  const handleUrl = useEffectEvent((url: string | null) => {
    const queryString = url?.match(pattern)?.[1];
    const parameters = queryString && parseQuery(queryString);
    if (url && parameters) {
      onLink(parameters, url);
    }
  });

  useEffect(() => {
    Linking.getInitialURL().then(url => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);
}
