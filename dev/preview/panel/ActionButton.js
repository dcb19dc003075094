import { useTransition } from 'react';

/** Is disabled while `action` runs. `onError` receives null at the start, then any failure. */
export function ActionButton({ action, onError, ...props }) {
  const [isPending, startTransition] = useTransition();

  function runAction() {
    onError(null);
    startTransition(() => action().catch(onError));
  }

  return <button disabled={isPending} onClick={runAction} {...props} />;
}
