import {test as base, expect} from '@playwright/test';

import type {PhoneConditions} from '../../dev/web/phoneConditions';
import {FIXED_TIMESTAMP_KEY} from '../../dev/web/worldTime';
import {Phone} from './Phone';
import {startPreviewProcess, type PreviewProcess} from './startPreviewProcess';

/** Every test starts on Sunday, 10 January 2027, at 17:00 in São Paulo. */
const START_TIMESTAMP = Date.UTC(2027, 0, 10, 20);

interface TestFixtures {
  /** Set with `test.use`, for conditions that must hold before the first launch. */
  conditions: Partial<PhoneConditions>;
  /** A fresh install on its first screen, with every permission granted and time paused. */
  phone: Phone;
  /** Opens another phone, with its own storage, at the same simulated time. */
  openPhone: (conditions?: Partial<PhoneConditions>) => Promise<Phone>;
}

export const test = base.extend<TestFixtures, {server: PreviewProcess}>({
  // A worker runs one test at a time, so a test may move its server's clock.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, use) => {
      const server = await startPreviewProcess(START_TIMESTAMP);
      await use(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  baseURL: ({server}, use) => use(server.url),

  context: async ({context, server}, use) => {
    await server.devApi.setClockOffset(0);
    await context.addInitScript(
      ([key, value]) => location.protocol === 'http:' && (localStorage[key] ??= value),
      [FIXED_TIMESTAMP_KEY, String(START_TIMESTAMP)] as const,
    );
    const uncaughtErrors: string[] = [];
    context.on('weberror', webError => uncaughtErrors.push(webError.error().stack ?? ''));
    await use(context);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  conditions: [{}, {option: true}],

  phone: async ({page, server, conditions}, use) => use(await Phone.open(page, server, conditions)),

  openPhone: ({context, server}, use) =>
    use(async (conditions = {}) => Phone.open(await context.newPage(), server, conditions)),
});

export {expect};
