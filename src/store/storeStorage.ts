import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-toast-message';
import type {PersistStorage} from 'zustand/middleware';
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
        Toast.show({
          type: 'error',
          text1: i18n.t('storage.writeFailedTitle'),
          text2: i18n.t('storage.writeFailedBody'),
        });
      }
    },
    removeItem: key => AsyncStorage.removeItem(key),
  };
}
