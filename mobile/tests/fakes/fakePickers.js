/** Each pick takes one queued result. With none queued, the pick is cancelled. */
function createResultQueue() {
  const results = [];

  return {
    takeResult: async () => results.shift() ?? { status: 'cancelled' },
    setNextResult(result) {
      results.push(result);
    },
  };
}

export function createFakeMediaPicker() {
  const { takeResult, setNextResult } = createResultQueue();
  return { pickFromLibrary: jest.fn(takeResult), capture: jest.fn(takeResult), setNextResult };
}

export function createFakeDocumentPicker() {
  const { takeResult, setNextResult } = createResultQueue();
  return { pickCsv: jest.fn(takeResult), setNextResult };
}
