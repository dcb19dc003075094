import { blobUtilMock, setExistingPaths } from '../../tests/blobUtilMock';
import { fileStore } from './fileStore';

jest.mock('react-native-blob-util', () => require('../../tests/blobUtilMock').blobUtilMock);

test('excludes saved files from backups', async () => {
  setExistingPaths(['/tmp/swing.mov']);

  await fileStore.saveFile('file:///tmp/swing.mov', 'a.mov');

  expect(blobUtilMock.ios.excludeFromBackupKey).toHaveBeenCalledWith('/app/documents/uploads');
});
