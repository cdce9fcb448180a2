import {reaction} from 'mobx';

import type {Database} from '../../database/Database';
import type {Platform} from '../../platform/platform';
import type {Unsubscribe} from '../../platform/subscription';
import type {SyncServices} from '../sync/createSyncServices';
import {AdapterConnection} from './AdapterConnection';
import {AdapterScanner} from './AdapterScanner';
import {EngineMonitor} from './EngineMonitor';
import {FaultClearer} from './FaultClearer';
import {NewFaultWarning} from './NewFaultWarning';
import {SnapshotStore} from './SnapshotStore';

export interface ObdServices {
  clearer: FaultClearer;
  connection: AdapterConnection;
  engine: EngineMonitor;
  faultWarning: NewFaultWarning;
  scanner: AdapterScanner;
  snapshots: SnapshotStore;
}

interface ObdDependencies extends SyncServices {
  platform: Pick<Platform, 'bluetooth' | 'clock' | 'device'>;
  database: Database;
  /** Observable. */
  isTripActive: () => boolean;
}

export async function createObdServices(dependencies: ObdDependencies): Promise<ObdServices> {
  const {database, isTripActive} = dependencies;
  const {bluetooth, clock, device} = dependencies.platform;
  const engine = new EngineMonitor(clock);
  const connection = await AdapterConnection.load({
    bluetooth,
    clock,
    database,
    runSession: (session, signal) => engine.pollVehicle(session, signal),
  });
  const faultWarning = new NewFaultWarning(clock, device);
  const snapshots = new SnapshotStore(dependencies);

  let releaseConnection: Unsubscribe | null = null;
  reaction(isTripActive, isActive => {
    releaseConnection?.();
    releaseConnection = isActive ? connection.retainConnection() : null;
  });
  reaction(
    () => (isTripActive() ? (engine.faults ?? []) : null),
    faults => (faults ? faultWarning.announceNewFaults(faults) : faultWarning.resetWarnings()),
  );

  return {
    clearer: new FaultClearer({clock, device, engine, snapshots}),
    connection,
    engine,
    faultWarning,
    scanner: new AdapterScanner({bluetooth, clock}),
    snapshots,
  };
}
