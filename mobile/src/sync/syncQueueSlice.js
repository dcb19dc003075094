import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectAccount, selectCurrentMembership } from '../features/account/accountSlice';

/**
 * A write that the server has not confirmed. This is a stored format.
 *
 * @typedef {object} Write
 * @property {string} id
 * @property {'createSession' | 'updateSession' | 'deleteSession' | 'setHighFive' | 'uploadMedia' | 'deleteMedia'} type
 * @property {string} userId
 * @property {string} membershipId The only membership that the write is sent as.
 * @property {string} sessionId
 * @property {object} body The request's data.
 * @property {object} [labels] Names for showing the session before the server has answered.
 * @property {'pending' | 'rejected' | 'failed'} status Only an upload can be `failed`.
 * @property {string} [errorCode]
 * @property {number} attemptCount The attempts that have started.
 */

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: { writes: [] },
  reducers: {
    addWrites(state, { payload: writes }) {
      state.writes.push(...writes);
    },
    updateWrite(state, { payload: { id, ...changes } }) {
      const write = state.writes.find((candidate) => candidate.id === id);
      if (write) Object.assign(write, changes);
    },
    removeWrites(state, { payload: ids }) {
      state.writes = state.writes.filter((write) => !ids.includes(write.id));
    },
  },
});

export const { addWrites, updateWrite, removeWrites } = syncQueueSlice.actions;

/** The signed-in user's writes, oldest first. Other users' writes wait for those users. */
export const selectUserWrites = createSelector(
  [(state) => state.syncQueue.writes, (state) => selectAccount(state)?.user.id],
  (writes, userId) => writes.filter((write) => write.userId === userId),
);

export const selectMembershipWrites = createSelector(
  [selectUserWrites, (state) => selectCurrentMembership(state)?.id],
  (writes, membershipId) => writes.filter((write) => write.membershipId === membershipId),
);

export function countUnsentSessions(writes) {
  return new Set(
    writes.filter((write) => write.type !== 'setHighFive').map((write) => write.sessionId),
  ).size;
}
