// Chooses the theme from the saved preference and the system's color scheme.
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import { ActiveThemeContext, darkTheme, lightTheme } from '../theme';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

const PREFERENCE_KEY = 'themePreference';

export type ThemePreference = 'system' | 'light' | 'dark';

const [PreferenceContext, useThemePreference] = createRequiredContext<{
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}>('ThemeProvider');
export { useThemePreference };

export function ThemeProvider({ children }: PropsWithChildren) {
  const { keyValueStore, StatusBar } = usePlatform();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference>('system');

  useEffect(() => {
    void keyValueStore.getItem(PREFERENCE_KEY).then(saved => {
      if (saved === 'light' || saved === 'dark') setPreference(saved);
    });
  }, [keyValueStore]);

  const value = useMemo(
    () => ({
      preference,
      setPreference: (nextPreference: ThemePreference) => {
        setPreference(nextPreference);
        void keyValueStore.setItem(PREFERENCE_KEY, nextPreference);
      },
    }),
    [preference, keyValueStore]
  );
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';

  return (
    <PreferenceContext value={value}>
      <ActiveThemeContext value={isDark ? darkTheme : lightTheme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ActiveThemeContext>
    </PreferenceContext>
  );
}
