/** `legacy` covers ISO 9141-2, ISO 14230 (KWP2000) and SAE J1850. */
export type BusType = 'can' | 'legacy';

interface FrameSource {
  /** `null` when the adapter prints no headers. */
  ecuAddress: number | null;
  /** `null` when the line does not reveal it. */
  busType: BusType | null;
}

/**
 * One line of a reply. A long CAN message is a `first` frame, which gives its length, and `next`
 * frames, which are numbered modulo 16.
 */
export type Frame = FrameSource & {bytes: number[]} & (
    | {type: 'single'}
    | {type: 'first'; length: number; nextIndex: number}
    | {type: 'next'; index: number}
  );

const HEX_BYTES = '((?:[0-9A-F]{2})+)';
const CAN_HEADER_PATTERN = new RegExp(`^(7[0-9A-E][0-9A-F]|18DAF1[0-9A-F]{2})${HEX_BYTES}$`);
/** ISO 9141-2 and J1850 address the tester as 6B, and KWP2000 as F1. A checksum ends the line. */
const LEGACY_HEADER_PATTERN = new RegExp(
  `^(4[18]6B|[89A-F][0-9A-F]F1)([0-9A-F]{2})${HEX_BYTES}[0-9A-F]{2}$`,
);
const LENGTH_PATTERN = /^[0-9A-F]{3}$/;
const NUMBERED_PATTERN = new RegExp(`^([0-9A-F]):${HEX_BYTES}$`);
const HEADERLESS_PATTERN = new RegExp(`^${HEX_BYTES}$`);

/** A KWP2000 format byte whose length bits are zero is followed by a separate length byte. */
const KWP_LENGTH_BYTE_HEADER = '80F1';

/**
 * Parses a line in upper case and without spaces; `null` when it is no frame. Headers are recognized
 * by their shape, since clones may ignore `ATH1`: no response to our services starts like one.
 */
export function parseFrame(line: string): Frame | null {
  const [, canHeader, canData] = CAN_HEADER_PATTERN.exec(line) ?? [];
  if (canHeader && canData) {
    return parseIsoTpFrame(parseInt(canHeader, 16), parseHexBytes(canData));
  }
  const [, legacyHeader, address, legacyData] = LEGACY_HEADER_PATTERN.exec(line) ?? [];
  if (address && legacyData) {
    const bytes = parseHexBytes(legacyData).slice(legacyHeader === KWP_LENGTH_BYTE_HEADER ? 1 : 0);
    return {type: 'single', ecuAddress: parseInt(address, 16), busType: 'legacy', bytes};
  }
  return parseHeaderlessFrame(line);
}

/** With headers on, the adapter prints ISO 15765-2's control byte and the frame's padding. */
function parseIsoTpFrame(ecuAddress: number, [control = 0, ...bytes]: number[]): Frame | null {
  const source: FrameSource = {ecuAddress, busType: 'can'};
  const lowNibble = control & 0x0f;
  switch (control >> 4) {
    case 0:
      return bytes.length < lowNibble
        ? null
        : {...source, type: 'single', bytes: bytes.slice(0, lowNibble)};
    case 1: {
      const length = (lowNibble << 8) | (bytes[0] ?? 0);
      return {...source, type: 'first', length, nextIndex: 1, bytes: bytes.slice(1)};
    }
    case 2:
      return {...source, type: 'next', index: lowNibble, bytes};
    default:
      return null;
  }
}

/** With headers off, a long CAN message is a line with its length, then lines `0:`, `1:`, ... */
function parseHeaderlessFrame(line: string): Frame | null {
  const canSource: FrameSource = {ecuAddress: null, busType: 'can'};
  if (LENGTH_PATTERN.test(line)) {
    return {...canSource, type: 'first', length: parseInt(line, 16), nextIndex: 0, bytes: []};
  }
  const [, index, data] = NUMBERED_PATTERN.exec(line) ?? [];
  if (index && data) {
    return {...canSource, type: 'next', index: parseInt(index, 16), bytes: parseHexBytes(data)};
  }
  return HEADERLESS_PATTERN.test(line)
    ? {type: 'single', ecuAddress: null, busType: null, bytes: parseHexBytes(line)}
    : null;
}

function parseHexBytes(hex: string): number[] {
  return (hex.match(/../g) ?? []).map(pair => parseInt(pair, 16));
}

export function formatHexByte(byte: number): string {
  return byte.toString(16).toUpperCase().padStart(2, '0');
}
