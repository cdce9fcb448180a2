import {Mail} from 'lucide-react';
import type {ReactElement} from 'react';

import {DevServerClient, findSignInCode} from '../../devServerClient';
import {usePolledValue} from '../../usePolledValue';
import {PanelSection} from '../controls';

const devServer = new DevServerClient(location.origin);
const VISIBLE_MESSAGE_COUNT = 2;

export function MailboxSection(): ReactElement {
  const messages = usePolledValue(() => devServer.listMail(), 1000);
  return (
    <PanelSection icon={Mail} title="Mailbox" status={messages ? null : 'Server not running'}>
      {!messages && (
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
