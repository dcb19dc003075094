import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker');
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const PHOTO_ASSET = { uri: 'file:///tmp/a.jpg', type: 'image/jpg', fileSize: 2048 };
const VIDEO_ASSET = { uri: 'file:///tmp/b.mp4', type: 'video/mp4', fileSize: 9000, duration: 4.5 };

function pickWithResponse(response, options = { kind: 'any', limit: 5 }) {
  launchImageLibrary.mockResolvedValueOnce(response);
  return mediaPicker.pickFromLibrary(options);
}

test('returns a photo with a standard MIME type and no duration', async () => {
  expect(await pickWithResponse({ assets: [PHOTO_ASSET] })).toEqual({
    status: 'picked',
    files: [
      {
        uri: PHOTO_ASSET.uri,
        kind: 'photo',
        mimeType: 'image/jpeg',
        byteSize: 2048,
        durationSec: null,
      },
    ],
  });
});

test('returns a recorded video with its duration', async () => {
  launchCamera.mockResolvedValueOnce({ assets: [VIDEO_ASSET] });

  const { files } = await mediaPicker.capture({ kind: 'video' });

  expect(files).toEqual([
    {
      uri: VIDEO_ASSET.uri,
      kind: 'video',
      mimeType: 'video/mp4',
      byteSize: 9000,
      durationSec: 4.5,
    },
  ]);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'unavailable'],
  [{ assets: [{ uri: 'file:///tmp/unreadable.jpg' }] }, 'unavailable'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  expect(await pickWithResponse(response)).toEqual({ status: expectedStatus });
});

test.each([
  ['any', 'mixed'],
  ['video', 'video'],
])('opens the library for kind %s with mediaType %s', async (kind, mediaType) => {
  await pickWithResponse({ didCancel: true }, { kind, limit: 3 });

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ mediaType, selectionLimit: 3 });
});

test('returns at most limit files', async () => {
  const response = { assets: [PHOTO_ASSET, VIDEO_ASSET, PHOTO_ASSET] };

  const { files } = await pickWithResponse(response, { kind: 'any', limit: 2 });

  expect(files).toHaveLength(2);
});

test('requests the re-encoding that converts HEIC to JPEG', async () => {
  await pickWithResponse({ didCancel: true });

  const [options] = launchImageLibrary.mock.lastCall;
  expect(options.quality).toBeLessThan(1);
  expect(options.assetRepresentationMode).toBe('compatible');
});

test('limits a recording to 60 seconds', async () => {
  launchCamera.mockResolvedValueOnce({ didCancel: true });

  await mediaPicker.capture({ kind: 'video' });

  expect(launchCamera.mock.lastCall[0]).toMatchObject({ mediaType: 'video', durationLimit: 60 });
});
