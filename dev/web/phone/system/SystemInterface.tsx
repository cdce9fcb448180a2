import './system.css';

import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';

import type {SimulatedPhone} from '../SimulatedPhone';
import {Launcher} from './Launcher';
import {PermissionPrompt} from './PermissionPrompt';
import {ShareDialog} from './ShareDialog';
import {SystemBars} from './SystemBars';
import {SystemSettings} from './SystemSettings';

/** What the operating system draws over the app. */
export const SystemInterface = observer(function SystemInterface({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const {conditions, platform} = phone;
  const [isSettingsOpen, setSettingsOpen] = useState(false);

  useEffect(() => {
    platform.permissions.onOpenSystemSettings = () => {
      setSettingsOpen(true);
      conditions.updateConditions({appState: 'background'});
    };
  }, [conditions, platform]);

  const openApp = (): void => {
    setSettingsOpen(false);
    conditions.updateConditions({appState: 'foreground'});
  };

  return (
    <>
      {conditions.values.appState !== 'foreground' &&
        (isSettingsOpen ? (
          <SystemSettings conditions={conditions} onClose={openApp} />
        ) : (
          <Launcher notification={platform.location.notification} onOpenApp={openApp} />
        ))}
      <PermissionPrompt conditions={conditions} permissions={platform.permissions} />
      <ShareDialog shareSheet={platform.shareSheet} />
      <SystemBars conditions={conditions} clock={platform.clock} />
    </>
  );
});
