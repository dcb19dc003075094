import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from '../../harness/paths.cjs';
import { captureStableScreenshot, expandViewport, scaleText } from './capture.js';
import { test } from './fixtures.js';

/**
 * @typedef {object} Scenario
 * @property {string} name The screenshot's file name.
 * @property {string | ((context: object) => Promise<object>)} [user] A key of `demo.members`, or a
 *   function that resolves with a member. The app starts signed out without it.
 * @property {(context: object) => Promise<unknown>} [beforeLaunch]
 * @property {(context: object) => Promise<unknown>} [steps]
 * @property {boolean} [isLongPage] Captures the whole scroll view.
 * @property {boolean} [hasLayoutVariants] Also captures at 320 points wide, with long names.
 */

/** Returns a scenario's `user`: a member with `role` on a new team that has no sessions. */
export function createEmptyTeamUser(role) {
  return async ({ createTestTeam }) => {
    const team = await createTestTeam({ name: 'Lakeside Otters', adminName: 'Nina Castillo' });
    if (role === 'admin') return team.admin;
    if (role === 'coach') return team.addCoach({ displayName: 'Paul Jensen' });
    const player = await team.addPlayer({ displayName: 'Ben Ito', jerseyNumber: 4 });
    return role === 'player' ? player : team.addParent([player.id], { displayName: 'Amy Ito' });
  };
}

function resolveMember(user, context) {
  if (typeof user !== 'string') return user?.(context);
  const { members } = context.demo;
  if (user in members) return members[user];
  throw new Error(`user must be one of ${Object.keys(members).join(', ')}, got "${user}"`);
}

async function saveScreenshot(image, testInfo) {
  const groupName = path.parse(testInfo.titlePath[0]).name;
  const directory = path.join(OUTPUT_DIRECTORY, 'screenshots', groupName);
  const filePath = path.join(directory, `${testInfo.title}.${testInfo.project.name}.png`);
  await mkdir(directory, { recursive: true });
  await writeFile(filePath, image);
  testInfo.attachments.push({ name: 'scenario', path: filePath, contentType: 'image/png' });
}

/** @param {Scenario[]} scenarios */
export function defineScenarios(scenarios) {
  for (const { name, user, beforeLaunch, steps, isLongPage, hasLayoutVariants } of scenarios) {
    const tag = hasLayoutVariants ? ['@layout'] : [];

    test(name, { tag }, async ({ device, backend, demo, createTestTeam }, testInfo) => {
      const context = { page: device.page, device, backend, demo, createTestTeam };
      context.member = await resolveMember(user, context);
      await beforeLaunch?.(context);
      await device.launchApp({ member: context.member });
      await steps?.(context);

      await device.waitForIdle();
      const { fontScale } = testInfo.project.use;
      if (fontScale) await device.page.evaluate(scaleText, fontScale);
      if (isLongPage) await expandViewport(device);
      await saveScreenshot(await captureStableScreenshot(device.page), testInfo);
    });
  }
}
