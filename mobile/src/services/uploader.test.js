import { blobUtilMock, mockNextFetch, setExistingPaths } from '../../tests/blobUtilMock';
import { uploader } from './uploader';

jest.mock('react-native-blob-util', () => require('../../tests/blobUtilMock').blobUtilMock);

const REQUEST = {
  url: 'https://example.com/media',
  headers: { Authorization: 'Bearer token-1' },
  file: { uri: 'file:///app/my%20swing.mp4', name: 'swing.mp4', mimeType: 'video/mp4' },
};

function uploadWithResponse({ status, text = '' }, requestOverrides) {
  mockNextFetch(({ respond }) => respond(status, text));
  return uploader.uploadFile({ ...REQUEST, ...requestOverrides });
}

function getSentParts() {
  return blobUtilMock.fetch.mock.lastCall[3];
}

beforeEach(() => setExistingPaths(['/app/my swing.mp4']));

test('posts the decoded path as a multipart file part', async () => {
  await uploadWithResponse({ status: 201 });

  expect(blobUtilMock.fetch).toHaveBeenCalledWith(
    'POST',
    REQUEST.url,
    { Authorization: 'Bearer token-1', 'Content-Type': 'multipart/form-data' },
    [
      {
        name: 'file',
        filename: 'swing.mp4',
        type: 'video/mp4',
        data: 'ReactNativeBlobUtil-file:///app/my swing.mp4',
      },
    ],
  );
});

test('sends the fields that have a value as text before the file', async () => {
  await uploadWithResponse({ status: 201 }, { fields: { position: 0, caption: null } });

  expect(getSentParts()).toMatchObject([{ name: 'position', data: '0' }, { name: 'file' }]);
});

test('replaces quotes in the file name', async () => {
  await uploadWithResponse({ status: 201 }, { file: { ...REQUEST.file, name: '33" bat.mp4' } });

  expect(getSentParts()[0].filename).toBe('33_ bat.mp4');
});

test.each([
  [201, '{"id":"1"}', { id: '1' }],
  [413, '{"code":"too_large"}', { code: 'too_large' }],
  [502, '<h1>Bad Gateway</h1>', null],
  [204, '', null],
])('resolves for status %i with the body %p', async (status, text, expectedBody) => {
  expect(await uploadWithResponse({ status, text })).toEqual({ status, body: expectedBody });
});

test('rejects a response that has no status', async () => {
  await expect(uploadWithResponse({ status: undefined })).rejects.toThrow('without an HTTP status');
});

test('rejects on a network failure', async () => {
  mockNextFetch(({ fail }) => fail(new Error('connection lost')));

  await expect(uploader.uploadFile(REQUEST)).rejects.toThrow('connection lost');
});

test('rejects a missing file without sending a request', async () => {
  setExistingPaths([]);

  await expect(uploader.uploadFile(REQUEST)).rejects.toMatchObject({ code: 'file_missing' });
  expect(blobUtilMock.fetch).not.toHaveBeenCalled();
});

test('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  mockNextFetch(({ reportProgress, respond }) => {
    reportProgress(50, 200);
    respond(201, '');
  });

  await uploader.uploadFile({ ...REQUEST, onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('aborting the signal cancels the request', async () => {
  const controller = new AbortController();
  mockNextFetch(() => controller.abort());

  const upload = uploader.uploadFile({ ...REQUEST, signal: controller.signal });

  await expect(upload).rejects.toThrow('canceled');
});

test('sends no request when the signal is already aborted', async () => {
  const upload = uploader.uploadFile({ ...REQUEST, signal: AbortSignal.abort() });

  await expect(upload).rejects.toThrow('aborted');
  expect(blobUtilMock.fetch).not.toHaveBeenCalled();
});
