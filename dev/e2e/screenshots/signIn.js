import { createEmptyTeamUser, defineScenarios } from '../support/scenarios.js';
import { enterText, goOffline, runSteps, waitForText } from '../support/steps.js';

const requestCode = (email) =>
  runSteps(enterText('Email your coach invited', email), 'Email me a code');

const openInvite = ({ page, demo }) =>
  page.evaluate(
    (url) => window.previewServices.links.openUrl(url),
    `cagework://invite/${demo.pendingInvite.code}`,
  );

function signIn(email) {
  return runSteps(requestCode(email), async (context) =>
    enterText('Sign-in code', await context.backend.inbox.readSignInCode(email))(context),
  );
}

const signInAsInvitee = (context) => signIn(context.demo.pendingInvite.email)(context);

defineScenarios([
  { name: 'sign-in', hasLayoutVariants: true },
  { name: 'no-invite', steps: requestCode('stranger@example.com') },
  { name: 'unreachable', steps: runSteps(goOffline, requestCode('mateo@example.com')) },
  {
    name: 'wrong-code',
    steps: runSteps(
      requestCode('mateo@example.com'),
      enterText('Sign-in code', '000000'),
      waitForText('isn’t right'),
    ),
  },
  { name: 'password', steps: runSteps('Use a password instead', 'Sign in') },
  { name: 'enter-code', steps: runSteps('I have a code', enterText('Code', 'ZZZZZZ'), 'Continue') },
  {
    name: 'access-request',
    steps: runSteps('Request access', 'Send request'),
    hasLayoutVariants: true,
  },
  {
    name: 'access-request-sent',
    steps: runSteps(
      'Request access',
      enterText('Your name', 'Nina Castillo'),
      enterText('Email', 'nina@example.com'),
      enterText('Team name', 'Lakeside Otters'),
      enterText('About how many players?', '14'),
      'Send request',
    ),
  },
  { name: 'invite-link', steps: runSteps(openInvite) },
  { name: 'invited', steps: runSteps(signInAsInvitee, waitForText('You’re invited')) },
  {
    name: 'accept-invite',
    steps: runSteps(openInvite, signInAsInvitee, waitForText('Jersey number')),
    isLongPage: true,
    hasLayoutVariants: true,
  },
  {
    name: 'wrong-email',
    user: 'player',
    steps: runSteps(openInvite, waitForText('different email')),
  },
  {
    name: 'profile-picker',
    steps: runSteps(signIn('marcus@example.com'), waitForText('Choose a profile')),
  },
  {
    name: 'removed',
    user: 'theo',
    beforeLaunch: ({ demo, member }) => demo.members.admin.api.delete(`/roster/${member.id}`),
  },
  {
    name: 'account-error',
    steps: runSteps(signIn('mateo@example.com'), waitForText('Try again')),
    beforeLaunch: ({ device }) => device.failRoute('GET /me'),
  },
  { name: 'new-admin', user: createEmptyTeamUser('admin'), isLongPage: true },
]);
