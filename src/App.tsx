import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { AppNavigator } from './navigation/AppNavigator';
import { useOrderNotifications } from './orders/useOrderNotifications';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { StaffAlerts } from './staff/alerts/StaffAlerts';
import { StoreProvider } from './store/StoreProvider';
import { useConnectivitySync } from './store/useConnectivitySync';
import { useSessionSync } from './store/useSessionSync';
import { useSettingsSync } from './store/useSettingsSync';
import { colors } from './theme';

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StoreProvider>
            <ErrorBoundary onError={services.crashReports.recordError}>
              <BackgroundSync />
              <NavigationContainer theme={navigationTheme}>
                <BottomSheetModalProvider>
                  <AppNavigator />
                </BottomSheetModalProvider>
                <StaffAlerts />
              </NavigationContainer>
              <ToastHost />
            </ErrorBoundary>
          </StoreProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** A component of its own, so that its state changes render no screen. */
function BackgroundSync(): ReactNode {
  useSettingsSync();
  useConnectivitySync();
  useSessionSync();
  useOrderNotifications();
  return null;
}
