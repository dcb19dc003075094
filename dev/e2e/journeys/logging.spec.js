import { createCanvas } from '../../harness/canvas.js';
import { expect, test } from '../support/fixtures.js';
import { enterText, goOffline, pickFile, runSteps } from '../support/steps.js';

const startSession = runSteps(
  'Log',
  enterText('Search drills', 'Tee work'),
  /^Tee work,/,
  '50 reps',
);

test("a logged session changes another user's feed and leaderboard with no action", async ({
  page,
  device,
  secondDevice,
  createTestTeam,
}) => {
  const team = await createTestTeam();
  const player = await team.addPlayer();
  const logSession = () => runSteps(startSession, 'Save')({ page, device });
  const coachPage = secondDevice.page;
  await device.launchApp({ member: player });
  await secondDevice.launchApp({ member: await team.addCoach() });
  await expect(coachPage.getByText('No sessions yet')).toBeVisible();

  await logSession();
  await expect(coachPage.getByRole('button', { name: 'Tee work, 50 reps' })).toBeVisible();

  await runSteps('Leaderboard', 'Season')({ page: coachPage, device: secondDevice });
  await expect(coachPage.getByRole('button', { name: '1st, Pat Player, 50 reps' })).toBeVisible();
  await logSession();
  await expect(coachPage.getByRole('button', { name: '1st, Pat Player, 100 reps' })).toBeVisible();
});

test('a session with a photo that is logged offline survives a reload, and syncs once', async ({
  page,
  device,
  createTestTeam,
}) => {
  const team = await createTestTeam();
  const player = await team.addPlayer();
  const buffer = await createCanvas(64, 64).encode('jpeg');
  const pickPhoto = pickFile('Choose from library', {
    name: 'swing.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await device.launchApp({ member: player });
  await runSteps(
    goOffline,
    startSession,
    'Add details',
    pickPhoto,
    'Save with details',
  )({ page, device });
  await expect(page.getByText('Saved 50 reps of Tee work.')).toBeVisible();

  await device.restartApp();
  await expect(page.getByText('Queued')).toBeVisible();
  await expect(page.getByText('1 photo waiting to upload')).toBeVisible();
  await device.setAirplaneMode(false);

  await expect
    .poll(() => player.api.get('/feed'))
    .toMatchObject({ items: [{ session: { reps: 50, media: [{ kind: 'photo' }] } }] });
  await expect(page.getByText('Queued')).toBeHidden();
});

test('the lowest drill on the screen stays visible once it is selected', async ({
  page,
  device,
  demo,
}) => {
  await device.launchApp({ member: demo.members.player });
  await runSteps('Log')({ page, device });
  const drillRow = page.getByRole('button', { name: /^Low tee,/ });
  await drillRow.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await device.waitForIdle();

  await runSteps(/^Low tee,/)({ page, device });

  await expect(page.getByText('reps of Low tee')).toBeVisible();
  await expect(drillRow).toBeInViewport({ ratio: 1 });
});

test('Log reopens at the recent drills after a save', async ({ page, device, createTestTeam }) => {
  const team = await createTestTeam();
  await device.launchApp({ member: await team.addPlayer() });
  await runSteps('Log', /^Short hops,/, 'Save')({ page, device });

  await runSteps('Log')({ page, device });

  await expect(page.getByText('Recent', { exact: true })).toBeInViewport();
});
