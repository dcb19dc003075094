import { timeoutManager } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';

/** Configures the libraries' timers for a test file that runs the whole app without fake timers. */
export function configureRealTimers() {
  // The cache persister's 1-second throttle outlives the app, and a Jest worker has 500 ms to exit.
  timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    setInterval,
    clearTimeout,
    clearInterval,
  });

  // On a slow machine, a toast would hide before a test presses its action.
  const showToast = Toast.show;
  jest
    .spyOn(Toast, 'show')
    .mockImplementation((options) => showToast({ ...options, autoHide: false }));
}
