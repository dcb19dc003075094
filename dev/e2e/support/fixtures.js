import { test as baseTest, expect } from '@playwright/test';

import { runInScope } from '../../harness/scope.js';
import { createTeam } from '../../harness/team.js';
import { startInboxApi } from '../../mail/inboxApi.js';
import { collectConsoleProblems } from './consoleProblems.js';
import { connectDemoMembers, lengthenNames, startDemoBackend } from './demoBackend.js';
import { configurePreview, createDevice } from './device.js';

const readDemoTemplate = () => JSON.parse(process.env.E2E_DEMO_TEMPLATE);

export { expect };

export const test = baseTest.extend({
  hasLongNames: [false, { option: true }],

  baseURL: ({}, provide) => provide(process.env.E2E_PREVIEW_URL),

  scope: ({}, provide) => runInScope(provide),

  /** The test's own server, on its own copy of the demo team. */
  async backend({ scope, baseURL, hasLongNames }, provide) {
    const backend = await startDemoBackend(scope, {
      template: readDemoTemplate(),
      corsOrigin: baseURL,
    });
    if (hasLongNames) await lengthenNames(backend.database);
    await provide(backend);
  },

  async demo({ backend }, provide) {
    const { demo } = readDemoTemplate();
    await provide({ ...demo, members: connectDemoMembers(backend, demo.members) });
  },

  createTestTeam: ({ backend }, provide) => provide((options) => createTeam(backend, options)),

  /** Fails the test if a page that was passed to it logs a warning or an error. */
  async watchConsole({ backend }, provide) {
    const problemsByPage = [];
    await provide((page) => problemsByPage.push(collectConsoleProblems(page, backend)));
    expect(problemsByPage.flat(), 'console warnings and errors').toEqual([]);
  },

  /** Controls the phone whose screen is `page`. */
  async device({ backend, watchConsole, page }, provide) {
    watchConsole(page);
    await provide(await createDevice(page, backend));
  },

  /** Another phone, with its own storage. Its screen is `secondDevice.page`. */
  async secondDevice({ backend, watchConsole, browser }, provide) {
    const page = await browser.newPage();
    watchConsole(page);
    await provide(await createDevice(page, backend));
    await page.close();
  },

  /** Opens the frame and the dev panel in `page`, and provides the app's frame locator. */
  async appFrame({ scope, backend, baseURL, watchConsole, page }, provide) {
    const inboxUrl = await startInboxApi(scope, { inbox: backend.inbox, corsOrigin: baseURL });
    watchConsole(page);
    await configurePreview(page, { apiBaseUrl: backend.apiBaseUrl, inboxUrl });
    await page.goto('/');
    await provide(page.frameLocator('iframe[title="Cagework"]'));
  },
});
