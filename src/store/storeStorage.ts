import AsyncStorage from '@react-native-async-storage/async-storage';
import type {PersistStorage} from 'zustand/middleware';
import {showToast} from '~/components/ui/toast';
import {i18n} from '~/i18n/i18n';

export function createStoreStorage<State>(): PersistStorage<State> {
  return {
    async getItem(key) {
      const json = await AsyncStorage.getItem(key);
      if (json === null) {
        return null;
      }
      try {
        return JSON.parse(json);
      } catch {
        // The store starts empty; the copy keeps its next write from destroying the damaged data.
        await AsyncStorage.setItem(`${key}.damaged`, json);
        return null;
      }
    },
    async setItem(key, value) {
      try {
        await AsyncStorage.setItem(key, JSON.stringify(value));
      } catch {
        // The state stays in memory, and the store's next write includes it.
        showToast({
          tone: 'error',
          title: i18n.t('storage.writeFailedTitle'),
          message: i18n.t('storage.writeFailedBody'),
        });
      }
    },
    removeItem: key => AsyncStorage.removeItem(key),
  };
}
