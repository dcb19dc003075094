import { fireEvent, screen } from '@testing-library/react-native';
import { format, subDays } from 'date-fns';

import {
  createTeamWithPlayer,
  enterText,
  expectControl,
  expectHeading,
  expectNoText,
  expectResponse,
  expectStoredSessions,
  expectText,
  pressControls,
  renderApp,
  renderMedia,
  setPickedMedia,
  startSession,
  waitUntilStored,
} from './support';

async function openOwnSession(sessionFields) {
  const { team, player } = await createTeamWithPlayer();
  const session = await player.logSession(sessionFields);
  const { services } = await renderApp({ member: player });
  await pressControls('Tee work, 25 reps');
  await expectControl('Edit session');
  return { team, player, session, services };
}

test('a repeat log takes three taps, and shows with no request answered', async () => {
  const { player } = await createTeamWithPlayer();
  await player.logSession({ drillName: 'Short hops', reps: 35 });
  const { services } = await renderApp({ member: player });
  await waitUntilStored(services, '/drills', '/recent-drills', '/feed');
  services.apiRoutes.stallAllRequests();

  await pressControls('Log', 'Short hops, Last time 35', 'Save');

  await expectText('Queued');
  expect(screen.getAllByRole('button', { name: 'Short hops, 35 reps' })).toHaveLength(2);
});

test('Add details saves a decimal comma, equipment, a date and notes', async () => {
  const { player } = await createTeamWithPlayer();
  await player.api.post(`/players/${player.id}/equipment`, { type: 'bat', label: 'Maple 32' });
  const yesterday = subDays(new Date(), 1);
  await renderApp({ member: player });

  await startSession();
  await pressControls('Add details', 'Maple 32', /^Date and time/);
  fireEvent(screen.getByTestId('date-picker'), 'change', yesterday);
  await pressControls('Done');
  await enterText('Exit velocity', '71,5');
  await enterText('Notes', 'Stayed inside the ball');
  await pressControls('Save with details');

  await expectStoredSessions(player, [
    { exitVeloMph: 71.5, localDate: format(yesterday, 'yyyy-MM-dd') },
  ]);
  await renderApp({ member: player });
  await pressControls(/^Tee work, 25 reps/);
  await expectText('Maple 32');
  await expectText('Stayed inside the ball');
});

test("a coach who changes the player does not save the first player's equipment", async () => {
  const { team, player } = await createTeamWithPlayer();
  const teammate = await team.addPlayerWithoutEmail();
  await team.admin.api.post(`/players/${teammate.id}/equipment`, {
    type: 'bat',
    label: 'Maple 32',
  });
  await renderApp({ member: team.admin });
  await startSession();
  await pressControls(/^Players,/, 'Robin Roster', 'Done', 'Add details', 'Maple 32', 'Close');

  await pressControls(/^Players,/, 'Robin Roster', 'Pat Player', 'Done', 'Save');

  await expectStoredSessions(player, [{ reps: 25, loggedByName: 'Alex Admin' }]);
});

test('an edit sends only the changed fields, and shows in the feed', async () => {
  const { player, services } = await openOwnSession({ notes: 'Felt good' });

  await pressControls('Edit session', '50 reps', 'Save changes');
  await expectHeading('Tee work');
  await pressControls('Back');

  await expectControl('Tee work, 50 reps');
  await expectStoredSessions(player, [{ reps: 50 }]);
  await expectNoText('Queued');
  expect(services.apiRoutes.listRequests('PATCH /sessions/*')).toMatchObject([
    { data: '{"reps":50}' },
  ]);
});

test('a deleted session leaves the feed and the server', async () => {
  const { player } = await openOwnSession();

  await pressControls('Delete session', 'Delete');

  await expectStoredSessions(player, []);
  await expectText('No sessions yet — log the first one.');
});

test('an open session that a coach deletes says so', async () => {
  const { team, session } = await openOwnSession();

  await team.admin.api.delete(`/sessions/${session.id}`);

  await expectText('This session was deleted.');
});

test('a video is added to a saved session', async () => {
  const { player, services } = await openOwnSession();
  setPickedMedia(services, { kind: 'video' });

  await pressControls('Record a video');

  await expectStoredSessions(player, [{ media: [{ kind: 'video' }] }]);
  await expectText('Photos and video · 1 of 5');
});

test('a photo is removed, and its session stays', async () => {
  const { player, session } = await openOwnSession();
  await player.api.uploadMedia(`/sessions/${session.id}/media`, renderMedia('photo'));

  await pressControls('Remove photo 1', 'Remove');

  await expectStoredSessions(player, [{ media: [] }]);
  await expectText('Photos and video · 0 of 5');
});

test('a 62-second video is refused before it is queued', async () => {
  const { services } = await openOwnSession();
  setPickedMedia(services, { kind: 'video', durationSec: 62 });

  await pressControls('Choose from library');

  await expectText('A video can be up to 60 seconds.');
  expect(services.fileStore.listPaths()).toEqual([]);
});

test.each([
  ['Take a photo', /^Cagework needs the camera/],
  ['Choose from library', /^Cagework needs your photos/],
])(
  'a denied "%s" explains why, links to Settings and still saves',
  async (control, expectedMessage) => {
    const { player } = await createTeamWithPlayer();
    const { services } = await renderApp({ member: player });
    services.mediaPicker.setNextResult({ status: 'denied' });

    await startSession();
    await pressControls('Add details', control);
    await expectText(expectedMessage);
    await pressControls('Open Settings', 'Save with details');

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
    await expectStoredSessions(player, [{ reps: 25, media: [] }]);
  },
);

test('a report reaches a coach, who deletes the session', async () => {
  const { team, player } = await openOwnSession();
  await pressControls('Report to coaches', 'The numbers look wrong', 'Send report');
  await expectHeading('Tee work');

  await renderApp({ member: team.admin });
  await pressControls('Me', 'Reported sessions');
  await expectText('The numbers look wrong');
  await pressControls('Delete session', 'Delete');

  await expectText('Nothing to review');
  await expectStoredSessions(player, []);
});

test('a high-five arrives live, with a notification that is read once opened', async () => {
  const { team, player } = await createTeamWithPlayer();
  const session = await player.logSession();
  await renderApp({ member: player });
  await expectControl('High-five Pat Player, 0 so far');

  await team.admin.api.put(`/sessions/${session.id}/high-five`);

  await expectControl('High-five Pat Player, 1 so far');
  await pressControls('Notifications, 1 unread', 'Back');
  await expectResponse(player, '/notifications', { unreadCount: 0 });
});
