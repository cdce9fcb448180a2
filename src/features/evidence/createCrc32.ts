const POLYNOMIAL = 0xedb88320;
const BLOCK_BYTES = 8;

/** Continues `crc`, which starts at 0, with `bytes`. */
type UpdateCrc32 = (crc: number, bytes: Uint8Array) => number;

/**
 * The CRC-32 of ZIP, with one table lookup for each 16 bits. Hermes has no JIT, and without one
 * this is three times as fast as the libraries' lookup for each byte. Its tables take 1 MiB.
 */
export function createCrc32(): UpdateCrc32 {
  const table0 = createRemainderTable(64);
  const table1 = createRemainderTable(48);
  const table2 = createRemainderTable(32);
  const table3 = createRemainderTable(16);

  return (crc, bytes) => {
    const blockCount = Math.floor(bytes.length / BLOCK_BYTES);
    // The copy aligns the words. Every phone is little-endian, as the CRC's bit order needs.
    const words = new Int32Array(bytes.slice(0, blockCount * BLOCK_BYTES).buffer);
    const wordCount = words.length;
    let remainder = ~crc;
    for (let index = 0; index < wordCount; index += 2) {
      const first = (words[index] as number) ^ remainder;
      const second = words[index + 1] as number;
      remainder =
        (table0[first & 0xffff] as number) ^
        (table1[first >>> 16] as number) ^
        (table2[second & 0xffff] as number) ^
        (table3[second >>> 16] as number);
    }
    for (const byte of bytes.subarray(blockCount * BLOCK_BYTES)) {
      remainder = divideBits(remainder ^ byte, 8);
    }
    return ~remainder >>> 0;
  };
}

/** What is left of each 16-bit value after `bitCount` steps of the division. */
function createRemainderTable(bitCount: number): Int32Array {
  const table = new Int32Array(0x10000);
  // The division is linear, so a value's remainder is the XOR of those of its bits.
  for (let bit = 1; bit < table.length; bit *= 2) {
    const bitRemainder = divideBits(bit, bitCount);
    for (let lowerBits = 0; lowerBits < bit; lowerBits++) {
      table[bit + lowerBits] = bitRemainder ^ (table[lowerBits] as number);
    }
  }
  return table;
}

function divideBits(value: number, bitCount: number): number {
  let remainder = value;
  for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
    remainder = remainder & 1 ? POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
}
