import { useRef, useState } from 'react';

import { showErrorToast } from './toast';

/**
 * Wraps `action` so that it cannot run twice at once. If it returns a promise, `isBusy` is true
 * until that settles, and a rejection goes to `onError`.
 */
export function useAction(action, onError = showErrorToast) {
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    const result = action(...args);
    if (!result?.then) return;

    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await result;
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { runAction, isBusy };
}
