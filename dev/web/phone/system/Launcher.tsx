import {Video} from 'lucide-react';
import type {ReactElement} from 'react';

import type {TrackingNotification} from '../../../../src/platform/location';

interface LauncherProps {
  notification: TrackingNotification | null;
  onOpenApp: () => void;
}

/** The system's home screen, shown while the app is in the background or not running. */
export function Launcher({notification, onOpenApp}: LauncherProps): ReactElement {
  return (
    <div className="system-screen launcher">
      {notification && (
        <div className="notification">
          <strong>{notification.title}</strong>
          {notification.body}
        </div>
      )}
      <button className="app-shortcut" onClick={onOpenApp}>
        <span>
          <Video size={32} />
        </span>
        Dashcam GPS
      </button>
    </div>
  );
}
