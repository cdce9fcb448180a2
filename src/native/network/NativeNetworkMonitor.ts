import NetInfo from '@react-native-community/netinfo';

import type {ConnectionType, NetworkMonitor} from '../../platform/network';
import type {Unsubscribe} from '../../platform/subscription';
import {toConnectionType} from './connectionType';

export class NativeNetworkMonitor implements NetworkMonitor {
  constructor() {
    // By default NetInfo polls a Google address to test reachability.
    NetInfo.configure({reachabilityShouldRun: () => false});
  }

  async getConnectionType(): Promise<ConnectionType> {
    // `refresh` asks the OS; `fetch` may answer from before the app was suspended.
    return toConnectionType(await NetInfo.refresh());
  }

  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe {
    let lastConnectionType: ConnectionType | undefined;
    // NetInfo also reports each `refresh` and each change of signal strength.
    return NetInfo.addEventListener(state => {
      const connectionType = toConnectionType(state);
      if (connectionType !== lastConnectionType) {
        lastConnectionType = connectionType;
        listener(connectionType);
      }
    });
  }
}
