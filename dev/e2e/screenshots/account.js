import { defineScenarios } from '../support/scenarios.js';
import { runSteps } from '../support/steps.js';

defineScenarios([
  { name: 'me-player', user: 'player', steps: runSteps('Me'), hasLayoutVariants: true },
  { name: 'me-admin', user: 'admin', steps: runSteps('Me') },
  { name: 'me-parent', user: 'parent', steps: runSteps('Me') },
  { name: 'switcher', user: 'coach', steps: runSteps(/switch profile/) },
  { name: 'edit-profile', user: 'player', steps: runSteps('Me', 'Edit profile') },
  { name: 'equipment', user: 'player', steps: runSteps('Me', 'Equipment') },
  { name: 'new-equipment', user: 'player', steps: runSteps('Me', 'Equipment', 'Add equipment') },
  { name: 'notification-settings', user: 'parent', steps: runSteps('Me', 'Notifications') },
  { name: 'privacy', user: 'player', steps: runSteps('Me', 'Who can see my data') },
  { name: 'password', user: 'parent', steps: runSteps('Me', 'Set a password') },
  {
    name: 'pairing',
    user: 'player',
    steps: runSteps('Me', /^Pair a child/, 'Get a pairing code'),
    hasLayoutVariants: true,
  },
  { name: 'delete-account', user: 'player', steps: runSteps('Me', 'Delete account') },
]);
