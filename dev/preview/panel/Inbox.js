import { format } from 'date-fns';
import { useEffect, useState } from 'react';

import { inbox } from './backend';
import { MessageDialog } from './MessageDialog';

const POLL_INTERVAL_MS = 1000;

function useMessages() {
  const [result, setResult] = useState({ messages: [] });

  useEffect(() => {
    const timer = setInterval(() => {
      inbox.listMessages().then(
        (messages) => setResult({ messages }),
        (error) => setResult({ messages: [], error }),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return result;
}

export function Inbox() {
  const { messages, error } = useMessages();
  const [openMessage, setOpenMessage] = useState(null);

  if (error) return <p role="alert">The inbox is unreachable. Start it with npm run dev.</p>;
  if (messages.length === 0) return <p>No mail yet. Sign-in codes and invites arrive here.</p>;
  return (
    <div className="message-list">
      {messages.map((message) => (
        <button key={message.id} onClick={() => setOpenMessage(message)}>
          <strong>{message.subject}</strong>
          <small>
            {message.to} · {format(message.receivedAt, 'p')}
          </small>
        </button>
      ))}
      {openMessage && <MessageDialog message={openMessage} onClose={() => setOpenMessage(null)} />}
    </div>
  );
}
