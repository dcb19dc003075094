import { selectAccount, selectCurrentMembership } from '../features/account/accountSlice';
import { addWrites, removeWrites, selectUserWrites, updateWrite } from './syncQueueSlice';

// Each `enqueue` thunk resolves with whether the device's storage holds the writes.

/** Each session is `{ body, labels, files }`, with files that `fileStore` already holds. */
export function enqueueSessions(sessions) {
  return enqueueWrites(
    sessions.flatMap(({ body, labels, files = [] }) => [
      { type: 'createSession', sessionId: body.id, body, labels },
      ...buildUploads(body.id, files),
    ]),
  );
}

export function enqueueUploads(sessionId, files) {
  return enqueueWrites(buildUploads(sessionId, files));
}

export function enqueueHighFive(sessionId, hasHighFived) {
  return enqueueWrites([{ type: 'setHighFive', sessionId, body: { hasHighFived } }]);
}

/** An edit of a rejected create or edit corrects that write, and sends it again. */
export function enqueueSessionEdit(sessionId, { body, labels }) {
  return (dispatch, getState, { flushStorage }) => {
    const fieldWrites = findSessionWrites(getState(), sessionId).filter(isFieldWrite);
    if (fieldWrites[0]?.status !== 'rejected') {
      return dispatch(enqueueWrites([{ type: 'updateSession', sessionId, body, labels }]));
    }
    const edits = [...fieldWrites, { body, labels }];
    dispatch(discardWrites(fieldWrites.slice(1)));
    dispatch(
      updateWrite({
        id: fieldWrites[0].id,
        status: 'pending',
        body: Object.assign({}, ...edits.map((edit) => edit.body)),
        labels: Object.assign({}, ...edits.map((edit) => edit.labels)),
      }),
    );
    return flushStorage();
  };
}

/** A session that cannot have reached the server is dropped without a request. */
export function enqueueSessionDeletion(sessionId, author) {
  return (dispatch, getState) => {
    const writes = findSessionWrites(getState(), sessionId);
    const creation = writes.find((write) => write.type === 'createSession');
    if (creation && (creation.attemptCount === 0 || creation.status === 'rejected')) {
      return dispatch(discardWrites(writes));
    }
    const isStored = dispatch(
      enqueueWrites([{ type: 'deleteSession', sessionId, body: {} }], author),
    );
    dispatch(discardWrites(writes.filter((write) => write !== creation)));
    return isStored;
  };
}

/** Tells the server about an unconfirmed upload too, because its response may have been lost. */
export function enqueueMediaDeletion(sessionId, mediaId) {
  return (dispatch, getState) => {
    const uploads = findSessionWrites(getState(), sessionId).filter(
      (write) => write.type === 'uploadMedia' && write.body.id === mediaId,
    );
    const isStored = dispatch(
      enqueueWrites([{ type: 'deleteMedia', sessionId, body: { id: mediaId } }]),
    );
    dispatch(discardWrites(uploads));
    return isStored;
  };
}

/** A session that the user has deleted meanwhile needs no correction, and is dropped. */
export function rejectWrite(write, errorCode) {
  return (dispatch, getState) => {
    const writes = findSessionWrites(getState(), write.sessionId);
    if (write.type === 'createSession' && writes.some(({ type }) => type === 'deleteSession')) {
      return dispatch(discardWrites(writes));
    }
    return dispatch(updateWrite({ id: write.id, status: 'rejected', errorCode }));
  };
}

export function retryUpload(write) {
  return updateWrite({ id: write.id, status: 'pending', attemptCount: 0 });
}

/** Discarding a create also discards the writes that wait for it. */
export function discardWrite(write) {
  return (dispatch, getState) =>
    dispatch(
      discardWrites(
        write.type === 'createSession' ? findSessionWrites(getState(), write.sessionId) : [write],
      ),
    );
}

/** Deletes an upload's file only after the stored queue has stopped referring to it. */
export function discardWrites(writes) {
  return async (dispatch, _getState, { services, flushStorage }) => {
    dispatch(removeWrites(writes.map((write) => write.id)));
    const isStored = await flushStorage();
    const uploads = writes.filter((write) => write.type === 'uploadMedia');
    await Promise.allSettled(
      uploads.map((upload) => services.fileStore.deleteFile(upload.body.path)),
    );
    return isStored;
  };
}

/** Stores the count before the request starts, so that it survives a crash during the request. */
export function recordAttempt(write) {
  return (dispatch, _getState, { flushStorage }) => {
    dispatch(updateWrite({ id: write.id, attemptCount: write.attemptCount + 1 }));
    return flushStorage();
  };
}

export function isFieldWrite(write) {
  return write.type === 'createSession' || write.type === 'updateSession';
}

/** `author` is `{ userId, membershipId }`, and defaults to the current membership. */
function enqueueWrites(drafts, author) {
  return (dispatch, getState, { services, flushStorage }) => {
    const authorFields = author ?? {
      userId: selectAccount(getState()).user.id,
      membershipId: selectCurrentMembership(getState()).id,
    };
    dispatch(
      addWrites(
        drafts.map((draft) => ({
          id: services.generateId(),
          ...authorFields,
          ...draft,
          status: 'pending',
          attemptCount: 0,
        })),
      ),
    );
    return flushStorage();
  };
}

function buildUploads(sessionId, files) {
  return files.map((file) => ({ type: 'uploadMedia', sessionId, body: file }));
}

function findSessionWrites(state, sessionId) {
  return selectUserWrites(state).filter((write) => write.sessionId === sessionId);
}
