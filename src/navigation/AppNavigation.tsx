import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ConfirmationProvider, ToastHost } from '@/components/ui';
import { MatchMonitor } from '@/screens/match/live/MatchMonitor';
import { useAppStore } from '@/store/core/hooks';
import { teamStore } from '@/store/teamStore';
import { useTheme } from '@/theme';
import { StackNavigator } from './StackNavigator';

const FIRST_LAUNCH_STATE: InitialState = { index: 1, routes: [{ name: 'Tabs' }, { name: 'TeamForm', params: {} }] };

export function AppNavigation(): ReactElement {
  const hasTeam = useAppStore(teamStore, (state) => state.teams.length > 0);
  const { scheme, colours } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DarkTheme, dark: scheme === 'dark', colors: { ...DarkTheme.colors, background: colours.background } }),
    [scheme, colours.background],
  );
  // Sheets render inside BottomSheetModalProvider, so every context that their content reads wraps it.
  return (
    <NavigationContainer theme={navigationTheme} initialState={hasTeam ? undefined : FIRST_LAUNCH_STATE}>
      <ConfirmationProvider>
        <BottomSheetModalProvider>
          <StackNavigator />
        </BottomSheetModalProvider>
      </ConfirmationProvider>
      <MatchMonitor />
      <ToastHost />
    </NavigationContainer>
  );
}
