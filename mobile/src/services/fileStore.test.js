import { blobUtilMock, getExistingPaths, setExistingPaths } from '../../tests/blobUtilMock';
import { fileStore } from './fileStore';

jest.mock('react-native-blob-util', () => require('../../tests/blobUtilMock').blobUtilMock);

const SOURCE_URI = 'file:///tmp/my%20swing.mov';

beforeEach(() => setExistingPaths(['/tmp/my swing.mov']));

test('copies a file and returns its path relative to the document directory', async () => {
  const path = await fileStore.saveFile(SOURCE_URI, 'a.mov');

  expect(path).toBe('uploads/a.mov');
  expect(getExistingPaths()).toContain('/app/documents/uploads/a.mov');
});

test('saves two files concurrently', async () => {
  const paths = await Promise.all([
    fileStore.saveFile(SOURCE_URI, 'a.mov'),
    fileStore.saveFile(SOURCE_URI, 'b.mov'),
  ]);

  expect(paths).toEqual(['uploads/a.mov', 'uploads/b.mov']);
});

test('replaces a file with the same name', async () => {
  await fileStore.saveFile(SOURCE_URI, 'a.mov');

  await expect(fileStore.saveFile(SOURCE_URI, 'a.mov')).resolves.toBe('uploads/a.mov');
});

test('rejects when the source is missing', async () => {
  await expect(fileStore.saveFile('file:///tmp/missing.mov', 'a.mov')).rejects.toThrow('not exist');
});

test('returns a percent-encoded file URI', () => {
  expect(fileStore.getUri('uploads/a #1.mov')).toBe('file:///app/documents/uploads/a%20%231.mov');
});

test('deletes a saved file', async () => {
  const path = await fileStore.saveFile(SOURCE_URI, 'a.mov');

  await fileStore.deleteFile(path);

  expect(getExistingPaths()).not.toContain('/app/documents/uploads/a.mov');
});

test('deleting a missing file succeeds', async () => {
  await expect(fileStore.deleteFile('uploads/missing.mov')).resolves.toBeUndefined();
});

test('rejects when an existing file cannot be deleted', async () => {
  const path = await fileStore.saveFile(SOURCE_URI, 'a.mov');
  blobUtilMock.fs.unlink.mockRejectedValueOnce(new Error('read-only file system'));

  await expect(fileStore.deleteFile(path)).rejects.toThrow('read-only file system');
});
