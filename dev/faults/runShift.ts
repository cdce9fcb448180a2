import {type ServerProcess, startServerProcess} from '../server/testing/startServerProcess';
import {findCloudViolations} from './cloudInvariants';
import {findPhoneViolations} from './phoneInvariants';
import {createShiftPlan} from './shiftPlan';
import {SHIFT_TIMESTAMP, SimulatedShift} from './SimulatedShift';

interface ShiftResult {
  violations: string[];
  /** How often each fault struck, and how much evidence there was to lose. */
  counts: Map<string, number>;
}

/** Shifts move this server's clock, so it serves one shift at a time. */
export function startShiftServer(): Promise<ServerProcess> {
  return startServerProcess({fixedTimestamp: SHIFT_TIMESTAMP});
}

export async function runShift(server: ServerProcess, seed: number): Promise<ShiftResult> {
  const shift = new SimulatedShift(server, seed % 2 === 0 ? 'android' : 'ios');
  const {services, platform} = await shift.runPlan(createShiftPlan(seed));
  const {ledger} = shift;
  const outcome = {services, fileSystem: platform.fileSystem, ledger};
  const violations = [
    ...(await findPhoneViolations(outcome)),
    ...(await findCloudViolations(outcome)),
  ];
  const counts = new Map(shift.faultCounts);
  for (const kind of ['point', 'event', 'protected_file'] as const) {
    counts.set(kind, (await ledger.listExpectedKeys(services, kind)).length);
  }
  // Frees the database's WebAssembly memory.
  platform.sqlite.kill();
  return {violations, counts};
}
