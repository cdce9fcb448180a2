import type {TFunction} from 'i18next';

import {faultCodes} from '../../i18n/en/faultCodes';

/** SAE J2012 groups codes by their letter and, for P0 to P2 codes, by their third character. */
const SYSTEMS = [
  [/^P[0-2][0-2]/, 'fuelAndAir'],
  [/^P[0-2]3/, 'ignition'],
  [/^P[0-2]4/, 'emissions'],
  [/^P[01]5/, 'speedAndIdle'],
  [/^P[0-2]6/, 'controlUnit'],
  [/^P([01][7-9]|2[78])/, 'transmission'],
  [/^P0[A-E]/, 'hybrid'],
  [/^C/, 'chassis'],
  [/^B/, 'body'],
  [/^U/, 'network'],
] as const;

const MANUFACTURER_CODE_PATTERN = /^(P1|P3[0-3]|[CBU][12])/;

/** The description of a common generic code, or else the system that the code belongs to. */
export function describeFaultCode(code: string, t: TFunction): string {
  if (hasDescription(code)) {
    return t(`faultCodes.${code}`);
  }
  const systemName = SYSTEMS.find(([pattern]) => pattern.test(code))?.[1] ?? 'powertrain';
  const system = t(`obd.systems.${systemName}`);
  return MANUFACTURER_CODE_PATTERN.test(code) ? t('obd.manufacturerCode', {system}) : system;
}

function hasDescription(code: string): code is keyof typeof faultCodes {
  return code in faultCodes;
}
