import {Mail} from 'lucide-react';
import {type ReactElement, useState} from 'react';

import {DevServerClient, findSignInCode} from '../../devServerClient';
import {usePolledValue} from '../../usePolledValue';
import {PanelSection} from '../controls';

const devServer = new DevServerClient(location.origin);
const VISIBLE_MESSAGE_COUNT = 2;

export function MailboxSection(): ReactElement {
  // Polling ends at the first failure: the server starts only with the preview, which reloads.
  const [hasServer, setHasServer] = useState(true);
  const messages = usePolledValue(
    () => (hasServer ? devServer.listMail().catch(() => setHasServer(false)) : undefined),
    1000,
  );
  return (
    <PanelSection icon={Mail} title="Mailbox" status={hasServer ? null : 'Server not running'}>
      {!hasServer && (
        <p>Start PostgreSQL and restart the preview to sign in. Recording works without it.</p>
      )}
      {messages?.length === 0 && <p>Sign in with any address. Its code arrives here.</p>}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map((message, index) => (
        <div key={index} className="mail">
          <div>
            {message.to}
            <p>{message.subject}</p>
          </div>
          <code>{findSignInCode(message)}</code>
        </div>
      ))}
    </PanelSection>
  );
}
