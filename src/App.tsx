import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ModalBackground } from './components/ModalBackground';
import { RuntimeContext } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { SaveFailureFrame } from './screens/shell/SaveFailureFrame';
import { StartupScreen } from './screens/shell/StartupScreen';
import { ToastHost } from './screens/shell/ToastHost';
import type { AppServices } from './services/appServices';
import { createRuntime } from './store/runtime';
import { loadState, startBackgroundTasks } from './store/startup';
import { DARK_THEME, FONT_ASSETS, LIGHT_THEME } from './theme';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement | null {
  const [runtime] = useState(() => createRuntime(services));
  const isLoaded = useStore(runtime.store, (state) => state.loadStatus === 'loaded');
  const appearance = useStore(runtime.store, (state) => state.settings.appearance);
  const systemAppearance = useColorScheme();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const canRenderText = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    runtime.services.device.setRotationAllowed(false);
    void loadState(runtime);
  }, [runtime]);
  useEffect(() => (isLoaded ? startBackgroundTasks(runtime) : undefined), [runtime, isLoaded]);
  useEffect(() => {
    if (canRenderText) runtime.services.device.hideSplashScreen();
  }, [runtime, canRenderText]);

  if (!canRenderText) return null;
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
            <StatusBar style="light" />
            <ModalBackground>
              <SaveFailureFrame>{isLoaded ? <RootNavigator /> : <StartupScreen />}</SaveFailureFrame>
            </ModalBackground>
            <ToastHost />
          </PaperProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
