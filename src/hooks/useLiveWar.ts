import {focusManager, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {storeWarStatus, useWarStatus} from '~/api/clans';
import type {WarStatus} from '~/api/schema';
import {subscribeToWar} from '~/api/warSocket';
import {useServices} from '~/services/servicesContext';
import {useIsOnline} from './useIsOnline';

export type WarConnection = 'connecting' | 'live' | 'pulling' | 'offline';

interface LiveWar {
  query: UseQueryResult<WarStatus>;
  connection: WarConnection;
}

const subscribeToFocus = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

/** A clan's war, pushed over the socket while that works and pulled otherwise. */
export function useLiveWar(clanTag: string | null): LiveWar {
  const {server} = useServices();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () =>
    focusManager.isFocused(),
  );
  const [connection, setConnection] = useState<WarConnection>('connecting');
  const query = useWarStatus(clanTag, {isPulling: connection !== 'live'});

  useEffect(() => {
    if (clanTag === null || !isOnline || !isInForeground) {
      return undefined;
    }
    const unsubscribe = subscribeToWar(server, clanTag, {
      onStatus: storeWarStatus,
      onLiveChange: isLive => setConnection(isLive ? 'live' : 'pulling'),
    });
    return () => {
      unsubscribe();
      setConnection('connecting');
    };
  }, [server, clanTag, isOnline, isInForeground]);

  return {query, connection: isOnline ? connection : 'offline'};
}
