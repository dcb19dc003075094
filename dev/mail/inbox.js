import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createInboxReader } from './inboxReader.js';

function validateRecipient({ address }, _session, callback) {
  if (!address.endsWith('.invalid')) return callback();
  callback(Object.assign(new Error(`no mailbox for ${address}`), { responseCode: 550 }));
}

/**
 * Starts an SMTP server on loopback that keeps its messages in memory and relays none. It rejects
 * addresses under the `.invalid` top-level domain, as a real server rejects an unknown mailbox.
 */
export async function startInbox(scope) {
  const messages = [];

  async function storeMessage(stream, { envelope }) {
    const { subject, text, html } = await simpleParser(stream);
    messages.unshift({
      id: messages.length + 1,
      to: envelope.rcptTo[0].address.toLowerCase(),
      subject,
      text,
      html,
      receivedAt: new Date().toISOString(),
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: validateRecipient,
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => {
    // A server process that exits resets its pooled connections.
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) console.error('SMTP server error:', error);
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  scope.defer(() => new Promise((resolve) => smtpServer.close(resolve)));

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    ...createInboxReader(async () => [...messages]),
  };
}
