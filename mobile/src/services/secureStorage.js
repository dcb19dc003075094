import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

const KEYCHAIN_ITEM = { service: 'app.cagework.token' };
const KEYCHAIN_ACCOUNT = 'cagework';

// An iOS uninstall deletes AsyncStorage and keeps the keychain, so a token without this marker
// belongs to a previous install.
const INSTALL_MARKER_KEY = 'device:installMarker';

async function clearToken() {
  await Keychain.resetGenericPassword(KEYCHAIN_ITEM);
}

async function getToken() {
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    await clearToken();
    return null;
  }
  const credentials = await Keychain.getGenericPassword(KEYCHAIN_ITEM);
  return credentials ? credentials.password : null;
}

async function setToken(token) {
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  const result = await Keychain.setGenericPassword(KEYCHAIN_ACCOUNT, token, {
    ...KEYCHAIN_ITEM,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`keychain write failed for service ${KEYCHAIN_ITEM.service}`);
}

/** @type {import('./types').SecureStorage} */
export const secureStorage = { getToken, setToken, clearToken };
