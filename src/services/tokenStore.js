import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'billwren.sessionToken';
// Keeps the token out of backups that can be restored to another phone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createTokenStore() {
  return {
    // Reading rejects when Android's keystore has lost the key. The user then signs in again.
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS).catch(() => null),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
  };
}
