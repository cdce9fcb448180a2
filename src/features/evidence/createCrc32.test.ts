import {crc32} from 'node:zlib';

import fc from 'fast-check';

import {createCrc32} from './createCrc32';

it('equals the CRC-32 of zlib wherever the bytes are split', () => {
  const updateCrc32 = createCrc32();

  fc.assert(
    fc.property(fc.uint8Array({maxLength: 300, size: 'max'}), fc.nat(300), (bytes, splitIndex) => {
      const firstCrc = updateCrc32(0, bytes.subarray(0, splitIndex));

      expect(updateCrc32(firstCrc, bytes.subarray(splitIndex))).toBe(crc32(bytes));
    }),
    {seed: 1, numRuns: 300},
  );
});
