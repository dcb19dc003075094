import { buildWrite } from '../../tests/builders';
import { findNextDataWrite, findNextUpload } from './writeOrder';

const upload = buildWrite('uploadMedia', 'session-1');

function buildState(writes) {
  return {
    account: { account: { user: { id: 'user-1' }, memberships: [{ id: 'player-1' }] } },
    auth: { token: 'token' },
    connectivity: { isOnline: true },
    syncQueue: { writes },
  };
}

test("a rejected create holds back only its own session's writes", () => {
  const otherCreation = buildWrite('createSession', 'session-2');
  const writes = [
    buildWrite('createSession', 'session-1', { status: 'rejected' }),
    buildWrite('updateSession', 'session-1'),
    otherCreation,
  ];

  expect(findNextDataWrite(buildState(writes))).toBe(otherCreation);
});

test('an upload does not hold up a later write', () => {
  const edit = buildWrite('updateSession', 'session-1');

  expect(findNextDataWrite(buildState([upload, edit]))).toBe(edit);
});

test.each([{ userId: 'other-user' }, { membershipId: 'removed-membership' }])(
  'a write with %j is not sent',
  (author) => {
    expect(
      findNextDataWrite(buildState([buildWrite('createSession', 'session-1', author)])),
    ).toBeUndefined();
  },
);

test.each(['createSession', 'deleteMedia'])("an upload waits for its session's %s", (type) => {
  expect(findNextUpload(buildState([buildWrite(type, 'session-1'), upload]))).toBeUndefined();
});

test('an upload does not wait for a rejected deleteMedia', () => {
  const deletion = buildWrite('deleteMedia', 'session-1', { status: 'rejected' });

  expect(findNextUpload(buildState([deletion, upload]))).toBe(upload);
});
