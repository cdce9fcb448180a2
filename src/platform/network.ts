import type {Unsubscribe} from './subscription';

/** `metered` is cellular or a metered hotspot; `unmetered` is any other Wi-Fi or Ethernet. */
export type ConnectionType = 'offline' | 'metered' | 'unmetered';

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  /** Reports the current type, then each change. */
  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
