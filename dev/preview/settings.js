/**
 * `npm run dev` passes the addresses in the environment. Browser tests share one bundle between
 * many servers, and set `window.previewSettings` instead.
 */
export const settings = {
  apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
  inboxUrl: process.env.EXPO_PUBLIC_INBOX_URL,
  /** Whether the page is the phone's screen alone, with no frame and no dev panel. */
  isDeviceOnly: false,
  ...window.previewSettings,
};
