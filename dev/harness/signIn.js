/** Requests a sign-in code, reads it from the inbox and verifies it. Resolves with the token. */
export async function signInWithCode({ api, inbox }, email) {
  const [latestMessage] = await inbox.listMessages();
  await api.post('/auth/code', { email });
  const code = await inbox.readSignInCode(email, { afterId: latestMessage?.id });
  const { token } = await api.post('/auth/verify', { email, code });
  return token;
}

/**
 * Returns the storage entry in which redux-persist keeps the account slice, with `member` as the
 * current membership. Without it, a user with several memberships starts on the profile picker.
 */
export async function buildAccountEntry(member) {
  const account = await member.api.get('/me');
  const state = {
    account: JSON.stringify(account),
    currentMembershipId: JSON.stringify(member.id),
  };
  return { name: 'persist:account', value: JSON.stringify(state) };
}

/** Takes effect when `App` next mounts with these `services`. */
export async function signInDevice(services, member) {
  const { name, value } = await buildAccountEntry(member);
  await services.keyValueStorage.setItem(name, value);
  await services.secureStorage.setToken(member.token);
}
