import {parseArgs} from 'node:util';

import {runShift, startShiftServer} from './runShift';

const USAGE = 'Usage: npm run test:faults -- [--from SEED] [--to SEED] [--verbose]';
const MAX_PRINTED_VIOLATION_COUNT = 5;

function parseSeed(name: string, text: string): number {
  if (!/^\d+$/.test(text)) {
    throw new Error(`${name} (${text}) must be a non-negative integer\n${USAGE}`);
  }
  return Number(text);
}

/** Runs the shifts of an inclusive range of seeds. The exit code is 1 when any has a violation. */
async function runSeeds(): Promise<void> {
  const {values} = parseArgs({
    options: {
      from: {type: 'string', default: '1'},
      to: {type: 'string', default: '1000'},
      verbose: {type: 'boolean', default: false},
    },
  });
  const fromSeed = parseSeed('--from', values.from);
  const toSeed = parseSeed('--to', values.to);
  if (fromSeed > toSeed) {
    throw new Error(`--from (${fromSeed}) must be at most --to (${toSeed})`);
  }
  if (!values.verbose) {
    // The app logs each injected fault.
    console.warn = () => undefined;
  }
  const server = await startShiftServer();
  const totals = new Map<string, number>();
  let failedCount = 0;
  try {
    for (let seed = fromSeed; seed <= toSeed; seed++) {
      const {violations, counts} = await runShift(server, seed);
      counts.forEach((count, name) => totals.set(name, (totals.get(name) ?? 0) + count));
      if (violations.length > 0) {
        failedCount++;
        const lines = violations.slice(0, MAX_PRINTED_VIOLATION_COUNT);
        console.log([`Seed ${seed}: ${violations.length} violations`, ...lines].join('\n  '));
      }
    }
  } finally {
    await server.close();
  }
  console.table(Object.fromEntries([...totals].sort()));
  console.log(`${failedCount} of ${toSeed - fromSeed + 1} seeds have violations`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runSeeds().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
