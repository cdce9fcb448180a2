import {createI18n} from '../../i18n/createI18n';
import {describeFaultCode} from './describeFaultCode';

describe('describeFaultCode', () => {
  it.each([
    ['P0301', 'Misfire in cylinder 1'],
    ['P0489', 'Emission controls'],
    ['P1340', 'Ignition or misfire (manufacturer’s code)'],
    ['P2404', 'Emission controls'],
    ['P2A00', 'Engine or transmission'],
    ['C0035', 'Brakes, steering or suspension'],
  ])('describes %s as "%s"', (code, expected) => {
    expect(describeFaultCode(code, createI18n('en').t)).toBe(expected);
  });
});
