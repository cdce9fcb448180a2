import {makeAutoObservable} from 'mobx';

import type {ConnectionType, NetworkMonitor} from '../../platform/network';

export class NetworkStore {
  private constructor(public connectionType: ConnectionType) {
    makeAutoObservable(this);
  }

  /** Never rejects: a phone whose connection cannot be read is offline until `monitor` reports. */
  static async load(monitor: NetworkMonitor): Promise<NetworkStore> {
    const store = new NetworkStore(await monitor.getConnectionType().catch(() => 'offline'));
    monitor.subscribe(connectionType => store.setConnectionType(connectionType));
    return store;
  }

  get isOnline(): boolean {
    return this.connectionType !== 'offline';
  }

  private setConnectionType(connectionType: ConnectionType): void {
    this.connectionType = connectionType;
  }
}
