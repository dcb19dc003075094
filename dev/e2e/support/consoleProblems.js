/** Notices that libraries print because of the browser or its emulation, and never on a phone. */
const BROWSER_ONLY_PATTERNS = [
  /^props\.pointerEvents is deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns an array to which the page's warnings, errors and uncaught exceptions are appended. */
export function collectConsoleProblems(page, { apiBaseUrl }) {
  const problems = [];

  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (!['warning', 'error'].includes(message.type())) return;
    const text = message.text();
    const { url } = message.location();
    // Chromium logs every failed request, also one that the app handles.
    const isApiFailure = text.startsWith('Failed to load resource') && url.startsWith(apiBaseUrl);
    if (isApiFailure || BROWSER_ONLY_PATTERNS.some((pattern) => pattern.test(text))) return;
    problems.push(`${text} (${url})`);
  });

  return problems;
}
