import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import { convertUriToPath } from './fileSystem';

const LOCAL_FILE_NAME = 'import.csv';

// Android providers label CSV files as plain text or as Excel files, depending on their origin.
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();

async function pickDocument() {
  try {
    const [pickedDocument] = await pick({ type: CSV_TYPES });
    return pickedDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function pickCsv() {
  const pickedDocument = await pickDocument();
  if (!pickedDocument) return { status: 'cancelled' };

  const [copy] = await keepLocalCopy({
    files: [{ uri: pickedDocument.uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`failed to copy ${pickedDocument.uri}: ${copy.copyError}`);
  }

  // A provider may report no name, type or size.
  const { size } = await BlobUtil.fs.stat(convertUriToPath(copy.localUri));
  return {
    status: 'picked',
    file: {
      uri: copy.localUri,
      name: pickedDocument.name ?? LOCAL_FILE_NAME,
      mimeType: pickedDocument.type ?? 'text/csv',
      byteSize: size,
    },
  };
}

/** @type {import('./types').DocumentPicker} */
export const documentPicker = { pickCsv };
