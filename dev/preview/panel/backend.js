import { createApiClient } from '../../harness/apiClient';
import { createMember } from '../../harness/member';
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
async function obtainToken(email) {
  const storageKey = `panel:token:${email}`;
  const storedToken = localStorage.getItem(storageKey);
  if (storedToken && (await isTokenValid(storedToken))) return storedToken;

  const token = await signInWithCode({ api: createApiClient({ apiBaseUrl }), inbox }, email);
  localStorage.setItem(storageKey, token);
  return token;
}

/** Resolves with the membership of `email` that has `role`. */
export async function signInMember({ email, role }) {
  const token = await obtainToken(email);
  const { memberships } = await createApiClient({ apiBaseUrl, token }).get('/me');
  const membership = memberships.find((item) => item.role === role);
  if (!membership) throw new Error(`${email} has no ${role} membership. Run npm run db:reset.`);
  return createMember({ apiBaseUrl, membership, email, token });
}
