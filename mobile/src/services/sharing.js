import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { convertPathToUri, deletePath, sanitizeFileName } from './fileSystem';
import { generateTemporaryDirectoryPath } from './temporaryFiles';

// On Android, `Share.open` resolves before the receiving app has read the file.
const DOWNLOAD_RETENTION_MS = 5 * 60_000;

async function shareText({ title, message }) {
  await Share.open({ title, subject: title, message, failOnCancel: false });
}

async function shareDownload({ url, headers, fileName, mimeType }) {
  const directory = generateTemporaryDirectoryPath();
  const path = `${directory}/${sanitizeFileName(fileName)}`;
  try {
    const response = await BlobUtil.config({ path }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status === 200) {
      await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
    }
    return { status };
  } finally {
    setTimeout(() => deletePath(directory), DOWNLOAD_RETENTION_MS);
  }
}

/** @type {import('./types').Sharing} */
export const sharing = { shareText, shareDownload };
