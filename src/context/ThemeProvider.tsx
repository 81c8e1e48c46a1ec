import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useAppSelector } from '../store/hooks';
import { themes } from '../theme/theme';
import { ThemeContext } from '../theme/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(state => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
