import { DEMO_USERS } from '../../seed/demoUsers.js';
import { expect, test } from '../support/fixtures.js';

/** Resolves once the app has restarted and shows the demo team. */
async function signInFromPanel({ page, appFrame }, role) {
  const restart = page.waitForEvent('frameattached');
  await page.getByRole('button', { name: `Sign in as ${role}` }).click();
  await restart;
  await appFrame.getByText('Riverside Hawks 14U').first().waitFor();
}

async function listCodeRecipients(inbox) {
  const messages = await inbox.listMessages();
  return messages.filter(({ subject }) => subject.includes('sign-in code')).map(({ to }) => to);
}

test.use({ viewport: { width: 1280, height: 920 } });

test('one-click sign-in uses a mailed code', async ({ appFrame, page, backend }) => {
  await signInFromPanel({ page, appFrame }, 'player');

  expect(await listCodeRecipients(backend.inbox)).toEqual([DEMO_USERS.player.email]);
});

test('a repeated sign-in requests no second code', async ({ appFrame, page, backend }) => {
  await signInFromPanel({ page, appFrame }, 'parent');
  await signInFromPanel({ page, appFrame }, 'parent');

  expect(await listCodeRecipients(backend.inbox)).toHaveLength(1);
});

test('the inbox shows the body of a message', async ({ appFrame, page, backend }) => {
  await signInFromPanel({ page, appFrame }, 'admin');
  const code = await backend.inbox.readSignInCode(DEMO_USERS.admin.email);

  await page.getByRole('button', { name: 'sign-in code' }).click();

  await expect(page.frameLocator('iframe[title="Message"]').locator('body')).toContainText(code);
});

test('a test notification shows the newest stored one', async ({ appFrame, page, demo }) => {
  const { items } = await demo.members.player.api.get('/notifications');
  await signInFromPanel({ page, appFrame }, 'player');

  await page.getByRole('button', { name: 'Send test notification' }).click();

  await expect(appFrame.getByText(items[0].title)).toBeVisible();
});

test('the app fills a phone-sized window', async ({ appFrame, page }) => {
  const viewport = { width: 375, height: 667 };

  await page.setViewportSize(viewport);

  await expect.poll(() => appFrame.owner().boundingBox()).toEqual({ x: 0, y: 0, ...viewport });
});
