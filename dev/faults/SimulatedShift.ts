import type {Coordinates} from '@dashcam/core/tracks/trackPoint';

import type {Services} from '../../src/app/createServices';
import {
  createFakePlatform,
  type FakePlatform,
  relaunchFakePlatform,
} from '../fakes/createFakePlatform';
import {FakeClock} from '../fakes/FakeClock';
import type {OperatingSystem} from '../fakes/FakeDevice';
import {PHONE_LATENCIES} from '../fakes/latencies';
import {createSyntheticVideoSource} from '../fakes/syntheticVideoSource';
import type {ServerProcess} from '../server/testing/startServerProcess';
import {offsetCoordinates} from '../simulator/displacement';
import {
  createBumpPhase,
  createCollisionPhase,
  createRestPhase,
  createTestSamples,
  type MotionPhase,
} from '../testing/createTestSamples';
import {createTestPoint} from '../testing/createTestTrack';
import {AppProcess} from './AppProcess';
import {EvidenceLedger} from './EvidenceLedger';
import {FaultInjector} from './FaultInjector';
import {FaultyNetwork} from './FaultyNetwork';
import type {DriverAction, ShiftPlan} from './shiftPlan';

/** The phone's date at the start of a shift. Start the server with it as `fixedTimestamp`. */
export const SHIFT_TIMESTAMP = Date.UTC(2027, 0, 10, 15);

const SPEED_MPS = 10;
const SAMPLE_INTERVAL_MS = 20;
/** Longer than a cycle of upload retries. */
const DRAIN_DURATION_MS = 3 * 60_000;

/** A signed-in driver who follows a plan with the app's real services, against the real server. */
export class SimulatedShift {
  readonly ledger = new EvidenceLedger();
  /** How often each fault struck. */
  readonly faultCounts = new Map<string, number>();
  private readonly injector = new FaultInjector(type => this.countFault(type));
  private readonly network: FaultyNetwork;
  private appProcess!: AppProcess;
  private position: Coordinates = createTestPoint();
  private isDriving = true;
  private nextMotion: MotionPhase | null = null;

  constructor(
    private readonly server: ServerProcess,
    private readonly operatingSystem: OperatingSystem,
  ) {
    this.network = new FaultyNetwork(server, fault => this.countFault(fault));
  }

  /** Resolves to the last process, once the faults are over and it has had time to catch up. */
  async runPlan({
    steps,
    networkFaults,
  }: ShiftPlan): Promise<{services: Services; platform: FakePlatform}> {
    await this.installApp();
    this.network.faults = networkFaults;
    for (const {action, durationS, fault} of steps) {
      if (fault) {
        this.injector.scheduleFault(fault, fault.operationCount);
      }
      this.performAction(action);
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        await this.passSecond();
      }
    }
    await this.endShift();
    return {services: this.services, platform: this.appProcess.platform};
  }

  private get services(): Services {
    const {services} = this.appProcess;
    if (!services) {
      throw new Error('The launch did not finish');
    }
    return services;
  }

  private countFault(type: string): void {
    this.faultCounts.set(type, (this.faultCounts.get(type) ?? 0) + 1);
  }

  private async installApp(): Promise<void> {
    const {server} = this;
    await server.setClockOffset(0);
    const platform = await createFakePlatform({
      serverUrl: server.url,
      operatingSystem: this.operatingSystem,
      latencies: PHONE_LATENCIES,
      clock: new FakeClock({timestamp: SHIFT_TIMESTAMP}),
      videoSource: createSyntheticVideoSource(),
    });
    await this.launchApp(platform);
    await this.ledger.installAuditLog(this.services);
    const email = `${crypto.randomUUID()}@example.com`;
    await this.services.accountManager.requestSignInCode(email, 'en');
    await this.services.accountManager.signIn(email, await server.getSignInCode(email));
    await platform.clock.settle();
  }

  /** Launches again for as long as the launch itself is killed. */
  private async launchApp(platform: FakePlatform): Promise<void> {
    const appProcess: AppProcess = new AppProcess(platform, () =>
      this.injector.handleOperation(appProcess),
    );
    this.appProcess = appProcess;
    this.network.connect(platform.httpClient);
    this.injector.applyLastingFaults(appProcess);
    await appProcess.launch();
    await platform.clock.settle();
    if (appProcess.isKilled) {
      await this.launchApp(await relaunchFakePlatform(platform));
    } else {
      this.ledger.observeProcess(platform, this.services);
    }
  }

  /** Nothing is awaited, since a call into a killed process never returns. */
  private performAction(action: DriverAction): void {
    const {appLifecycle} = this.appProcess.platform;
    const actions: Record<DriverAction, () => unknown> = {
      drive: () => {
        this.isDriving = true;
        appLifecycle.setForeground(true);
      },
      impact: () => (this.nextMotion = createCollisionPhase(6)),
      bump: () => (this.nextMotion = createBumpPhase(5)),
      save_moment: () => this.services.eventRecorder.saveMoment(),
      delete_event: () => this.deleteLatestEvent().catch(() => undefined),
      toggle_trip: () => (this.isDriving = !this.isDriving),
      toggle_foreground: () => appLifecycle.setForeground(!appLifecycle.isForeground()),
    };
    actions[action]();
  }

  private async deleteLatestEvent(): Promise<void> {
    const {events} = this.services;
    const [event] = await events.listEvents();
    if (event) {
      this.ledger.deletedEventIds.add(event.id);
      await events.deleteEvent(event.id);
    }
  }

  private async passSecond(): Promise<void> {
    const {platform} = this.appProcess;
    const {recorder} = this.services;
    if (this.isDriving !== recorder.isTripActive && platform.appLifecycle.isForeground()) {
      // A full disk refuses the start, and the driver tries again.
      (this.isDriving ? recorder.startTrip() : recorder.stopTrip()).catch(() => undefined);
    }
    await platform.clock.advance(1000);
    this.emitSensorReadings();
    await platform.clock.settle();
    this.injector.passSecond(this.appProcess);
    await platform.clock.settle();
    if (this.appProcess.isKilled) {
      await this.launchApp(await relaunchFakePlatform(platform));
    }
  }

  private emitSensorReadings(): void {
    const {accelerometer, clock, location} = this.appProcess.platform;
    const motion = this.nextMotion ?? createRestPhase(0);
    this.nextMotion = null;
    accelerometer.emitSamples(
      createTestSamples([motion, createRestPhase(1000 - motion.durationMs)], {
        startMs: clock.getMonotonicMs() - 1000 + SAMPLE_INTERVAL_MS,
        intervalMs: SAMPLE_INTERVAL_MS,
      }),
    );
    this.position = offsetCoordinates(this.position, {eastM: SPEED_MPS, northM: 0});
    const {latitude, longitude} = this.position;
    const point = createTestPoint({latitude, longitude, timestamp: clock.getTimestamp()});
    void location.emitFixes([{...point, altitudeDatum: 'sea_level'}]);
  }

  /** There is no further launch: the running process must finish its own work. */
  private async endShift(): Promise<void> {
    const {appLifecycle, clock} = this.appProcess.platform;
    this.injector.clearFaults(this.appProcess);
    this.network.faults = [];
    void this.services.recorder.stopTrip();
    appLifecycle.setForeground(false);
    await clock.advance(DRAIN_DURATION_MS);
    // Opening the app restarts the uploads that have used their five retries.
    appLifecycle.setForeground(true);
    await clock.advance(DRAIN_DURATION_MS);
  }
}
