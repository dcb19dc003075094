const POLL_INTERVAL_MS = 20;

/** Resolves with the first truthy result of `getResult`. */
export async function waitUntil(getResult, { description, timeoutMs = 20_000 }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`);
}
