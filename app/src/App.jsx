import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { setServerUrl } from './api/client';
import ConfirmHost from './components/common/ConfirmHost';
import CrashBoundary from './components/common/CrashBoundary';
import EmptyNotice from './components/common/EmptyNotice';
import ToastHost from './components/common/ToastHost';
import RootNavigator from './components/navigation/RootNavigator';
import { useAppearance } from './hooks/useAppearance';
import { getDevice, setDevice } from './services/device';
import { usePreferenceStore } from './store/preferenceStore';
import { restoreSession, useSessionStore } from './store/sessionStore';
import { PaletteContext } from './theme/usePalette';
import { getServerUrlError } from './utils/serverUrl';

/** Returns the root component. `device` holds the server's address and the platform's adapters. */
export function createApp(device) {
  setDevice(device);
  setServerUrl(device.serverUrl);
  SplashScreen.preventAutoHideAsync();
  const configurationError = getServerUrlError(device);
  const Root = () => <App configurationError={configurationError} />;
  return Root;
}

const App = ({ configurationError }) => {
  const isRestored = useSessionStore((state) => state.status !== 'restoring');
  useEffect(() => {
    restoreState();
  }, []);

  return (
    <AppProviders>
      <View className="flex-1 justify-center bg-page dark:bg-page-dark">
        <CrashBoundary>
          {configurationError ? (
            <EmptyNotice
              icon="server-off"
              tone="danger"
              title="This build has no usable server address"
              message={configurationError}
            />
          ) : (
            isRestored && <RootNavigator />
          )}
        </CrashBoundary>
      </View>
      <ConfirmHost />
      <ToastHost />
    </AppProviders>
  );
};

const AppProviders = ({ children }) => {
  const { KeyboardProvider } = getDevice().keyboard;
  const palette = useAppearance();
  return (
    <GestureHandlerRootView>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaletteContext value={palette}>{children}</PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

async function restoreState() {
  await usePreferenceStore.persist.rehydrate();
  // An unreadable secure store must lead to Sign-in, not to an endless splash screen.
  await restoreSession().catch(() => useSessionStore.setState({ status: 'signedOut' }));
  await SplashScreen.hideAsync();
}
