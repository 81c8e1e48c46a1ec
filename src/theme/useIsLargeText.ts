import { useWindowDimensions } from 'react-native';

import { fontScales } from './theme';

/** Whether the system's text size is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= fontScales.large;
}
