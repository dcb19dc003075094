import { waitUntil } from '../harness/waitUntil.js';

const SIGN_IN_SUBJECT = /^(\d{6}) is your Cagework sign-in code$/;

/** @param {() => Promise<object[]>} listMessages Resolves with the messages, newest first. */
export function createInboxReader(listMessages) {
  /** Resolves with the newest message to `to` whose subject matches and whose id exceeds `afterId`. */
  function waitForMessage({ to, subject = /.*/, afterId = 0 }) {
    const isMatch = (message) =>
      message.id > afterId && message.to === to.toLowerCase() && subject.test(message.subject);

    return waitUntil(async () => (await listMessages()).find(isMatch), {
      description: `a message to ${to} with a subject that matches ${subject}`,
    });
  }

  async function readSignInCode(email, { afterId } = {}) {
    const message = await waitForMessage({ to: email, subject: SIGN_IN_SUBJECT, afterId });
    return message.subject.match(SIGN_IN_SUBJECT)[1];
  }

  return { listMessages, waitForMessage, readSignInCode };
}
