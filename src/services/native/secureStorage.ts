import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../persistence';

function getService(key: string): string {
  return `com.kifulight.app.${key}`;
}

export const secureStorage: SecureStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      // Keeps the secret out of backups that restore to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}"`);
    }
  },
  async removeSecret(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};
