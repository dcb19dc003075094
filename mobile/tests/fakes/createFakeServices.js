import { randomUUID } from 'node:crypto';

import { createPushService } from '../../src/services/pushService';
import { getTimeZone } from '../../src/services/timeZone';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeHttpAdapter } from './fakeHttpAdapter';
import { createFakeLinks } from './fakeLinks';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeDocumentPicker, createFakeMediaPicker } from './fakePickers';
import { createFakeSharing } from './fakeSharing';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './fakeStorage';
import { createFakeUploader } from './fakeUploader';
import { createFakeVideoPlayer } from './fakeVideoPlayer';
import { createFakeWebSocketFactory } from './fakeWebSocket';
import { openNodeSocket, sendNodeRequest } from './nodeTransports';

/**
 * Creates one device for Jest. It holds the storage and files, so unmounting the app and rendering
 * it again with the same object is an app restart. Requests go to a real server: pass its address
 * as `overrides.apiBaseUrl`.
 *
 * @param {Partial<import('../../src/services/types').Services>} [overrides]
 */
export function createFakeServices(overrides = {}) {
  const {
    network = createFakeNetwork(),
    httpAdapter = createFakeHttpAdapter({ network, adapter: sendNodeRequest }),
    fileStore = createFakeFileStore(),
  } = overrides;

  return {
    apiBaseUrl: '',
    httpAdapter,
    createWebSocket: createFakeWebSocketFactory({ network, openSocket: openNodeSocket }),
    generateId: () => randomUUID(),
    getTimeZone,
    secureStorage: createFakeSecureStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    network,
    links: createFakeLinks({ openSettings: jest.fn(async () => {}) }),
    mediaPicker: createFakeMediaPicker(),
    documentPicker: createFakeDocumentPicker(),
    fileStore,
    uploader: createFakeUploader({ httpAdapter, readFile: fileStore.readFile }),
    imageCache: { clear: jest.fn(async () => {}) },
    sharing: createFakeSharing({ httpAdapter }),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    push: createPushService(),
    DatePicker: FakeDatePicker,
    VideoPlayer: createFakeVideoPlayer(),
    ...overrides,
  };
}
