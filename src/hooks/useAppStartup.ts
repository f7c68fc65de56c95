import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {configureHttpClient} from '~/api/client';
import {subscribeToDeviceState} from '~/api/deviceState';
import {scheduleCacheCleanup} from '~/api/queryClient';
import {restoreAccount} from '~/api/restoreAccount';
import {useServices} from '~/services/servicesContext';
import {hydrateStores} from '~/store/persistedStores';

/** Returns true once stored data is loaded. A failed read goes to the nearest error boundary. */
export function useAppStartup(): boolean {
  const services = useServices();
  const {showBoundary} = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    configureHttpClient(services.server);
    subscribeToDeviceState();
    hydrateStores()
      .then(() => restoreAccount(services))
      .then(() => setIsReady(true), showBoundary);
  }, [services, showBoundary]);

  useEffect(scheduleCacheCleanup, []);

  return isReady;
}
