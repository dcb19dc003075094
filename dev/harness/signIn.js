/** Requests a sign-in code, reads it from the inbox and verifies it. Resolves with the token. */
export async function signInWithCode({ api, inbox }, email) {
  const [latestMessage] = await inbox.listMessages();
  await api.post('/auth/code', { email });
  const code = await inbox.readSignInCode(email, { afterId: latestMessage?.id });
  const { token } = await api.post('/auth/verify', { email, code });
  return token;
}

/** Replaces a device's account. It takes effect when `App` next mounts with these `services`. */
export async function signInDevice(services, token) {
  await services.keyValueStorage.removeItem('persist:account');
  await services.secureStorage.setToken(token);
}
