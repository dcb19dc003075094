import { getExistingPaths, setExistingPaths } from '../../tests/blobUtilMock';
import { deleteTemporaryFiles, generateTemporaryDirectoryPath } from './temporaryFiles';

jest.mock('expo-crypto', () => ({ randomUUID: () => '1' }));
jest.mock('react-native-blob-util', () => require('../../tests/blobUtilMock').blobUtilMock);

test('deletes downloads, picker copies and upload bodies', async () => {
  setExistingPaths([
    `${generateTemporaryDirectoryPath()}/sessions.csv`,
    '/app/cache/rn_image_picker_lib_temp_1.mp4',
    '/app/cache/rnfb-form-tmp1',
  ]);

  await deleteTemporaryFiles();

  expect(getExistingPaths()).toEqual([]);
});

test('keeps queued uploads and the image cache', async () => {
  const paths = ['/app/documents/uploads/a.mp4', '/app/cache/image_manager_disk_cache/1'];
  setExistingPaths(paths);

  await deleteTemporaryFiles();

  expect(getExistingPaths()).toEqual(paths);
});
