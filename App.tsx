import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {queryClient} from '~/api/queryClient';
import {useAppStartup} from '~/hooks/useAppStartup';
import {i18n} from '~/i18n/i18n';
import {navigationRef} from '~/navigation/navigationRef';
import {RootNavigator} from '~/navigation/rootNavigator';
import type {Services} from '~/services/services';
import {ServicesContext} from '~/services/servicesContext';

interface AppProps {
  services: Services;
}

export default function App({services}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary fallback={null}>
                <AppContent />
              </ErrorBoundary>
              <Toast />
            </QueryClientProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement {
  const isReady = useAppStartup();
  if (!isReady) {
    return <View />;
  }
  return (
    <NavigationContainer ref={navigationRef}>
      <RootNavigator />
    </NavigationContainer>
  );
}
