import { Platform } from 'react-native';

/** The development server, as the Android emulator and the iOS simulator reach it. */
const DEVELOPMENT_API_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:8100' : 'http://localhost:8100';

export const SENTRY_DSN = process.env.THROUGHLINE_SENTRY_DSN;

export function getApiUrl(): string {
  const apiUrl = process.env.THROUGHLINE_API_URL;
  if (!apiUrl && !__DEV__) {
    throw new Error(
      'THROUGHLINE_API_URL was not set when this release was built',
    );
  }
  return apiUrl || DEVELOPMENT_API_URL;
}
