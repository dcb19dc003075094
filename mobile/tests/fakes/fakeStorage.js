const TOKEN_KEY = 'device:token';

export function createFakeKeyValueStorage() {
  const values = new Map();

  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFakeSecureStorage(keyValueStorage = createFakeKeyValueStorage()) {
  return {
    getToken: () => keyValueStorage.getItem(TOKEN_KEY),
    setToken: (token) => keyValueStorage.setItem(TOKEN_KEY, token),
    clearToken: () => keyValueStorage.removeItem(TOKEN_KEY),
  };
}
