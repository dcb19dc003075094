import { createEmptyTeamUser, defineScenarios } from '../support/scenarios.js';
import { enterText, runSteps } from '../support/steps.js';

defineScenarios([
  { name: 'plans', user: 'admin', steps: runSteps('Plans') },
  { name: 'plans-empty', user: createEmptyTeamUser('coach'), steps: runSteps('Plans') },
  {
    name: 'plan',
    user: 'admin',
    steps: runSteps('Plans', /Tournament prep/),
    hasLayoutVariants: true,
  },
  {
    name: 'plan-parent',
    user: 'parent',
    steps: runSteps('Me', 'Plans', /Tournament prep/, /^Mateo/),
  },
  {
    name: 'plan-form',
    user: 'admin',
    steps: runSteps(
      'Plans',
      'New plan',
      'Add a drill',
      /^Long toss/,
      enterText('Reps of Long toss', '120'),
    ),
    hasLayoutVariants: true,
  },
  { name: 'drill-picker', user: 'admin', steps: runSteps('Plans', 'New plan', 'Add a drill') },
  { name: 'arms', user: 'admin', steps: runSteps('Arms'), hasLayoutVariants: true },
  { name: 'reports', user: 'admin', steps: runSteps('Me', 'Reported sessions') },
  { name: 'catalog', user: 'admin', steps: runSteps('Me', 'Drill catalog') },
  { name: 'built-in-drill', user: 'player', steps: runSteps('Log', 'About Tee work') },
  {
    name: 'team-drill',
    user: 'admin',
    steps: runSteps('Me', 'Drill catalog', /^Hawks line-drive/),
  },
  { name: 'drill-form', user: 'admin', steps: runSteps('Me', 'Drill catalog', 'New drill') },
  {
    name: 'discard-changes',
    user: 'admin',
    steps: runSteps('Me', 'Drill catalog', 'New drill', enterText('Name', 'Pepper'), 'Back'),
  },
]);
