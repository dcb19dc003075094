import { Image } from 'expo-image';

import { imageCache } from './imageCache';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

test('clears the memory cache and the disk cache', async () => {
  await imageCache.clear();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
