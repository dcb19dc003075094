import { buildAccountEntry } from '../../harness/signIn.js';
import { createApiRoutes } from './apiRoutes.js';

/** Points the preview in `page` at a backend. `settings` are those of dev/preview/settings.js. */
export async function configurePreview(page, settings) {
  await page.addInitScript((value) => {
    window.previewSettings = value;
  }, settings);
  // A development bundle opens Metro's sockets, which the static server does not have.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
}

/** Makes `page` a phone's screen, and returns its controls. */
export async function createDevice(page, { apiBaseUrl }) {
  await configurePreview(page, { apiBaseUrl, isDeviceOnly: true });
  const apiRoutes = createApiRoutes(page, { apiBaseUrl });

  async function loadApp(url) {
    await page.goto(url);
    await page.locator('.system-bars').waitFor();
    await apiRoutes.waitForIdle();
  }

  /** Starts the app for the first time: signed in as `member`, opened by `link`. */
  async function launchApp({ member, link } = {}) {
    if (member) {
      const origin = process.env.E2E_PREVIEW_URL;
      const localStorage = [
        { name: 'device:token', value: member.token },
        await buildAccountEntry(member),
      ];
      await page.context().setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
    }
    const firstRequest = member && page.waitForRequest(`${apiBaseUrl}/**`);
    await Promise.all([firstRequest, loadApp(link ? `/?${new URLSearchParams({ link })}` : '/')]);
    await apiRoutes.waitForIdle();
  }

  return {
    page,
    ...apiRoutes,
    launchApp,
    restartApp: () => loadApp('/'),
    setAirplaneMode: (isOn) =>
      page.evaluate((isOnline) => window.previewServices.network.setOnline(isOnline), !isOn),
    setPermissionDenied: (isDenied) =>
      page.evaluate(
        (value) => window.previewServices.mediaPicker.setPermissionDenied(value),
        isDenied,
      ),
    emitTestNotification: () =>
      page.evaluate(() => window.previewServices.push.emitTestNotification()),
  };
}
