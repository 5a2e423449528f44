import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/types/services';

/** Readable by an upload that continues after the screen locks, and excluded from transfers to other phones. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore accepts only letters, digits, `.`, `-` and `_`. Distinct keys stay distinct. */
function escapeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

export const tokenStore: TokenStore = {
  get: (key) => SecureStore.getItemAsync(escapeKey(key), OPTIONS),
  set: (key, token) => SecureStore.setItemAsync(escapeKey(key), token, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(escapeKey(key), OPTIONS),
};
