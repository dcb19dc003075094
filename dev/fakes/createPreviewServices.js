import { AxiosHeaders, getAdapter } from 'axios';

import { getTimeZone } from '../../mobile/src/services/timeZone';
import { createFakeHttpAdapter } from '../../mobile/tests/fakes/fakeHttpAdapter';
import { createFakeLinks } from '../../mobile/tests/fakes/fakeLinks';
import { createFakeSharing } from '../../mobile/tests/fakes/fakeSharing';
import { createFakeSecureStorage } from '../../mobile/tests/fakes/fakeStorage';
import { createFakeUploader } from '../../mobile/tests/fakes/fakeUploader';
import { createFakeWebSocketFactory } from '../../mobile/tests/fakes/fakeWebSocket';
import { downloadShare } from './downloadShare';
import { PreviewDatePicker } from './PreviewDatePicker';
import { createPreviewFileStore } from './previewFileStore';
import { createPreviewKeyValueStorage } from './previewKeyValueStorage';
import { createPreviewNetwork } from './previewNetwork';
import { createPreviewDocumentPicker, createPreviewMediaPicker } from './previewPickers';
import { createPreviewPushService } from './previewPushService';
import { createPreviewVideoPlayer } from './previewVideoPlayer';

/** The page's `link` query parameter is the URL that launched the app. */
function createPreviewLinks() {
  const links = createFakeLinks({
    openSettings: async () => alert('On a phone, this opens Cagework in Settings.'),
  });
  links.setInitialUrl(new URLSearchParams(location.search).get('link'));
  return links;
}

/** Creates the browser's `Services`, with the controls that the dev panel uses. */
export function createPreviewServices({ apiBaseUrl }) {
  let currentMembershipId;

  /** Also records the membership that the app acts as, which test notifications go to. */
  function sendRequest(config) {
    currentMembershipId =
      AxiosHeaders.from(config.headers).get('X-Membership-Id') ?? currentMembershipId;
    return getAdapter('xhr')(config);
  }

  const network = createPreviewNetwork();
  const httpAdapter = createFakeHttpAdapter({ network, adapter: sendRequest });
  const fileStore = createPreviewFileStore();
  const keyValueStorage = createPreviewKeyValueStorage({
    fileRestoration: fileStore.restoreFiles(),
  });
  const secureStorage = createFakeSecureStorage(keyValueStorage);

  return {
    apiBaseUrl,
    httpAdapter,
    createWebSocket: createFakeWebSocketFactory({
      network,
      openSocket: (url) => new WebSocket(url),
    }),
    generateId: () => crypto.randomUUID(),
    getTimeZone,
    secureStorage,
    keyValueStorage,
    network,
    links: createPreviewLinks(),
    mediaPicker: createPreviewMediaPicker(fileStore),
    documentPicker: createPreviewDocumentPicker(fileStore),
    fileStore,
    uploader: createFakeUploader({ httpAdapter, readFile: fileStore.readFile }),
    sharing: createFakeSharing({ httpAdapter, onShare: downloadShare }),
    push: createPreviewPushService({
      apiBaseUrl,
      getToken: secureStorage.getToken,
      getMembershipId: () => currentMembershipId,
    }),
    DatePicker: PreviewDatePicker,
    VideoPlayer: createPreviewVideoPlayer({ httpAdapter }),
    // A page can neither clear the browser's image cache nor play haptics.
    imageCache: { async clear() {} },
    haptics: { playTap() {}, playSuccess() {} },
  };
}
