/**
 * Owns processes, databases and directories. A function that acquires one takes a scope and defers
 * its release. `close` releases them in reverse order, and continues past a failed release.
 */
export function createScope() {
  const cleanups = [];
  let closing;

  async function runCleanups() {
    const errors = [];
    while (cleanups.length > 0) {
      const runCleanup = cleanups.pop();
      try {
        await runCleanup();
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw new AggregateError(errors, `cleanup failed: ${errors.join('; ')}`);
  }

  return {
    defer(cleanup) {
      cleanups.push(cleanup);
    },
    close() {
      closing ??= runCleanups();
      return closing;
    },
  };
}

export async function runInScope(operation) {
  const scope = createScope();
  try {
    return await operation(scope);
  } finally {
    await scope.close();
  }
}
