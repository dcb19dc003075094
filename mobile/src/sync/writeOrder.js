import { selectAccount } from '../features/account/accountSlice';
import { selectToken } from '../features/auth/authSlice';
import { selectIsOnline } from '../store/connectivitySlice';
import { isFieldWrite } from './queueActions';
import { selectUserWrites } from './syncQueueSlice';

// Which write is sent next.

/** Writes go in order. A rejected create or edit holds back only its own session's writes. */
export function findNextDataWrite(state) {
  const writes = listSendableWrites(state);
  const blockedSessionIds = writes
    .filter((write) => write.status === 'rejected' && isFieldWrite(write))
    .map((write) => write.sessionId);
  return writes.find(
    (write) =>
      write.type !== 'uploadMedia' &&
      write.status === 'pending' &&
      !blockedSessionIds.includes(write.sessionId),
  );
}

/** An upload waits until the server has its session, and has freed the slots of deleted media. */
export function findNextUpload(state) {
  const writes = listSendableWrites(state);
  const blockedSessionIds = writes
    .filter(
      ({ type, status }) =>
        type === 'createSession' || (type === 'deleteMedia' && status === 'pending'),
    )
    .map((write) => write.sessionId);
  return writes.find(
    (write) =>
      write.type === 'uploadMedia' &&
      write.status === 'pending' &&
      !blockedSessionIds.includes(write.sessionId),
  );
}

/** The writes of a removed membership stay queued, because a coach can restore it. */
function listSendableWrites(state) {
  if (!selectIsOnline(state) || !selectToken(state)) return [];
  return selectUserWrites(state).filter((write) =>
    selectAccount(state).memberships.some((membership) => membership.id === write.membershipId),
  );
}
