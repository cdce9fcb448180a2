import {useState} from 'react';

import {useServices} from '../../../app/servicesContext';
import {type AccountFailure, getAccountFailure} from '../accountFailure';

interface AccountAction {
  isRunning: boolean;
  failure: AccountFailure | null;
  runAction: () => void;
  closeSheet: () => void;
}

/** The state of a sheet that confirms `action`: it closes on success and stays open on a failure. */
export function useAccountAction(action: () => Promise<void>, onClose: () => void): AccountAction {
  const {network} = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<AccountFailure | null>(null);

  function closeSheet(): void {
    // A sheet that closed now could not show a failure.
    if (!isRunning) {
      setFailure(null);
      onClose();
    }
  }

  function runAction(): void {
    setIsRunning(true);
    setFailure(null);
    void action()
      .then(onClose, (error: unknown) => setFailure(getAccountFailure(error, network.isOnline)))
      .finally(() => setIsRunning(false));
  }

  return {isRunning, failure, runAction, closeSheet};
}
