import AsyncStorage from '@react-native-async-storage/async-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { secureStorage } from './secureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keychain', () => {
  const itemsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => itemsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }) => itemsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      itemsByService.set(service, { username, password });
      return { service };
    }),
  };
});

beforeEach(() => Promise.all([AsyncStorage.clear(), secureStorage.clearToken()]));

test('returns the stored token', async () => {
  await secureStorage.setToken('token-1');

  expect(await secureStorage.getToken()).toBe('token-1');
});

test('returns null after the token is cleared', async () => {
  await secureStorage.setToken('token-1');

  await secureStorage.clearToken();

  expect(await secureStorage.getToken()).toBeNull();
});

test('deletes the token of a previous install', async () => {
  await secureStorage.setToken('token-1');
  await AsyncStorage.clear();

  expect(await secureStorage.getToken()).toBeNull();
  expect(await getGenericPassword({ service: 'app.cagework.token' })).toBe(false);
});

test('restricts the token to this device', async () => {
  await secureStorage.setToken('token-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('rejects when the keychain write fails', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.setToken('token-1')).rejects.toThrow('keychain write failed');
});
