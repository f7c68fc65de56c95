import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecretStorage} from '../services';

export const keychainSecrets: SecretStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteSecret(key) {
    await resetGenericPassword({service: key});
  },
};
