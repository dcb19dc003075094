import { createApiClient } from '../../harness/apiClient';
import { signInWithCode } from '../../harness/signIn';
import { createInboxReader } from '../../mail/inboxReader';
import { settings } from '../settings';

const { apiBaseUrl, inboxUrl } = settings;

export const inbox = createInboxReader(async () => (await fetch(inboxUrl)).json());

async function isTokenValid(token) {
  try {
    await createApiClient({ apiBaseUrl, token }).get('/me');
    return true;
  } catch (error) {
    if (error.status === 401) return false;
    throw error;
  }
}

/** Reuses the last token of `email` while it is valid, because sign-in codes are rate-limited. */
export async function obtainToken(email) {
  const storageKey = `panel:token:${email}`;
  const storedToken = localStorage.getItem(storageKey);
  if (storedToken && (await isTokenValid(storedToken))) return storedToken;

  const token = await signInWithCode({ api: createApiClient({ apiBaseUrl }), inbox }, email);
  localStorage.setItem(storageKey, token);
  return token;
}
