import { createEmptyTeamUser, defineScenarios } from '../support/scenarios.js';
import { enterText, goOffline, pickFile, runSteps, waitForText } from '../support/steps.js';

const chooseDrill = (name) =>
  runSteps('Log', enterText('Search drills', name), new RegExp(`^${name},`));

async function attachPhoto(context) {
  const { backend, demo, member } = context;
  const { media } = await member.api.get(`/sessions/${demo.sessions.mateoTee.id}`);
  const response = await fetch(backend.apiBaseUrl + media[0].thumbnailUrl, {
    headers: { Authorization: `Bearer ${member.token}` },
  });
  const buffer = Buffer.from(await response.arrayBuffer());
  await pickFile('Choose from library', { name: 'swing.jpg', mimeType: 'image/jpeg', buffer })(
    context,
  );
}

const saveWithPhoto = runSteps(
  chooseDrill('Front toss'),
  'Add details',
  attachPhoto,
  'Save with details',
);

defineScenarios([
  { name: 'todays-work', user: 'player', steps: runSteps('Log'), hasLayoutVariants: true },
  {
    name: 'drill-selected',
    user: 'player',
    steps: runSteps('Log', /^Tee work,/),
    hasLayoutVariants: true,
  },
  {
    name: 'add-details',
    user: 'player',
    steps: runSteps(
      'Log',
      /^Tee work,/,
      'Add details',
      attachPhoto,
      enterText('Exit velocity', '85'),
    ),
    hasLayoutVariants: true,
  },
  {
    name: 'celebration',
    user: 'player',
    steps: runSteps(
      'Log',
      /^Tee work,/,
      'Add details',
      enterText('Exit velocity', '85'),
      'Save with details',
      waitForText('New personal best!'),
    ),
  },
  {
    name: 'invalid-reps',
    user: createEmptyTeamUser('player'),
    steps: runSteps('Log', /^Batting practice,/, enterText('Reps', '0'), 'Save'),
  },
  { name: 'rest-warning', user: 'jordan', steps: chooseDrill('Bullpen'), hasLayoutVariants: true },
  {
    name: 'camera-denied',
    user: 'player',
    steps: runSteps(
      ({ device }) => device.setPermissionDenied(true),
      chooseDrill('Short hops'),
      'Add details',
      'Take a photo',
    ),
  },
  {
    name: 'no-drills',
    user: 'player',
    steps: runSteps('Log', enterText('Search drills', 'cricket')),
  },
  {
    name: 'queued',
    user: 'player',
    steps: runSteps(goOffline, saveWithPhoto),
    hasLayoutVariants: true,
  },
  {
    name: 'uploading',
    user: 'player',
    beforeLaunch: ({ device }) => device.delayRoute('POST /sessions/*/media'),
    steps: saveWithPhoto,
  },
  {
    name: 'upload-rejected',
    user: 'player',
    beforeLaunch: ({ device }) =>
      device.failRoute('POST /sessions/*/media', { status: 422, code: 'media_damaged' }),
    steps: saveWithPhoto,
  },
  {
    name: 'session-rejected',
    user: 'player',
    beforeLaunch: ({ device }) =>
      device.failRoute('POST /sessions', { status: 422, code: 'session_too_old' }),
    steps: runSteps(chooseDrill('Front toss'), 'Save'),
  },
  {
    name: 'group',
    user: 'admin',
    steps: runSteps(chooseDrill('Long toss'), 'Everyone'),
    hasLayoutVariants: true,
  },
  {
    name: 'group-exceptions',
    user: 'admin',
    steps: runSteps(chooseDrill('60-yard dash'), 'Everyone', /^Players,/, 'Rep time'),
    hasLayoutVariants: true,
  },
  {
    name: 'date-picker',
    user: 'player',
    steps: runSteps('Log', /^Tee work,/, 'Add details', /^Date and time/),
  },
  {
    name: 'log-this-drill',
    user: 'player',
    steps: runSteps(
      'Me',
      'Drill catalog',
      /^Batting practice/,
      'Log this drill',
      waitForText('reps of Batting practice'),
    ),
  },
]);
