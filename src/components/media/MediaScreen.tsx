import type { ComponentProps } from 'react';
import { StatusBar } from 'react-native';

import { themes } from '../../theme/theme';
import { ThemeContext } from '../../theme/useTheme';
import { Screen } from '../ui/Screen';

/** A Screen that is dark in both themes, so that a photo is the brightest thing on it. */
export function MediaScreen(props: ComponentProps<typeof Screen>) {
  return (
    <ThemeContext value={themes.dark}>
      <StatusBar barStyle="light-content" />
      <Screen {...props} />
    </ThemeContext>
  );
}
