import { createSlice } from '@reduxjs/toolkit';

const NO_MEMBERSHIPS = [];

/** The last answer of `GET /me`, so that the app starts and switches profiles offline. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: { account: null, currentMembershipId: null },
  reducers: {
    setAccount(state, { payload: account }) {
      if (state.account?.user.id !== account?.user.id) {
        state.currentMembershipId =
          account?.memberships.length === 1 ? account.memberships[0].id : null;
      }
      state.account = account;
    },
    switchMembership(state, { payload: membershipId }) {
      state.currentMembershipId = membershipId;
    },
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectMemberships: (state) => state.account?.memberships ?? NO_MEMBERSHIPS,
    selectCurrentMembership: (state) =>
      state.account?.memberships.find(({ id }) => id === state.currentMembershipId),
  },
});

export const { setAccount, switchMembership } = accountSlice.actions;
export const { selectAccount, selectMemberships, selectCurrentMembership } = accountSlice.selectors;
