import { createEmptyTeamUser, defineScenarios } from '../support/scenarios.js';

defineScenarios([
  { name: 'signed-out' },
  { name: 'player', user: 'player', hasNarrowVariant: true },
  { name: 'coach', user: 'coach', isLongPage: true },
  { name: 'empty-team', user: createEmptyTeamUser('player') },
  { name: 'loading', user: 'player', beforeLaunch: ({ device }) => device.delayRoute('GET /feed') },
  {
    name: 'server-error',
    user: 'player',
    beforeLaunch: ({ device }) => device.failRoute('GET /feed'),
    steps: ({ page }) => page.getByRole('button', { name: 'Try again' }).waitFor(),
  },
  { name: 'offline', user: 'parent', steps: ({ device }) => device.setAirplaneMode(true) },
]);
