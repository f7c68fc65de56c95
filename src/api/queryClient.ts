import AsyncStorage from '@react-native-async-storage/async-storage';
import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {focusManager, QueryClient} from '@tanstack/react-query';
import {milliseconds} from 'date-fns/milliseconds';

/** Increment when a persisted response changes shape; older entries are then discarded. */
const CACHE_VERSION = '1';
const CACHE_KEY_PREFIX = 'queryCache';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a query still runs once so that it can restore its persisted response.
      networkMode: 'offlineFirst',
      // A failure is shown at once, with Retry; reconnecting and foregrounding refetch.
      retry: false,
      staleTime: milliseconds({minutes: 1}),
    },
    mutations: {networkMode: 'always'},
  },
});

// One storage entry per query keeps each entry under Android's size limit.
const storagePersister = experimental_createQueryPersister({
  prefix: CACHE_KEY_PREFIX,
  buster: CACHE_VERSION,
  maxAge: milliseconds({days: 30}),
  storage: {
    getItem: key => AsyncStorage.getItem(key),
    // A response that cannot be cached is fetched again, so a failed write loses nothing.
    setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => {}),
    removeItem: key => AsyncStorage.removeItem(key),
    entries: readCacheEntries,
  },
});

/** Pass `persister: getOfflinePersister()` to a query whose response must be available offline. */
export function getOfflinePersister(): typeof storagePersister.persisterFn {
  return storagePersister.persisterFn;
}

/**
 * Deletes expired entries when the app next leaves the foreground, since that parses every entry
 * and would delay the first screen. Returns a function that cancels the cleanup.
 */
export function scheduleCacheCleanup(): () => void {
  const unsubscribe = focusManager.subscribe(isFocused => {
    if (!isFocused) {
      unsubscribe();
      // Expired entries are also dropped when read, so a failed cleanup only costs space.
      storagePersister.persisterGc().catch(() => {});
    }
  });
  return unsubscribe;
}

export async function clearResponseCache(): Promise<void> {
  queryClient.clear();
  await storagePersister.removeQueries();
}

async function readCacheEntries(): Promise<[string, string][]> {
  const keys = await AsyncStorage.getAllKeys();
  const valueByKey = await AsyncStorage.getMany(
    keys.filter(key => key.startsWith(CACHE_KEY_PREFIX)),
  );
  return Object.entries(valueByKey).map(([key, value]) => [key, value ?? '']);
}
