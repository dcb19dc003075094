import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';

import { blobUtilMock } from '../../tests/blobUtilMock';
import { documentPicker } from './documentPicker';

jest.mock('react-native-blob-util', () => require('../../tests/blobUtilMock').blobUtilMock);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { csv: ['text/csv'], plainText: 'text/plain', xls: 'application/vnd.ms-excel' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const LOCAL_URI = 'file:///app/cache/1/import.csv';

beforeEach(() => {
  pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'Hawks.csv', type: 'text/plain' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: LOCAL_URI }]);
  blobUtilMock.fs.stat.mockResolvedValue({ size: 120 });
});

test('returns a local copy of the selected file', async () => {
  expect(await documentPicker.pickCsv()).toEqual({
    status: 'picked',
    file: { uri: LOCAL_URI, name: 'Hawks.csv', mimeType: 'text/plain', byteSize: 120 },
  });
});

test('defaults the name and type that a provider omits', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/1', name: null, type: null, size: null }]);

  const { file } = await documentPicker.pickCsv();

  expect(file).toMatchObject({ name: 'import.csv', mimeType: 'text/csv' });
});

test('returns cancelled when the picker is dismissed', async () => {
  pick.mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });

  expect(await documentPicker.pickCsv()).toEqual({ status: 'cancelled' });
});

test('rejects with any other picker error', async () => {
  pick.mockRejectedValue(new Error('no presenter'));

  await expect(documentPicker.pickCsv()).rejects.toThrow('no presenter');
});

test('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'disk full' }]);

  await expect(documentPicker.pickCsv()).rejects.toThrow('disk full');
});
