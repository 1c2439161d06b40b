import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {TokenStore} from '../credentials';
import type {KeyValueStorage} from '../types';

const KEYCHAIN_SERVICE = 'be.rolvia.app.tokens';

// iOS keeps keychain items when the app is uninstalled. This key is deleted
// with the app, so it tells whether this installation wrote the item.
const HAS_TOKENS_KEY = 'hasKeychainTokens';

export function createNativeTokenStore(storage: KeyValueStorage): TokenStore {
  async function deleteTokens() {
    storage.removeItem(HAS_TOKENS_KEY);
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  }

  return {
    async readTokens() {
      if (storage.getItem(HAS_TOKENS_KEY) === null) {
        await deleteTokens();
        return null;
      }
      // Android rejects every read after it has lost the Keystore key, with no distinct
      // error code. null expires the session, and the next sign-in replaces the item.
      const item = await getGenericPassword({service: KEYCHAIN_SERVICE}).catch(
        () => null,
      );
      return item ? JSON.parse(item.password) : null;
    },

    async writeTokens(tokens) {
      storage.setItem(HAS_TOKENS_KEY, 'true');
      await setGenericPassword('tokens', JSON.stringify(tokens), {
        service: KEYCHAIN_SERVICE,
        // A token refresh can finish after the user has locked the phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    deleteTokens,
  };
}
