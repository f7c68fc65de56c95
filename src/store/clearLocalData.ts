import AsyncStorage from '@react-native-async-storage/async-storage';
import {queryClient} from '~/api/queryClient';
import {resetStoresInMemory} from './persistedStores';

/** Deletes every store and cached response, in memory and in storage. */
export async function clearLocalData(): Promise<void> {
  await queryClient.cancelQueries();
  resetStoresInMemory();
  queryClient.clear();
  await AsyncStorage.clear();
}
