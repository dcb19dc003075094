import { Image } from 'expo-image';

/** @type {import('./types').ImageCache} */
export const imageCache = {
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
