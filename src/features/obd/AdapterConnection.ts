import {makeAutoObservable, observableRef} from 'mobx';
import {z} from 'zod';

import {Backoff} from '../../concurrency/Backoff';
import {SerialQueue} from '../../concurrency/SerialQueue';
import {waitForDelay} from '../../concurrency/waitForDelay';
import type {Database} from '../../database/Database';
import {readPreference, writePreference} from '../../database/preferenceQueries';
import type {BluetoothProvider} from '../../platform/bluetooth';
import type {Clock} from '../../platform/clock';
import type {Unsubscribe} from '../../platform/subscription';
import type {ObdAdapter} from './AdapterScanner';
import {Elm327Client} from './protocol/Elm327Client';
import {isAdapterFailure} from './protocol/ObdError';
import {VehicleSession} from './protocol/VehicleSession';

const PREFERENCE_KEY = 'obdAdapter';
const adapterSchema = z.object({id: z.string(), name: z.string()});

const IGNITION_RETRY_DELAY_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** `unreachable` and `ignition_off` keep retrying. */
export type ConnectionStatus = 'idle' | 'connecting' | 'connected' | 'unreachable' | 'ignition_off';

interface AdapterConnectionDependencies {
  bluetooth: BluetoothProvider;
  clock: Clock;
  database: Database;
  /** Uses the vehicle until `signal` aborts. A rejection makes the connection start over. */
  runSession: (session: VehicleSession, signal: AbortSignal) => Promise<void>;
}

/** Keeps the chosen adapter connected for as long as a screen or a trip needs it. */
export class AdapterConnection {
  status: ConnectionStatus = 'idle';

  private retainCount = 0;
  private controller: AbortController | null = null;
  /** An adapter accepts one link, so a new connection waits until the last one has closed. */
  private readonly connectionQueue = new SerialQueue();

  private constructor(
    private readonly dependencies: AdapterConnectionDependencies,
    public adapter: ObdAdapter | null,
  ) {
    makeAutoObservable<this, 'dependencies' | 'controller'>(this, {
      adapter: observableRef,
      controller: false,
      dependencies: false,
    });
  }

  static async load(dependencies: AdapterConnectionDependencies): Promise<AdapterConnection> {
    const adapter = await readPreference(dependencies.database, PREFERENCE_KEY, adapterSchema);
    return new AdapterConnection(dependencies, adapter);
  }

  /** Connects, and disconnects once every caller has called the returned function. */
  retainConnection(): Unsubscribe {
    this.changeRetainCount(1);
    return () => this.changeRetainCount(-1);
  }

  /** `null` forgets the adapter. */
  async selectAdapter(adapter: ObdAdapter | null): Promise<void> {
    this.adapter = adapter && {id: adapter.id, name: adapter.name};
    this.restartConnection();
    await writePreference(this.dependencies.database, PREFERENCE_KEY, this.adapter);
  }

  restartConnection(): void {
    const {adapter} = this;
    this.controller?.abort();
    this.status = 'idle';
    if (adapter && this.retainCount > 0) {
      this.status = 'connecting';
      this.controller = new AbortController();
      const {signal} = this.controller;
      void this.connectionQueue.enqueueOperation(() => this.maintainConnection(adapter, signal));
    }
  }

  private changeRetainCount(change: number): void {
    const wasRetained = this.retainCount > 0;
    this.retainCount += change;
    if (wasRetained !== this.retainCount > 0) {
      this.restartConnection();
    }
  }

  private async maintainConnection(adapter: ObdAdapter, signal: AbortSignal): Promise<void> {
    const backoff = new Backoff(MIN_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS);
    while (!signal.aborted) {
      await this.runConnection(adapter, signal).catch(() => {
        if (this.status !== 'unreachable') {
          backoff.reset();
        }
        this.setStatus('unreachable', signal);
      });
      await waitForDelay(this.dependencies.clock, backoff.takeNextDelayMs(), signal);
    }
  }

  /** Rejects when the adapter fails. A silent vehicle is retried over the same link. */
  private async runConnection(adapter: ObdAdapter, signal: AbortSignal): Promise<void> {
    const {bluetooth, clock, runSession} = this.dependencies;
    const client = await Elm327Client.connect(bluetooth, adapter.id, clock);
    const cancelCommands = (): void => client.cancelCommands();
    signal.addEventListener('abort', cancelCommands);
    try {
      while (!signal.aborted) {
        try {
          const session = await VehicleSession.open(client);
          this.setStatus('connected', signal);
          await runSession(session, signal);
        } catch (error) {
          if (isAdapterFailure(error)) {
            throw error;
          }
          this.setStatus('ignition_off', signal);
          await waitForDelay(clock, IGNITION_RETRY_DELAY_MS, signal);
        }
      }
    } finally {
      signal.removeEventListener('abort', cancelCommands);
      await client.close();
    }
  }

  private setStatus(status: ConnectionStatus, signal: AbortSignal): void {
    if (!signal.aborted) {
      this.status = status;
    }
  }
}
