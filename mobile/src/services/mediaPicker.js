import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const MAX_PHOTO_EDGE_PX = 2560;
const MAX_RECORDING_DURATION_SEC = 60;

const ENCODING_OPTIONS = {
  // With a quality of 1, iOS returns HEIC bytes labelled as JPEG.
  quality: 0.8,
  maxWidth: MAX_PHOTO_EDGE_PX,
  maxHeight: MAX_PHOTO_EDGE_PX,
  assetRepresentationMode: 'compatible',
};

function parseAsset({ uri, type, fileSize, duration }) {
  const isVideo = duration !== undefined;
  return {
    uri,
    kind: isVideo ? 'video' : 'photo',
    // iOS derives the type from the file extension.
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
    byteSize: fileSize,
    durationSec: isVideo ? duration : null,
  };
}

function parseResponse({ didCancel, errorCode, assets }, limit) {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };
  // An iCloud photo that iOS cannot download is returned with no error and no `fileSize`.
  if (errorCode || assets.some((asset) => !asset.fileSize)) return { status: 'unavailable' };
  // Android devices without the system photo picker ignore `selectionLimit`.
  return { status: 'picked', files: assets.slice(0, limit).map(parseAsset) };
}

async function pickFromLibrary({ kind, limit }) {
  const response = await launchImageLibrary({
    ...ENCODING_OPTIONS,
    mediaType: kind === 'any' ? 'mixed' : 'video',
    selectionLimit: limit,
  });
  return parseResponse(response, limit);
}

async function capture({ kind }) {
  // On iOS, `launchCamera` does not report a denial. Android's camera app needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) return { status: 'unavailable' };
    if (permission !== RESULTS.GRANTED) return { status: 'denied' };
  }
  const response = await launchCamera({
    ...ENCODING_OPTIONS,
    mediaType: kind,
    durationLimit: MAX_RECORDING_DURATION_SEC,
    presentationStyle: 'fullScreen',
  });
  return parseResponse(response, 1);
}

/** @type {import('./types').MediaPicker} */
export const mediaPicker = { pickFromLibrary, capture };
