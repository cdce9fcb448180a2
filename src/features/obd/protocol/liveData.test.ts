import {listSupportedPids, parseMonitorStatusResponse, parseReadingResponse} from './liveData';

describe('parseReadingResponse', () => {
  it.each([
    ['rpm', '41 0C 0F A1', 1000.25],
    ['coolantCelsius', '48 6B 10 41 05 14 1D', -20],
    ['speedKmh', '18DAF11003410D50AAAAAAAA', 80],
    ['throttlePercent', '83 f1 10 41 11 33 09', 20],
    ['fuelPercent', '80 F1 10 03 41 2F FF F3', 100],
  ] as const)('decodes %s from %s', (name, reply, expected) => {
    expect(parseReadingResponse(name, reply)).toEqual({value: expected});
  });

  it('takes the value of the unit with the lowest address', () => {
    expect(parseReadingResponse('speedKmh', '7EA03410D29\r7E803410D28')).toEqual({value: 40});
  });

  it.each([
    ['NO DATA', 'no_data'],
    ['?', 'unknown_command'],
    ['SEARCHING...\rUNABLE TO CONNECT', 'unable_to_connect'],
    ['BUS INIT: ...ERROR', 'bus_init_error'],
    ['41 0C 0F A1 <DATA ERROR', 'data_error'],
    ['41 0C 0F', 'malformed'],
    ['41 0D 28', 'malformed'],
  ])('reports %j as %s', (reply, kind) => {
    expect(parseReadingResponse('rpm', reply)).toEqual({failure: {kind}});
  });
});

describe('parseMonitorStatusResponse', () => {
  it('combines the status of all units', () => {
    expect(parseMonitorStatusResponse('410101040000\r410182076504')).toEqual({
      value: {isWarningLightOn: true, storedCodeCount: 3},
    });
  });
});

describe('listSupportedPids', () => {
  it('numbers the bits from the most significant one', () => {
    expect(listSupportedPids(0x20, 0x80020001)).toEqual([0x21, 0x2f, 0x40]);
  });
});
