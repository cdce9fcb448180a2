import fc from 'fast-check';

import {InputError} from './command';
import {parseCsvTable} from './parseCsvTable';

function parseText(text: string) {
  return parseCsvTable(Buffer.from(text), {required: ['time_ms'], optional: ['speed_mps']});
}

it.each([
  ['plain', 'time_ms,speed_mps\n1500000,2.5\n'],
  ['with a BOM and CRLF', '\uFEFFtime_ms,speed_mps\r\n1500000,2.5\r\n'],
  ['with semicolons and decimal commas', 'time_ms;speed_mps\n1500000;2,5'],
  ['with a title and empty rows', 'My ride\n\ntime_ms\tspeed_mps\n\t\n1500000\t2.5'],
  ['with respelled and reordered columns', '"Speed (mps)", Note, Time MS\n2.5, fine, 1500000'],
  ['with grouped digits', 'time_ms,speed_mps\n"1,500,000",2.5'],
])('reads a file %s', (_, text) => {
  expect(parseText(text)).toEqual([{time_ms: 1_500_000, speed_mps: 2.5}]);
});

it.each([
  [
    ['990', '1,000'],
    [990, 1000],
  ],
  [
    ['990', '1.000'],
    [990, 1000],
  ],
  [
    ['990', '1 000'],
    [990, 1000],
  ],
  [
    ['10.012', '1010.5'],
    [10.012, 1010.5],
  ],
])('reads the milliseconds %j as %j', (cells, expected) => {
  const rows = parseText(['time_ms;speed_mps', ...cells.map(cell => `${cell};1`)].join('\n'));

  expect(rows.map(row => row.time_ms)).toEqual(expected);
});

it('reads an absent optional column as null', () => {
  expect(parseText('time_ms\n1')).toEqual([{time_ms: 1, speed_mps: null}]);
});

it.each([
  ['speed_mps\n1', 'found no header row with the columns time_ms'],
  ['time_ms,speed_mps\n1,2\n2,fast', 'line 3: speed_mps (fast) must be a plain number'],
  ['time_ms,speed_mps\n,2', 'line 2: time_ms is empty'],
  ['time_ms,speed_mps\n1,2,5', 'line 2 has 3 cells, but the header has 2'],
])('names the fault in %j', (text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

it('returns numbers or throws InputError for any rows', () => {
  const rows = fc.string({unit: fc.constantFrom(...'12.,;"e- \n')});
  fc.assert(
    fc.property(rows, text => {
      try {
        return parseText(`time_ms,speed_mps\n${text}`).every(row => !Number.isNaN(row.time_ms));
      } catch (error) {
        return error instanceof InputError;
      }
    }),
    {seed: 1, numRuns: 300},
  );
});
