import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useAppSelector } from '../store/hooks';
import type { PreferencesState } from '../store/preferencesSlice';
import { themes } from '../theme/theme';
import { ThemeContext } from '../theme/useTheme';

export function ThemeProvider({
  appearance,
  children,
}: PreferencesState & { children: ReactNode }) {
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

/** Applies the appearance that the user chose in Settings. */
export function PreferredThemeProvider({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(state => state.preferences.appearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
