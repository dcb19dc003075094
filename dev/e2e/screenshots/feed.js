import { createEmptyTeamUser, defineScenarios } from '../support/scenarios.js';
import { goOffline, runSteps, waitForText } from '../support/steps.js';

const MATEO_SESSION = /^Tee work, 50 reps/;

defineScenarios([
  { name: 'player', user: 'player', hasLayoutVariants: true },
  { name: 'coach', user: 'coach', hasLayoutVariants: true },
  {
    name: 'parent',
    user: 'parent',
    steps: ({ page }) =>
      page.getByText('Short hops', { exact: true }).first().scrollIntoViewIfNeeded(),
  },
  { name: 'empty-player', user: createEmptyTeamUser('player') },
  { name: 'empty-parent', user: createEmptyTeamUser('parent') },
  { name: 'loading', user: 'player', beforeLaunch: ({ device }) => device.delayRoute('GET /feed') },
  {
    name: 'error',
    user: 'player',
    beforeLaunch: ({ device }) => device.failRoute('GET /feed'),
    steps: waitForText('Try again'),
  },
  {
    name: 'notifications',
    user: 'player',
    steps: runSteps(/^Notifications/),
    hasLayoutVariants: true,
  },
  {
    name: 'session',
    user: 'player',
    steps: runSteps(MATEO_SESSION),
    isLongPage: true,
    hasLayoutVariants: true,
  },
  { name: 'session-offline', user: 'player', steps: runSteps(goOffline, MATEO_SESSION) },
  { name: 'edit-session', user: 'player', steps: runSteps(MATEO_SESSION, 'Edit session') },
  { name: 'delete-session', user: 'player', steps: runSteps(MATEO_SESSION, 'Delete session') },
  {
    name: 'video',
    user: 'admin',
    steps: runSteps(MATEO_SESSION, /^At 0:0/),
    hasLayoutVariants: true,
  },
  { name: 'photo', user: 'player', steps: runSteps(MATEO_SESSION, 'Open photo 2') },
  { name: 'write-feedback', user: 'admin', steps: runSteps(MATEO_SESSION, 'Add feedback') },
  { name: 'report', user: 'parent', steps: runSteps('Report to coaches') },
]);
