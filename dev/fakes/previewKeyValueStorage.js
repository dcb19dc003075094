/** `getItem` waits for `fileRestoration`, so every stored file path has a URI once it is read. */
export function createPreviewKeyValueStorage({ fileRestoration }) {
  return {
    async getItem(key) {
      await fileRestoration;
      return localStorage.getItem(key);
    },
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
  };
}
