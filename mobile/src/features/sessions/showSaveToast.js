import { showToast } from '../../components/toast';

/** `isStored` is the result of an `enqueue` thunk. */
export function showSaveToast(isStored, message, action) {
  if (isStored) {
    showToast(message, { action });
    return;
  }
  showToast('This phone’s storage is full. Keep Cagework open until your work syncs.', {
    icon: 'alert',
    color: 'warning',
  });
}
