import * as SecureStore from 'expo-secure-store';

import { createTokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test('returns the stored token until it is deleted', async () => {
  const tokenStore = createTokenStore();

  await tokenStore.setToken('token-1');
  expect(await tokenStore.getToken()).toBe('token-1');

  await tokenStore.deleteToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('stores the token for this phone only, under a key that the library accepts', async () => {
  await createTokenStore().setToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'token-1',
    {
      keychainAccessible: 'this-device-only',
    },
  );
});

test('treats a token that cannot be decrypted as missing', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await createTokenStore().getToken()).toBeNull();
});
