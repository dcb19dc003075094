import {
  createTeamWithPlayer,
  createTestTeam,
  enterText,
  expectControl,
  expectHeading,
  expectLabel,
  expectResponse,
  expectText,
  findField,
  pressControls,
  renderApp,
  setPickedMedia,
} from './support';

async function openGoalForm() {
  const { team, player } = await createTeamWithPlayer();
  const { services } = await renderApp({ member: team.admin });
  await pressControls('Goals', 'New goal');
  return { coach: team.admin, player, services };
}

async function saveGoal() {
  await pressControls('Save goal');
  await expectHeading('Goals');
}

async function saveNewDrill(name) {
  await pressControls('New drill');
  await enterText('Name', name);
  await pressControls('Save drill');
}

async function openNewDrill() {
  const { admin } = await createTestTeam();
  const { services } = await renderApp({ member: admin });
  await pressControls('Me', 'Drill catalog');
  await saveNewDrill('Bucket picks');
  await expectHeading('Bucket picks');
  return { coach: admin, services };
}

describe('goals', () => {
  test('a category goal is set for one player', async () => {
    const { coach, player } = await openGoalForm();

    await pressControls('Category focus', 'One player', /^Player,/, 'Pat Player', 'Fielding');
    await enterText('Target', '1,500');
    await saveGoal();

    await expectResponse(coach, '/goals', {
      items: [
        { scope: 'player', category: 'fielding', targetReps: 1500, participantIds: [player.id] },
      ],
    });
  });

  test('a player joins an open head-to-head', async () => {
    const { coach, player } = await openGoalForm();
    await pressControls('One player', 'Head to head', 'Let players join');
    await saveGoal();

    await renderApp({ member: player });
    await pressControls('Goals', 'Most reps', 'Join this challenge');

    await expectResponse(coach, '/goals', { items: [{ participantIds: [player.id] }] });
  });

  test('the options of an abandoned type are not saved', async () => {
    const { coach } = await openGoalForm();

    await pressControls('Head to head', 'Let players join', 'Fielding', 'Rep target');
    await enterText('Target', '500');
    await saveGoal();

    await expectResponse(coach, '/goals', {
      items: [{ type: 'reps', isOpen: false, category: null }],
    });
  });

  test('a goal is edited, then deleted', async () => {
    await openGoalForm();
    await enterText('Target', '500');
    await saveGoal();

    await pressControls('Team reps', 'Edit goal');
    await enterText('Target', '800');
    await pressControls('Save goal');
    await expectLabel('0 of 800 reps');
    await pressControls('Delete goal', 'Delete');

    await expectText('No active goals');
  });

  test('a save that fails offline keeps the input, and leaving asks first', async () => {
    const { services } = await openGoalForm();
    await enterText('Target', '500');
    services.network.setOnline(false);

    await pressControls('Save goal');
    await expectText(/^Can’t reach Cagework/);
    await pressControls('Back', 'Keep editing');

    expect(await findField('Target')).toHaveDisplayValue('500');
    await pressControls('Back', 'Discard');
    await expectHeading('Goals');
  });
});

describe('team drills', () => {
  test('a drill is edited, then archived', async () => {
    const { coach } = await openNewDrill();

    await pressControls(
      'Edit drill',
      'Rep time',
      'Share with the team',
      'Save drill',
      'Archive drill',
    );

    await expectControl('Restore drill');
    expect(await coach.findDrill('Bucket picks')).toMatchObject({
      metrics: ['repTimeSec'],
      shared: false,
      archived: true,
    });
  });

  test('a reference video is uploaded', async () => {
    const { services } = await openNewDrill();
    setPickedMedia(services, { kind: 'video' });

    await pressControls('Record a video');

    await expectControl('Play the reference video');
  });

  test('a name that is taken is refused', async () => {
    await openNewDrill();
    await pressControls('Back');

    await saveNewDrill('bucket PICKS');

    await expectText(/^Your team already has a drill with this name/);
  });
});
