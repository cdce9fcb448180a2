import {randomUUID} from 'node:crypto';

import {expect, type Locator, type Page} from '@playwright/test';

import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {findSignInCode} from '../../dev/web/devServerClient';
import type {SimulatedPhone} from '../../dev/web/phone/SimulatedPhone';
import {getConditionsKey, type PhoneConditions} from '../../dev/web/phoneConditions';
import type {Settings} from '../../src/features/settings/settings';
import type {FileEntry} from '../../src/platform/fileSystem';
import type {SqlRow, SqlValue} from '../../src/platform/sqlite';
import type {PreviewProcess} from './startPreviewProcess';

const TEST_CONDITIONS: Partial<PhoneConditions> = {
  timeScale: 0,
  motion: 'parked',
  hasTraffic: false,
  permissions: createPermissionStatuses('granted'),
};

/** One simulated phone in a page of its own. Its time moves only in `advanceTime`. */
export class Phone {
  private constructor(
    readonly page: Page,
    private readonly server: PreviewProcess,
  ) {}

  static async open(
    page: Page,
    server: PreviewProcess,
    conditions: Partial<PhoneConditions>,
  ): Promise<Phone> {
    const phoneId = randomUUID();
    await page.addInitScript(([key, value]) => (localStorage[key] ??= value), [
      getConditionsKey(phoneId),
      JSON.stringify({...TEST_CONDITIONS, ...conditions}),
    ] as const);
    await page.goto(`${server.url}/preview/phone.html?id=${phoneId}`);
    const phone = new Phone(page, server);
    await phone.waitForLaunch();
    return phone;
  }

  /** A string matches the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true}).filter({visible: true});
  }

  /** A string matches a part of the text. Screens below the top one are left out. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true});
  }

  /** Runs `operation` in the phone's page, so it can use only its two parameters. */
  async evaluate<Result, Argument = undefined>(
    operation: (phone: SimulatedPhone, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const phoneHandle = await this.page.evaluateHandle(() => window.phone);
    return phoneHandle.evaluate(operation as never, argument);
  }

  /** Runs timers, GPS, the accelerometer and the camera, and waits for the I/O that they start. */
  advanceTime(durationMs: number): Promise<void> {
    return this.evaluate(({clockDriver}, ms) => clockDriver.advanceTime(ms), durationMs);
  }

  /** Moves the date of this phone and of the server, without running timers. */
  jumpTime(durationMs: number): Promise<void> {
    return this.evaluate(({clockDriver}, ms) => clockDriver.jumpTime(ms), durationMs);
  }

  /** To kill the app or change the system's language, use `relaunch`. */
  async setConditions(changes: Partial<PhoneConditions>): Promise<void> {
    await this.evaluate(({conditions}, values) => conditions.updateConditions(values), changes);
    await this.advanceTime(0);
  }

  /** Advances time until the vehicle holds `speedKmh` and GPS has reported it. */
  async setSpeed(speedKmh: number): Promise<void> {
    await this.setConditions({motion: 'always', hasTraffic: false, speedKmh});
    await this.evaluate(async ({clockDriver, drive}, targetKmh) => {
      while (Math.abs(drive.speedMps * 3.6 - targetKmh) > 0.01) {
        await clockDriver.advanceTime(1000);
      }
      await clockDriver.advanceTime(2000);
    }, speedKmh);
  }

  /** Advances time by 2 s, within which the shock happens. */
  async triggerShock(peakG: number): Promise<void> {
    await this.evaluate(
      ({drive, incidents}, g) => drive.triggerIncident(incidents.createShock(g)),
      peakG,
    );
    await this.advanceTime(2000);
  }

  /** Holds `button` down, in real and in simulated time, until it leaves the screen. */
  async holdButton(button: Locator): Promise<void> {
    await button.hover();
    await this.page.mouse.down();
    await expect(async () => {
      await this.advanceTime(250);
      expect(await button.isVisible()).toBe(false);
    }).toPass({intervals: [250], timeout: 30_000});
    await this.page.mouse.up();
  }

  /** Kills the app without warning and launches it again, under the changed conditions. */
  async relaunch(changes: Partial<PhoneConditions> = {}): Promise<void> {
    const reload = this.page.waitForEvent('load');
    await this.evaluate((phone, values) => {
      void phone.relaunchApp();
      phone.conditions.updateConditions({appState: 'foreground', ...values});
    }, changes);
    await reload;
    await this.waitForLaunch();
  }

  async rotate(): Promise<void> {
    const {width, height} = this.page.viewportSize()!;
    await this.page.setViewportSize({width: height, height: width});
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.evaluate(({services}, values) => services.settings.updateSettings(values), changes);
  }

  /** Goes straight to Home as a guest. */
  completeOnboarding(settings: Partial<Settings> = {}): Promise<void> {
    return this.updateSettings({...settings, isOnboardingComplete: true});
  }

  async readSignInCode(email: string): Promise<string> {
    await expect.poll(() => this.server.devApi.listMail(email)).not.toEqual([]);
    const [message] = await this.server.devApi.listMail(email);
    return findSignInCode(message!)!;
  }

  /** Signs in without the screens and returns the address. The default is a new account. */
  async signIn(email = createTestEmail()): Promise<string> {
    await this.evaluate(
      ({services}, address) => services.accountManager.requestSignInCode(address, 'en'),
      email,
    );
    const code = await this.readSignInCode(email);
    await this.evaluate(
      ({services}, input) => services.accountManager.signIn(input.email, input.code),
      {email, code},
    );
    await this.advanceTime(0);
    return email;
  }

  queryRows<Row = SqlRow>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.evaluate(
      ({services}, query) => services.database.executeQuery<Row>(query.sql, query.parameters),
      {sql, parameters},
    );
  }

  listFiles(directory: string): Promise<FileEntry[]> {
    return this.evaluate(({platform}, path) => platform.fileSystem.listFiles(path), directory);
  }

  /** The file's bytes without their padding. */
  async readFile(path: string): Promise<Uint8Array> {
    return this.evaluate(({platform}, filePath) => {
      const {content} = platform.fileSystem.getFile(filePath);
      return content.read(0, content.sizeBytes);
    }, path);
  }

  private async waitForLaunch(): Promise<void> {
    await this.page.waitForFunction(() => window.phone !== undefined, null, {timeout: 60_000});
  }
}

/** The tests of a worker share its database, so each needs addresses of its own. */
export function createTestEmail(): string {
  return `driver-${randomUUID().slice(0, 6)}@example.com`;
}
