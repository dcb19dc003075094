/**
 * Sends one write, and resolves with the response body. Every one of these requests is repeatable.
 *
 * @param {import('./syncQueueSlice').Write} write
 */
export function sendWrite({ type, sessionId, body }, { api, fileStore, signal, onProgress }) {
  const sessionPath = `/sessions/${sessionId}`;

  switch (type) {
    case 'createSession':
      return api.post('/sessions', body);
    case 'updateSession':
      return api.patch(sessionPath, body);
    case 'deleteSession':
      return api.delete(sessionPath);
    case 'setHighFive':
      return body.hasHighFived
        ? api.put(`${sessionPath}/high-five`)
        : api.delete(`${sessionPath}/high-five`);
    case 'uploadMedia': {
      const file = { uri: fileStore.getUri(body.path), name: body.id, mimeType: body.mimeType };
      return api.uploadFile(`${sessionPath}/media`, {
        fields: { id: body.id },
        file,
        signal,
        onProgress,
      });
    }
    case 'deleteMedia':
      return api.delete(`${sessionPath}/media/${body.id}`);
    default:
      throw new Error(`unknown write type: ${type}`);
  }
}
