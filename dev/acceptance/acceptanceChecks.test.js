import { format, subDays } from 'date-fns';

import {
  createTeamWithPlayer,
  createTestTeam,
  enterText,
  expectControl,
  expectHeading,
  expectLabel,
  expectNoText,
  expectResponse,
  expectStoredSessions,
  expectText,
  findField,
  generateEmail,
  logSession,
  logSessionWithMedia,
  pressControls,
  renderApp,
  signInByEmail,
  startSession,
  submitEmail,
  waitUntilStored,
} from './support';

test('check 1: an email with no invite gets "No invite found" and can request access', async () => {
  const email = generateEmail('stranger');
  await renderApp();

  await submitEmail(email);

  await expectText('No invite found for this email.');
  await pressControls('Request access');
  expect(await findField('Email')).toHaveDisplayValue(email);
});

test('check 2: an invitee who enters the code and completes setup is an active player', async () => {
  const team = await createTestTeam();
  const invite = await team.createInvite();
  await renderApp();

  await pressControls('I have a code');
  await enterText('Code', invite.code.toLowerCase());
  await pressControls('Continue');
  await expectText('Join Test Team as player');
  await signInByEmail(invite.email);
  await enterText('Player’s name', 'Riley Ortiz');
  await enterText('Jersey number', '12');
  await pressControls(/^Position,/, 'Catcher', 'Left', 'Join the team');

  await expectHeading('Feed');
  const { items: members } = await team.admin.api.get('/roster');
  expect(members.filter(({ role }) => role === 'player')).toMatchObject([
    {
      displayName: 'Riley Ortiz',
      jerseyNumber: 12,
      position: 'Catcher',
      throws: 'L',
      status: 'active',
    },
  ]);
});

test('check 3: a first session of 25 reps makes a feed card and a streak of 1', async () => {
  const { player } = await createTeamWithPlayer();
  await renderApp({ member: player });
  await expectText('No sessions yet — log the first one.');

  await logSession({ drillName: 'Tee work', reps: 25 });

  await expectControl('Tee work, 25 reps');
  await expectControl(/^1 day streak/);
});

test('check 4: 0 reps block the save with a range message', async () => {
  const { player } = await createTeamWithPlayer();
  const { services } = await renderApp({ member: player });

  await startSession({ reps: 0 });
  await pressControls('Save');

  await expectText('Enter 1 to 1,000 reps.');
  expect(services.apiRoutes.listRequests('POST /sessions')).toEqual([]);
});

test('check 5: 85 mph after a best of 80 is a personal best with a feed item', async () => {
  const { player } = await createTeamWithPlayer();
  await player.logSession({ exitVeloMph: 80 });
  await renderApp({ member: player });

  await startSession();
  await pressControls('Add details');
  await enterText('Exit velocity', '85');
  await pressControls('Save with details');

  await expectControl('Personal best, Pat Player, 85 mph, Tee work');
  await expectResponse(player, `/players/${player.id}/stats`, { personalBests: [{ value: 85 }] });
});

test('check 6: a 6-day streak shows 0 when yesterday and today are empty', async () => {
  const { player } = await createTeamWithPlayer();
  for (const dayCount of [7, 6, 5, 4, 3, 2]) {
    await player.logSession({ performedAt: subDays(new Date(), dayCount) });
  }
  await renderApp({ member: player });

  await pressControls(/^0 day streak/);

  await expectLabel('0 Day streak');
  await expectLabel('6 Best streak');
});

test('check 7: a team goal of 500 reps shows completed once 500 are logged', async () => {
  const { team, player } = await createTeamWithPlayer();
  const teammate = await team.addPlayer({ displayName: 'Toni Teammate' });
  const today = format(new Date(), 'yyyy-MM-dd');
  await team.admin.api.post('/goals', {
    type: 'reps',
    scope: 'team',
    targetReps: 500,
    startDate: today,
    endDate: today,
  });
  await teammate.logSession({ reps: 450 });
  await renderApp({ member: player });
  await pressControls('Goals');
  await expectLabel('450 of 500 reps');

  await logSession({ reps: 50 });
  await pressControls('Goals');

  await expectText('Completed');
});

test("check 8: a parent is denied another player's profile, and stays signed in", async () => {
  const { team, player } = await createTeamWithPlayer();
  const teammate = await team.addPlayer({ displayName: 'Toni Teammate' });
  await teammate.logSession();
  const parent = await team.addParent([player.id]);
  const { services } = await renderApp({ member: parent });

  await pressControls(/^Toni Teammate,/);

  await expectText('Access denied');
  await pressControls('Go back', 'Players', /^Pat Player,/);
  await expectLabel('0 Total reps');
  expect(await services.secureStorage.getToken()).toBe(parent.token);
});

test('check 9: a session with a photo is queued in airplane mode, and syncs after it', async () => {
  const { player } = await createTeamWithPlayer();
  const { services } = await renderApp({ member: player });
  await waitUntilStored(services, 'Tee work');
  services.network.setOnline(false);

  await logSessionWithMedia(services, { kind: 'photo' });
  await expectText('Queued');
  await expectText('1 photo waiting to upload');
  services.network.setOnline(true);

  await expectStoredSessions(player, [{ reps: 25, media: [{ kind: 'photo' }] }]);
  await expectNoText(/Queued|Offline|upload/i);
});

test("check 10: 320 throwing reps in 7 days show a flag in the coach's analytics", async () => {
  const { team, player } = await createTeamWithPlayer();
  for (const dayCount of [6, 0]) {
    await player.logSession({
      drillName: 'Long toss',
      reps: 160,
      performedAt: subDays(new Date(), dayCount),
    });
  }
  await renderApp({ member: await team.addCoach() });

  await pressControls('Analytics');

  await expectLabel('320 throws in 7 days');
  await expectControl('Acknowledge');
});

test("check 11: a coach's shared drill is in a player's catalog under its category", async () => {
  const { team, player } = await createTeamWithPlayer();
  await renderApp({ member: await team.addCoach() });
  await pressControls('Me', 'Drill catalog', 'New drill');
  await enterText('Name', 'Bucket picks');
  await pressControls('Fielding', 'Save drill');
  await expectHeading('Bucket picks');

  await renderApp({ member: player });
  await pressControls('Me', 'Drill catalog', 'Fielding');

  await expectControl('Bucket picks, Team drill');
});

test('check 12: two taps on high-five return the count to its original value', async () => {
  const { team, player } = await createTeamWithPlayer();
  const session = await player.logSession();
  await team.admin.api.put(`/sessions/${session.id}/high-five`);
  await renderApp({ member: await team.addPlayer({ displayName: 'Toni Teammate' }) });

  await pressControls('High-five Pat Player, 1 so far');
  await expectStoredSessions(player, [{ highFiveCount: 2 }]);
  await pressControls('High-five Pat Player, 2 so far');

  await expectStoredSessions(player, [{ highFiveCount: 1 }]);
  await expectControl('High-five Pat Player, 1 so far');
});
