import {createServices, type Services} from '../../src/app/createServices';
import type {FakePlatform} from '../fakes/createFakePlatform';

/** The capabilities through which the app can leave a trace. */
const GUARDED_CAPABILITIES = [
  'camera',
  'fileSystem',
  'httpClient',
  'secureStore',
  'sqlite',
  'videoProcessor',
] as const;
/** These resolve to an object whose methods are operations too. */
const FACTORY_METHOD = /^(openReader|openWriter|openSession|createRecorder)$/;
const READ_METHOD = /^(get|list|read|compute|supports|openReader|close)/;
const SYNCHRONOUS_METHOD = 'getUri';
const MAX_OPEN_SEGMENT_COUNT = 10;

type Method = (...parameters: unknown[]) => Promise<unknown>;

/**
 * One launch of the app, which can be killed between any two operations. A kill before a read, or
 * between the statements of a transaction, leaves the same state as a kill before the next durable
 * operation, so `beforeDurableOperation` runs only before those.
 */
export class AppProcess {
  /** `null` until the launch has finished. */
  services: Services | null = null;
  isKilled = false;

  constructor(
    readonly platform: FakePlatform,
    private readonly beforeDurableOperation: () => void,
  ) {}

  /** Resolves when the launch has finished or the process has been killed. */
  async launch(): Promise<void> {
    const guardedCapabilities = Object.fromEntries(
      GUARDED_CAPABILITIES.map(name => [name, this.guardObject(this.platform[name])]),
    );
    const launch = createServices({...this.platform, ...guardedCapabilities}).then(services => {
      this.services = services;
    });
    const {clock, latencies} = this.platform;
    await Promise.race([launch, clock.settle()]);
    // Recovery takes a photo from each segment that was open.
    for (
      let count = 0;
      count < MAX_OPEN_SEGMENT_COUNT && !this.services && !this.isKilled;
      count++
    ) {
      await clock.advance(latencies.extractFrameMs);
    }
  }

  /** From now on no operation starts, and the camera writes no more. */
  kill(): void {
    this.isKilled = true;
    this.platform.clock.cancelAllTimers();
  }

  private guardObject<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, name) => {
        const member: unknown = Reflect.get(target, name);
        return typeof member === 'function' && name !== SYNCHRONOUS_METHOD
          ? this.guardMethod(String(name), member.bind(target) as Method)
          : member;
      },
    });
  }

  private guardMethod(name: string, method: Method): Method {
    return async (...parameters) => {
      if (!this.isKilled && this.isDurable(name, parameters)) {
        this.beforeDurableOperation();
      }
      if (this.isKilled) {
        return new Promise(() => undefined);
      }
      const result = await method(...parameters);
      return FACTORY_METHOD.test(name) ? this.guardObject(result as object) : result;
    };
  }

  private isDurable(methodName: string, [sql]: unknown[]): boolean {
    if (methodName !== 'execute') {
      return !READ_METHOD.test(methodName);
    }
    return this.platform.sqlite.isInTransaction
      ? sql === 'COMMIT'
      : /^\s*(INSERT|UPDATE|DELETE)/.test(String(sql));
  }
}
