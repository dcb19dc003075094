import { createApiClient } from '../../api/createApiClient';
import { deleteQueryCaches, getCacheKey } from '../../api/queryCache';
import { setServerReachable } from '../../store/connectivitySlice';
import { selectAccount, selectMemberships, setAccount } from '../account/accountSlice';
import { selectAuth, selectToken, setAccountRequestTime, setToken } from './authSlice';

export function restoreSignIn() {
  return async (dispatch, _getState, { services }) => {
    // A keychain that cannot be read, as after a device restore, calls for a new sign-in.
    const token = await services.secureStorage.getToken().catch(() => null);
    if (!token) await dispatch(storeAccount(null));
    dispatch(setToken({ token }));
  };
}

export function signIn(token) {
  return async (dispatch, _getState, { services }) => {
    await services.secureStorage.setToken(token);
    dispatch(setToken({ token }));
  };
}

/** Works offline too. The server then keeps the token, which no device holds, until it expires. */
export function signOut() {
  return (dispatch) => {
    const api = dispatch(createCurrentClient());
    const cleared = dispatch(clearSignIn());
    api.delete('/auth/token').catch(() => {});
    return cleared;
  };
}

/** Clears the token and all cached data. The sync queue stays, for the same user's next sign-in. */
export function clearSignIn({ wasTokenRefused } = {}) {
  return (dispatch, _getState, { services }) => {
    dispatch(setToken({ token: null, wasTokenRefused }));
    return Promise.all([services.secureStorage.clearToken(), dispatch(storeAccount(null))]);
  };
}

/** Resolves with the account. A response that a newer one has overtaken is not stored. */
export function refreshAccount() {
  return async (dispatch, getState) => {
    const requestToken = selectToken(getState());
    const requestTime = performance.now();
    const account = await dispatch(createCurrentClient()).get('/me');

    const { token, accountRequestTime } = selectAuth(getState());
    if (token === requestToken && requestTime >= accountRequestTime) {
      dispatch(setAccountRequestTime(requestTime));
      await dispatch(updateAccount(account));
    }
    return account;
  };
}

export function createCurrentClient(membershipId) {
  return (dispatch, getState) => dispatch(createClient(selectToken(getState()), membershipId));
}

export function createClient(token, membershipId) {
  return (dispatch, getState, { services }) => {
    const isCurrentToken = () => token !== null && selectToken(getState()) === token;
    return createApiClient({
      services,
      token,
      membershipId,
      onUnauthorized: () => isCurrentToken() && dispatch(clearSignIn({ wasTokenRefused: true })),
      onMembershipInactive: () => isCurrentToken() && dispatch(dropMembership(membershipId)),
      onReachabilityChange: (isReachable) => dispatch(setServerReachable(isReachable)),
    });
  };
}

function dropMembership(membershipId) {
  return (dispatch, getState) => {
    const account = selectAccount(getState());
    const memberships = account.memberships.filter(({ id }) => id !== membershipId);
    return dispatch(updateAccount({ ...account, memberships }));
  };
}

/** Losing the last membership signs the user out. A user who signs in with none stays signed in. */
function updateAccount(account) {
  return (dispatch, getState) => {
    const hasLostAccess =
      account.memberships.length === 0 && selectMemberships(getState()).length > 0;
    return dispatch(hasLostAccess ? clearSignIn({ wasTokenRefused: true }) : storeAccount(account));
  };
}

/** Also deletes the cached data and images of memberships that ended or changed their role. */
function storeAccount(account) {
  return async (dispatch, getState, { services, flushStorage }) => {
    const previousKeys = selectMemberships(getState()).map(getCacheKey);
    dispatch(setAccount(account));
    const memberships = selectMemberships(getState());
    const currentKeys = memberships.map(getCacheKey);

    if (previousKeys.some((key) => !currentKeys.includes(key))) {
      await Promise.all([
        deleteQueryCaches(services.keyValueStorage, memberships),
        services.imageCache.clear(),
      ]);
    }
    await flushStorage();
  };
}
