import {CsvError, type Info, type Options, parse} from 'csv-parse/sync';

import {InputError} from './command';

const DELIMITERS = [',', ';', '\t', '|'];
/** Titles and notes may stand above the header. */
const MAX_HEADER_LINE = 50;
const MISSING_VALUE = /^(|-|null|none|nan|n\/?a|#n\/a)$/i;
const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_DIGITS = /^[+-]?\d{1,3}([,.' \u00a0\u202f])\d{3}(\1\d{3})+([.,]\d+)?$/;
const WHOLE_NUMBER = /^(\d*|[1-9]\d{0,2}([,.' \u00a0\u202f]\d{3})+)$/;

const PARSE_OPTIONS: Options = {
  bom: true,
  info: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
  trim: true,
};

interface CsvRecord {
  record: string[];
  info: Info;
}

type Row<Required extends string, Optional extends string> = Record<Required, number> &
  Record<Optional, number | null>;

/**
 * Reads numeric columns by name, from a file as programs and spreadsheets save it. An optional
 * column may be absent, and its empty cells are `null`. A row that lacks a required value is an
 * error, unless `skipIncompleteRows` is set.
 */
export function parseCsvTable<Required extends string, Optional extends string = never>(
  bytes: Buffer,
  columns: {
    required: readonly Required[];
    optional?: readonly Optional[];
    skipIncompleteRows?: boolean;
  },
): Row<Required, Optional>[] {
  const {required, optional = [], skipIncompleteRows = false} = columns;
  const isHeader = ({record}: CsvRecord): boolean =>
    required.every(name => findColumnIndex(record, name) >= 0);
  const delimiter = DELIMITERS.find(candidate =>
    parseRecords(bytes, {
      delimiter: candidate,
      to_line: MAX_HEADER_LINE,
      skip_records_with_error: true,
    }).some(isHeader),
  );
  if (delimiter === undefined) {
    throw new InputError(`found no header row with the columns ${required.join(', ')}`);
  }
  const records = parseRecords(bytes, {delimiter});
  const headerIndex = records.findIndex(isHeader);
  const header = records[headerIndex]?.record ?? [];
  const rows = records
    .slice(headerIndex + 1)
    .filter(({record}) => !record[0]?.startsWith('#') && record.join() !== header.join());
  const cellReaders = [...required, ...optional].map(
    name => [name, createCellReader(rows, name, findColumnIndex(header, name))] as const,
  );

  return rows.flatMap(({record, info}) => {
    if (record.slice(header.length).some(cell => cell !== '')) {
      throw new InputError(
        `line ${info.lines} has ${record.length} cells, but the header has ${header.length}`,
      );
    }
    const row = Object.fromEntries(
      cellReaders.map(([name, readCell]) => [name, readCell({record, info})]),
    );
    const missingName = required.find(name => row[name] === null);
    if (missingName !== undefined && !skipIncompleteRows) {
      throw new InputError(`line ${info.lines}: ${missingName} is empty`);
    }
    return missingName === undefined ? [row as Row<Required, Optional>] : [];
  });
}

function parseRecords(bytes: Buffer, options: Options): CsvRecord[] {
  try {
    // The library's types omit the record shape that its `info` option selects.
    return parse(bytes, {...PARSE_OPTIONS, ...options}) as unknown as CsvRecord[];
  } catch (cause) {
    throw cause instanceof CsvError ? new InputError(cause.message, {cause}) : cause;
  }
}

/** `Speed (mps)` matches `speed_mps`. */
function findColumnIndex(header: string[], name: string): number {
  const normalizeName = (text: string): string => text.toLowerCase().replace(/[^a-z0-9]/g, '');
  return header.findIndex(cell => normalizeName(cell) === normalizeName(name));
}

/** `1,000` is a thousand in a column of milliseconds, unless another of its cells has a fraction. */
function createCellReader(
  rows: CsvRecord[],
  columnName: string,
  columnIndex: number,
): (row: CsvRecord) => number | null {
  const isWhole =
    columnName.endsWith('_ms') &&
    rows.every(({record}) => WHOLE_NUMBER.test(record[columnIndex] ?? ''));
  return ({record, info}) => {
    const cell = record[columnIndex] ?? '';
    return parseNumber(isWhole ? cell.replace(/\D/g, '') : cell, columnName, info.lines);
  };
}

/** Accepts a decimal point or comma, and digits grouped by two or more separators. */
function parseNumber(cell: string, columnName: string, lineNumber: number): number | null {
  const text = cell.trim().replace('\u2212', '-');
  if (MISSING_VALUE.test(text)) {
    return null;
  }
  const groupSeparator = GROUPED_DIGITS.exec(text)?.[1];
  const ungrouped = groupSeparator === undefined ? text : text.replaceAll(groupSeparator, '');
  const decimal = ungrouped.replace(',', '.');
  if (!DECIMAL_NUMBER.test(decimal)) {
    throw new InputError(
      `line ${lineNumber}: ${columnName} (${cell}) must be a plain number, such as 1234.5`,
    );
  }
  return Number(decimal);
}
