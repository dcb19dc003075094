import { waitFor } from '@testing-library/react-native';

import { setPickedMedia } from './mediaFiles';
import { enterText, expectControl, expectHeading, pressControls } from './user';

const { backend, createTestTeam } = globalThis.harness;

export async function createTeamWithPlayer(playerFields) {
  const team = await createTestTeam();
  return { team, player: await team.addPlayer(playerFields) };
}

export async function submitEmail(email) {
  await enterText('Email your coach invited', email);
  await pressControls('Email me a code');
}

/** Resolves with the code that `requestCode` causes to be mailed. */
export async function receiveSignInCode(email, requestCode = submitEmail) {
  const [latestMessage] = await backend.inbox.listMessages();
  await requestCode(email);
  return backend.inbox.readSignInCode(email, { afterId: latestMessage?.id });
}

export async function signInByEmail(email) {
  await enterText('Sign-in code', await receiveSignInCode(email));
}

export async function selectDrill(drillName) {
  await enterText('Search drills', drillName);
  await pressControls(new RegExp(`^${drillName},`));
}

/** Fills in Log, and stops before Save. */
export async function startSession({ drillName = 'Tee work', reps = 25 } = {}) {
  await pressControls('Log');
  await selectDrill(drillName);
  await enterText('Reps', String(reps));
}

export async function logSession(session) {
  await startSession(session);
  await pressControls('Save');
  await expectHeading('Feed');
}

export async function logSessionWithMedia(services, file) {
  setPickedMedia(services, file);
  await startSession();
  await pressControls('Add details', 'Choose from library');
  await expectControl(`Remove ${file.kind} 1`);
  await pressControls('Save with details');
  await expectHeading('Feed');
}

/** Waits until the server's answer to `member` matches `expectedBody`. */
export function expectResponse(member, path, expectedBody) {
  return waitFor(async () => expect(await member.api.get(path)).toMatchObject(expectedBody));
}

export function expectStoredSessions(player, expectedSessions) {
  return expectResponse(player, `/players/${player.id}/sessions`, { items: expectedSessions });
}

/** Resolves with every value of the device's key-value storage, as one string. */
export async function readDeviceStorage({ keyValueStorage }) {
  const keys = await keyValueStorage.getAllKeys();
  return (await Promise.all(keys.map(keyValueStorage.getItem))).join('\n');
}

export function waitUntilStored(services, ...texts) {
  return waitFor(async () => {
    const storedText = await readDeviceStorage(services);
    expect(texts.filter((text) => !storedText.includes(text))).toEqual([]);
  });
}
