import fc from 'fast-check';

import {FAKE_PROTOCOLS, FakeVehicle} from '../../../../dev/obd/FakeVehicle';
import {formatEcuResponse} from '../../../../dev/obd/formatEcuResponse';
import {parseClearResponse, parseDtcResponse} from './faultCodes';

const malformed = {failure: {kind: 'malformed'}};

describe('parseDtcResponse', () => {
  it.each([
    ['two units without codes', '4300\r4300', 'can', []],
    ['a CAN count byte', '43 02 03 01 C1 00', 'can', ['P0301', 'U0100']],
    ['a padded CAN frame', '43 01 03 01 AA AA AA', 'can', ['P0301']],
    ['a padded legacy message', '43 03 01 41 23 00 00', 'legacy', ['P0301', 'C0123']],
    ['a code that two units report', '43010301\r43010301', 'can', ['P0301']],
    ['a CAN list on an unknown bus', '43 01 03 01', null, ['P0301']],
    ['a legacy list on an unknown bus', '43 03 01 00 00 00 00', null, ['P0301']],
    ['echo and a progress message', '03\rSEARCHING...\r43 01 92 34', 'can', ['B1234']],
    ['an answer to another request', '7E8 03 41 0D 00\r7E8 04 43 01 03 01', 'can', ['P0301']],
    ['a unit that does not support the service', '7F 03 11\r43 01 03 01', 'can', ['P0301']],
  ] as const)('reads %s', (_, reply, busType, expected) => {
    expect(parseDtcResponse('stored', reply, busType)).toEqual({value: expected});
  });

  it('reassembles interleaved frames by unit', () => {
    const reply = [
      '7E8 10 08 43 03 03 01 03 02',
      '7E9 10 08 43 03 07 00 07 15',
      '7E9 21 07 20 55 55 55 55 55',
      '7E8 21 03 03 55 55 55 55 55',
    ].join('\r');

    expect(parseDtcResponse('stored', reply, 'can')).toEqual({
      value: ['P0301', 'P0302', 'P0303', 'P0700', 'P0715', 'P0720'],
    });
  });

  it.each([
    ['a lost frame', '4300\r00A\r0:430403010302'],
    ['fewer codes than the count', '43 02 03 01'],
    ['an unreadable line', '4300\r43 01 0Z 01'],
  ])('returns no partial list after %s', (_, reply) => {
    expect(parseDtcResponse('stored', reply, 'can')).toEqual(malformed);
  });

  it('decodes any code list in every protocol, with or without headers', () => {
    const codeArbitrary = fc.stringMatching(/^[PCBU][0-3][0-9A-F]{2}[1-9A-F]$/);
    fc.assert(
      fc.property(
        fc.uniqueArray(codeArbitrary, {minLength: 1, maxLength: 80, size: 'max'}),
        fc.constantFrom(...FAKE_PROTOCOLS),
        fc.boolean(),
        (codes, protocol, hasHeaders) => {
          const vehicle = new FakeVehicle();
          vehicle.protocol = protocol;
          vehicle.faults = codes.map(code => ({code, status: 'pending'}));
          const reply = vehicle
            .answerRequest([0x07])
            .flatMap(response => formatEcuResponse(response, protocol, hasHeaders))
            .join('\r');

          const actual = parseDtcResponse('pending', reply, vehicle.isCan ? 'can' : 'legacy');

          expect(actual).toEqual({value: codes});
        },
      ),
      {seed: 1},
    );
  });
});

describe('parseClearResponse', () => {
  it.each([
    ['a confirmation', '44'],
    ['a confirmation after "response pending"', '7E8 03 7F 04 78\r7E8 01 44'],
    ['a confirmation beside a unit that lacks the service', '7E8 01 44\r7E9 03 7F 04 11'],
  ])('accepts %s', (_, reply) => {
    expect(parseClearResponse(reply)).toEqual({value: true});
  });

  it('fails when one unit confirms and another refuses', () => {
    expect(parseClearResponse('7E9 01 44\r7E8 03 7F 04 22')).toEqual({
      failure: {kind: 'negative_response', responseCode: 0x22},
    });
  });

  it('does not take OK for a confirmation', () => {
    expect(parseClearResponse('OK')).toEqual(malformed);
  });
});
