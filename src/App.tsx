import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from '@/components/AppThemeProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Button, EmptyState, MaxFontScaleContext, ScreenFrame } from '@/components/ui';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/services/types';
import { StoreProvider } from '@/store/core/hooks';
import { openStores } from '@/store/core/openStores';
import type { StoreContext } from '@/store/core/StoreContext';
import { getMaxFontScale } from '@/theme';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { getErrorMessage } from '@/types/errors';

type Startup =
  { status: 'opening' } | { status: 'ready'; context: StoreContext } | { status: 'failed'; errorMessage: string };

function StartupContent({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  const openApp = useCallback(() => {
    openStores(services).then(
      (context) => setStartup({ status: 'ready', context }),
      (error: unknown) => setStartup({ status: 'failed', errorMessage: getErrorMessage(error) }),
    );
  }, [services]);
  useEffect(openApp, [openApp]);

  const isStarting = startup.status === 'opening' || (!areFontsLoaded && !fontError);
  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  function retryOpening(): void {
    setStartup({ status: 'opening' });
    openApp();
  }

  if (isStarting) return null;
  if (startup.status === 'failed') {
    return (
      <ScreenFrame>
        <EmptyState
          illustration="flag"
          title="Evenside couldn’t open your data"
          message={`Nothing has been changed or deleted. ${startup.errorMessage}`}
        >
          <Button label="Retry" onPress={retryOpening} />
        </EmptyState>
      </ScreenFrame>
    );
  }
  return (
    <StoreProvider value={startup.context}>
      <AppThemeProvider>
        <ErrorBoundary>
          <AppNavigation />
        </ErrorBoundary>
      </AppThemeProvider>
    </StoreProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <MaxFontScaleContext value={getMaxFontScale(width)}>
          <StartupContent services={services} />
        </MaxFontScaleContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
