import {
  backend,
  createTestServices,
  createTestTeam,
  enterText,
  expectControl,
  expectHeading,
  expectText,
  pressControls,
  renderApp,
  signInByEmail,
} from './support';

const buildLink = (code) => `cagework://invite/${code}`;

async function launchWithLink({ member, code }) {
  const services = createTestServices();
  services.links.setInitialUrl(buildLink(code));
  await renderApp({ member, services });
}

async function openLinkWhileRunning({ member, code }) {
  const { services } = await renderApp({ member });
  await expectHeading(member ? 'Feed' : 'Cagework');
  services.links.openUrl(buildLink(code));
}

describe.each([
  ['cold', launchWithLink],
  ['warm', openLinkWhileRunning],
])('on a %s start', (_, openLink) => {
  test('a link takes a signed-out invitee through sign-in to the team', async () => {
    const team = await createTestTeam();
    const { code, email } = await team.createInvite({ role: 'coach' });

    await openLink({ code });
    await expectText('Join Test Team as coach');
    await signInByEmail(email);
    await enterText('Your name', 'Casey Coach');
    await pressControls('Join the team');

    await expectHeading('Feed');
  });

  test('a link gives a signed-in user a second profile', async () => {
    const team = await createTestTeam();
    const { code } = await team.createInvite({ email: team.admin.email });

    await openLink({ member: team.admin, code });
    await enterText('Player’s name', 'Kim Kid');
    await pressControls('Join the team');

    await expectControl('Kim · Test Team, switch profile');
  });
});

describe.each([
  {
    state: 'an expired',
    expectedMessage: /^This invite has expired/,
    invalidate: (_, { id }) =>
      backend.database.query(
        "UPDATE invites SET expires_at = now() - interval '1 minute' WHERE id = $1",
        [id],
      ),
  },
  {
    state: 'a revoked',
    expectedMessage: /^This invite was canceled/,
    invalidate: (admin, { id }) => admin.api.delete(`/invites/${id}`),
  },
  {
    state: 'a used',
    expectedMessage: /^This invite was already used/,
    invalidate: (admin, { code }) =>
      admin.api.post('/invites/accept', { code, displayName: 'Kim Kid', timeZone: 'UTC' }),
  },
  {
    state: 'a replaced',
    expectedMessage: /^We can’t find that code/,
    invalidate: (admin, { id }) => admin.api.post(`/invites/${id}/resend`),
  },
])('the link of $state invite', ({ expectedMessage, invalidate }) => {
  test.each([
    ['signed-out', false],
    ['signed-in', true],
  ])('tells a %s user why it does not work', async (_, isSignedIn) => {
    const team = await createTestTeam();
    const invite = await team.createInvite({ email: team.admin.email });
    await invalidate(team.admin, invite);

    await launchWithLink({ member: isSignedIn ? team.admin : undefined, code: invite.code });

    await expectText(expectedMessage);
  });
});

test("the link of another email's invite is refused", async () => {
  const team = await createTestTeam();
  const { code } = await team.createInvite();

  await launchWithLink({ member: team.admin, code });

  await expectText(/^This invite is for a different email/);
});

test("a youth player joins only with a guardian's consent", async () => {
  const team = await createTestTeam({ level: 'youth' });
  const { code } = await team.createInvite({ email: team.admin.email });
  await launchWithLink({ member: team.admin, code });
  await enterText('Player’s name', 'Kim Kid');
  await enterText('Parent or guardian’s name', 'Gale Guardian');

  await pressControls('Join the team');
  await expectText('A parent or guardian needs to agree.');
  await pressControls(/and I agree$/, 'Join the team');

  await expectHeading('Feed');
  const { items: members } = await team.admin.api.get('/roster');
  expect(members.find(({ role }) => role === 'player').guardianConsent).toMatchObject({
    guardianName: 'Gale Guardian',
  });
});
