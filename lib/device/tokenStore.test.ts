import * as SecureStore from 'expo-secure-store';

import { deviceTokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('reads back a written token', async () => {
  await deviceTokenStore.writeToken('token');

  expect(await deviceTokenStore.readToken()).toBe('token');
});

test('reads null after the token is removed', async () => {
  await deviceTokenStore.writeToken('token');
  await deviceTokenStore.removeToken();

  expect(await deviceTokenStore.readToken()).toBeNull();
});

test('binds the token to this device', async () => {
  await deviceTokenStore.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
