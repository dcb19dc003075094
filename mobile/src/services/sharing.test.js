import Share from 'react-native-share';

import {
  blobUtilMock,
  getExistingPaths,
  mockNextFetch,
  setExistingPaths,
} from '../../tests/blobUtilMock';
import { sharing } from './sharing';

jest.mock('expo-crypto', () => ({ randomUUID: () => '1' }));
jest.mock('react-native-blob-util', () => require('../../tests/blobUtilMock').blobUtilMock);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.useFakeTimers();

const REQUEST = {
  url: 'https://example.com/export',
  headers: { Authorization: 'Bearer token-1' },
  fileName: 'Hawks sessions.csv',
  mimeType: 'text/csv',
};

function shareWithStatus(status) {
  mockNextFetch(({ respond }) => respond(status));
  return sharing.shareDownload(REQUEST);
}

function cancelNextShare() {
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });
}

beforeEach(() => setExistingPaths([]));
afterEach(() => jest.clearAllTimers());

test('shares text with its title', async () => {
  await sharing.shareText({ title: 'Invite', message: 'ABC234' });

  expect(Share.open.mock.lastCall[0]).toMatchObject({ title: 'Invite', message: 'ABC234' });
});

test('cancelling a text share is not an error', async () => {
  cancelNextShare();

  await expect(sharing.shareText({ title: 'Invite', message: 'ABC234' })).resolves.toBeUndefined();
});

test('downloads with the request headers', async () => {
  await shareWithStatus(200);

  expect(blobUtilMock.fetch).toHaveBeenCalledWith('GET', REQUEST.url, REQUEST.headers);
});

test('shares the downloaded file under its file name', async () => {
  await shareWithStatus(200);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///app/cache/cagework-temporary-1/Hawks%20sessions.csv',
    type: 'text/csv',
  });
});

test('returns an HTTP error status without opening the share sheet', async () => {
  expect(await shareWithStatus(403)).toEqual({ status: 403 });
  expect(Share.open).not.toHaveBeenCalled();
});

test('cancelling a file share is not an error', async () => {
  cancelNextShare();

  expect(await shareWithStatus(200)).toEqual({ status: 200 });
});

test('keeps the file for the receiving app, then deletes it', async () => {
  await shareWithStatus(200);
  expect(getExistingPaths()).toHaveLength(1);

  await jest.runAllTimersAsync();

  expect(getExistingPaths()).toEqual([]);
});

test('deletes the partial file of a failed download', async () => {
  mockNextFetch(({ fail }) => fail(new Error('connection lost')));

  await expect(sharing.shareDownload(REQUEST)).rejects.toThrow('connection lost');
  await jest.runAllTimersAsync();

  expect(getExistingPaths()).toEqual([]);
});
