import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store');

test('keys that differ only in punctuation map to distinct keys that SecureStore accepts', async () => {
  const keys = ['https://a:1', 'https://a/1', 'https://a_3a_1'];
  await Promise.all(keys.map((key) => tokenStore.set(key, 'token')));
  const storedKeys = jest.mocked(SecureStore.setItemAsync).mock.calls.map(([key]) => key);
  expect(new Set(storedKeys).size).toBe(keys.length);
  expect(storedKeys.join('')).toMatch(/^[\w.-]+$/);
});
