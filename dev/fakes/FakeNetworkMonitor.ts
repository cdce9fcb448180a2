import type {ConnectionType, NetworkMonitor} from '../../src/platform/network';
import type {Unsubscribe} from '../../src/platform/subscription';
import {Emitter} from './Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  connectionType: ConnectionType = 'unmetered';

  private readonly changes = new Emitter<ConnectionType>();

  async getConnectionType(): Promise<ConnectionType> {
    return this.connectionType;
  }

  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe {
    listener(this.connectionType);
    return this.changes.subscribe(listener);
  }

  setConnectionType(connectionType: ConnectionType): void {
    if (connectionType !== this.connectionType) {
      this.connectionType = connectionType;
      this.changes.emit(connectionType);
    }
  }
}
