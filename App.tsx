import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CardCatalogProvider} from '~/api/cards';
import {queryClient} from '~/api/queryClient';
import {Background} from '~/components/ui/background';
import {ToastHost} from '~/components/ui/toastHost';
import {useAppStartup} from '~/hooks/useAppStartup';
import {i18n} from '~/i18n/i18n';
import {navigationRef} from '~/navigation/navigationRef';
import {navigationTheme} from '~/navigation/navigationTheme';
import {RootNavigator} from '~/navigation/rootNavigator';
import {RecoveryScreen} from '~/screens/recovery';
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
              <StatusBar barStyle="light-content" />
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <AppContent />
              </ErrorBoundary>
              <ToastHost />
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
    return <Background />;
  }
  return (
    <CardCatalogProvider>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <RootNavigator />
      </NavigationContainer>
    </CardCatalogProvider>
  );
}
