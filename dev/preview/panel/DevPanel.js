import { useState } from 'react';

import { signInDevice } from '../../harness/signIn';
import { DEMO_USERS } from '../../seed/demoUsers';
import { ActionButton } from './ActionButton';
import { signInMember } from './backend';
import { DeviceSwitches } from './DeviceSwitches';
import './DevPanel.css';
import { Inbox } from './Inbox';

export function DevPanel({ services, onRestartApp }) {
  const [error, setError] = useState(null);

  async function signIn(user) {
    await signInDevice(services, await signInMember(user));
    onRestartApp();
  }

  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <h1>
        Cagework <small>Dev panel</small>
      </h1>

      <h2>Sign in as</h2>
      <div className="button-grid">
        {Object.entries(DEMO_USERS).map(([role, { displayName, email }]) => (
          <ActionButton
            key={role}
            aria-label={`Sign in as ${role}`}
            action={() => signIn({ email, role })}
            onError={setError}
          >
            <strong>{displayName}</strong>
            <small>
              {role} · {email}
            </small>
          </ActionButton>
        ))}
      </div>

      <h2>Device</h2>
      <DeviceSwitches services={services} />
      <div className="button-grid">
        <ActionButton action={services.push.emitTestNotification} onError={setError}>
          Send test notification
        </ActionButton>
        <button onClick={onRestartApp}>Restart app</button>
      </div>
      {error && <p role="alert">{error.message}</p>}

      <h2>Inbox</h2>
      <Inbox />
    </aside>
  );
}
