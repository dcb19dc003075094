import { defineScenarios } from '../support/scenarios.js';
import { enterText, pickFile, runSteps } from '../support/steps.js';

const ROSTER_TEXT = [
  'Spring roster',
  'Name,Jersey,Email,Parent email',
  'Iris Tanaka,5,iris@example.com,tanaka@example.com',
  'Gus Moreno,ten,,moreno@example.com',
  'Noor Haddad,,,haddad@example.com',
].join('\n');
const WORKBOOK = { name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from('PK\x03\x04') };
const previewRoster = runSteps(
  'Roster',
  'Import from a spreadsheet',
  enterText('Pasted rows', ROSTER_TEXT),
  'Preview rows',
);

defineScenarios([
  { name: 'members', user: 'admin', steps: runSteps('Roster'), hasLayoutVariants: true },
  {
    name: 'invites',
    user: 'admin',
    steps: runSteps('Roster', /^Invites/),
    hasLayoutVariants: true,
  },
  { name: 'invite', user: 'admin', steps: runSteps('Roster', /^Invites/, /^riley@/) },
  {
    name: 'invite-form',
    user: 'admin',
    steps: runSteps('Roster', 'Invite by email', 'Parent', 'Eli Nakamura'),
  },
  { name: 'member', user: 'admin', steps: runSteps('Roster', /^Mateo/), hasLayoutVariants: true },
  { name: 'edit-member', user: 'admin', steps: runSteps('Roster', /^Mateo/, 'Edit member') },
  { name: 'add-player', user: 'admin', steps: runSteps('Roster', 'Add a player with no email') },
  { name: 'removed', user: 'admin', steps: runSteps('Roster', 'Removed members') },
  {
    name: 'import',
    user: 'admin',
    steps: runSteps('Roster', 'Import from a spreadsheet', pickFile('Choose a CSV file', WORKBOOK)),
  },
  { name: 'import-preview', user: 'admin', steps: previewRoster, hasLayoutVariants: true },
  { name: 'import-row', user: 'admin', steps: runSteps(previewRoster, 'Edit Gus Moreno') },
  {
    name: 'import-done',
    user: 'admin',
    steps: runSteps(previewRoster, 'Skip Gus Moreno', 'Import 2 players'),
  },
  { name: 'team-settings', user: 'admin', steps: runSteps('Me', 'Team settings') },
  {
    name: 'submitting',
    user: 'admin',
    beforeLaunch: ({ device }) => device.delayRoute('PUT /team'),
    steps: runSteps('Me', 'Team settings', 'Save'),
  },
]);
