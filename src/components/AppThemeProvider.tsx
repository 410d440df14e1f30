import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useAppStore } from '@/store/core/hooks';
import { preferencesStore } from '@/store/preferencesStore';
import { useActiveTeam } from '@/store/useActiveTeam';
import { createTheme, DEFAULT_TEAM_COLOUR, ThemeContext } from '@/theme';

/** Provides the theme for the coach's appearance preference and the active team's colour. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppStore(preferencesStore, (state) => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const teamColour = useActiveTeam()?.colour ?? DEFAULT_TEAM_COLOUR;
  const theme = useMemo(() => createTheme(scheme, teamColour), [scheme, teamColour]);

  // Date pickers, share sheets and Android's navigation bar take their colours from the native scheme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  // The window shows behind the keyboard's corners and during a transition.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colours.background);
  }, [theme.colours.background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
