import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { getApiBaseUrl } from './apiBaseUrl';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { links } from './links';
import { mediaPicker } from './mediaPicker';
import { createNetwork } from './network';
import { createPushService } from './pushService';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { getTimeZone } from './timeZone';
import { uploader } from './uploader';
import { VideoPlayer } from './VideoPlayer';

/** @returns {import('./types').Services} */
export function createDeviceServices() {
  return {
    apiBaseUrl: getApiBaseUrl({
      configuredUrl: process.env.EXPO_PUBLIC_API_URL,
      isDebugBuild: __DEV__,
    }),
    httpAdapter: 'xhr',
    createWebSocket: (url) => new WebSocket(url),
    generateId: randomUUID,
    getTimeZone,
    secureStorage,
    keyValueStorage: AsyncStorage,
    network: createNetwork(),
    links,
    mediaPicker,
    documentPicker,
    fileStore,
    uploader,
    imageCache,
    sharing,
    haptics,
    push: createPushService(),
    DatePicker,
    VideoPlayer,
  };
}
