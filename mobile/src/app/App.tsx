import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { DeviceServices } from '@core/deviceServices';
import { useAppSelector } from '@hooks/useAppStore';
import { useConnectivityMonitor } from '@hooks/useConnectivityMonitor';
import { useLanguage } from '@hooks/useLanguage';
import { ServicesContext, useServices, type Services } from '@hooks/useServices';
import { ErrorBoundary, FatalErrorView, ToastProvider } from '@presentation/components';
import { getLocaleLanguage } from '@shared/i18n/i18n';
import { AppearanceProvider } from './AppearanceProvider';
import { useLinkListener } from './navigation/deepLinks';
import { SignedInNavigator, SignedOutNavigator } from './navigation/RootNavigators';
import { openServices } from './openServices';
import { SessionProvider } from './SessionProvider';

interface AppProps {
  deviceServices: DeviceServices;
  apiBaseUrl: string;
}

function AppContent(): ReactNode {
  const { device } = useServices();
  const session = useAppSelector(state => state.session.current);
  const themePreference = useAppSelector(state => state.preferences.theme);
  const language = useLanguage();
  useConnectivityMonitor();
  useLinkListener();
  useEffect(() => device.setNativeTheme(themePreference), [device, themePreference]);

  return (
    <AppearanceProvider language={language} themePreference={themePreference}>
      <ErrorBoundary>
        <ToastProvider>
          {session ? (
            <SessionProvider key={session.token} session={session}>
              <SignedInNavigator />
            </SessionProvider>
          ) : (
            <SignedOutNavigator />
          )}
        </ToastProvider>
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

export function App({ deviceServices, apiBaseUrl }: AppProps): ReactNode {
  const [services, setServices] = useState<Services | 'opening' | 'failed'>('opening');

  const startApp = useCallback(async () => {
    setServices(await openServices(deviceServices, apiBaseUrl).catch(() => 'failed' as const));
    await deviceServices.hideSplash();
  }, [deviceServices, apiBaseUrl]);
  useEffect(() => void startApp(), [startApp]);

  if (services === 'opening') return null;
  if (services === 'failed') {
    const language = getLocaleLanguage(deviceServices.deviceInfo.getLocale());
    return (
      <AppearanceProvider language={language} themePreference="system">
        <FatalErrorView reason="storageLocked" onRetry={startApp} />
      </AppearanceProvider>
    );
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={services.store}>
            <AppContent />
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
