import { createSlice } from '@reduxjs/toolkit';

/** Never persisted: the token's only stored copy is in the keychain. */
export const authSlice = createSlice({
  name: 'auth',
  initialState: {
    isRestored: false,
    token: null,
    wasTokenRefused: false,
    pendingInviteCode: null,
    accountRequestTime: 0,
  },
  reducers: {
    setToken(state, { payload: { token, wasTokenRefused = false } }) {
      Object.assign(state, { isRestored: true, token, wasTokenRefused });
    },
    setPendingInviteCode(state, { payload: code }) {
      state.pendingInviteCode = code;
    },
    setAccountRequestTime(state, { payload: requestTime }) {
      state.accountRequestTime = requestTime;
    },
  },
  selectors: {
    selectAuth: (state) => state,
    selectToken: (state) => state.token,
    selectPendingInviteCode: (state) => state.pendingInviteCode,
  },
});

export const { setToken, setPendingInviteCode, setAccountRequestTime } = authSlice.actions;
export const { selectAuth, selectToken, selectPendingInviteCode } = authSlice.selectors;
