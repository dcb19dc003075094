import { randomUUID } from 'expo-crypto';
import BlobUtil from 'react-native-blob-util';

import { deletePath } from './fileSystem';

const DIRECTORY_PREFIX = 'cagework-temporary-';

const TEMPORARY_PREFIXES = [
  DIRECTORY_PREFIX,
  // On Android, image-picker never deletes its copies of the selected media.
  'rn_image_picker_lib_temp_',
  // On Android, blob-util leaves the request body of an interrupted upload.
  'rnfb-form-tmp',
];

export function generateTemporaryDirectoryPath() {
  return `${BlobUtil.fs.dirs.CacheDir}/${DIRECTORY_PREFIX}${randomUUID()}`;
}

/** Deletes the temporary files of earlier runs. Call it at launch, while none is in use. */
export async function deleteTemporaryFiles() {
  const { CacheDir } = BlobUtil.fs.dirs;
  const names = await BlobUtil.fs.ls(CacheDir);
  const temporaryNames = names.filter((name) =>
    TEMPORARY_PREFIXES.some((prefix) => name.startsWith(prefix)),
  );
  await Promise.all(temporaryNames.map((name) => deletePath(`${CacheDir}/${name}`)));
}
