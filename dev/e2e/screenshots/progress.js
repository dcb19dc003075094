import { createEmptyTeamUser, defineScenarios } from '../support/scenarios.js';
import { goOffline, runSteps } from '../support/steps.js';

defineScenarios([
  { name: 'leaderboard', user: 'luis', steps: runSteps('Leaderboard'), hasLayoutVariants: true },
  { name: 'leaderboard-empty', user: createEmptyTeamUser('admin'), steps: runSteps('Leaderboard') },
  { name: 'leaderboard-offline', user: 'player', steps: runSteps(goOffline, 'Leaderboard') },
  { name: 'goals', user: 'player', steps: runSteps('Goals'), hasLayoutVariants: true },
  { name: 'goals-finished', user: 'admin', steps: runSteps('Goals', 'Finished') },
  { name: 'goals-empty', user: createEmptyTeamUser('coach'), steps: runSteps('Goals') },
  {
    name: 'goal',
    user: 'player',
    steps: runSteps('Goals', /Conditioning challenge/),
    hasLayoutVariants: true,
  },
  {
    name: 'goal-form',
    user: 'admin',
    steps: runSteps('Goals', 'New goal', 'Category focus', 'Save goal'),
  },
  { name: 'linked-players', user: 'parent', steps: runSteps('Players'), hasLayoutVariants: true },
  { name: 'access-denied', user: 'parent', steps: runSteps(/^Jordan Pike/) },
  {
    name: 'metric-history',
    user: 'player',
    steps: runSteps(/day streak/, /^Tee work, Exit velocity/),
  },
  {
    name: 'arm-care',
    user: 'jordan',
    steps: runSteps(/day streak/, /^Arm care/),
    hasLayoutVariants: true,
  },
  { name: 'history', user: 'player', steps: runSteps(/day streak/, /^Full history/) },
  {
    name: 'leaderboard-coach',
    user: 'admin',
    steps: runSteps('Leaderboard'),
    isLongPage: true,
    hasLayoutVariants: true,
  },
  {
    name: 'profile',
    user: 'player',
    steps: runSteps(/day streak/),
    isLongPage: true,
    hasLayoutVariants: true,
  },
  {
    name: 'profile-empty',
    user: createEmptyTeamUser('player'),
    steps: runSteps(/day streak/),
    isLongPage: true,
  },
  {
    name: 'analytics',
    user: 'admin',
    steps: runSteps(/^Analytics/),
    isLongPage: true,
    hasLayoutVariants: true,
  },
]);
