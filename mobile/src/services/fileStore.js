import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import {
  convertPathToUri,
  convertUriToPath,
  createDirectory,
  deletePath,
  sanitizeFileName,
} from './fileSystem';

const STORE_DIRECTORY = 'uploads';

function getAbsolutePath(path) {
  return `${BlobUtil.fs.dirs.DocumentDir}/${path}`;
}

async function createStoreDirectory() {
  const directory = getAbsolutePath(STORE_DIRECTORY);
  await createDirectory(directory);
  // On Android the manifest turns off backups for the whole app.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(directory);
}

async function saveFile(sourceUri, fileName) {
  const path = `${STORE_DIRECTORY}/${sanitizeFileName(fileName)}`;
  await createStoreDirectory();
  // iOS does not copy over an existing file.
  await deleteFile(path);
  await BlobUtil.fs.cp(convertUriToPath(sourceUri), getAbsolutePath(path));
  return path;
}

function getUri(path) {
  return convertPathToUri(getAbsolutePath(path));
}

function deleteFile(path) {
  return deletePath(getAbsolutePath(path));
}

/** @type {import('./types').FileStore} */
export const fileStore = { saveFile, getUri, deleteFile };
