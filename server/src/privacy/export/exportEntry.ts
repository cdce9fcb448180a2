import type {Readable} from 'node:stream';

import type {Account} from '@dashcam/core/api/accountEndpoints';
import type {ExportScope} from '@dashcam/core/api/privacyEndpoints';

import type {Database} from '../../database/database';
import type {MediaVolume} from '../../media/MediaVolume';

/** One file of the archive. Text is compressed; a photo or video is stored as it is. */
export type ExportEntry =
  {name: string; text: AsyncIterable<string>} | {name: string; file: Readable};

export interface ExportRequest {
  database: Database;
  mediaVolume: MediaVolume;
  account: Account;
  scope: ExportScope;
  /** Records that have expired by this time are left out. */
  timestamp: number;
}

/** Produces the files of one table, reading no further ahead than its consumer. */
export type TableExporter = (request: ExportRequest) => AsyncIterable<ExportEntry>;

/** Holds one page at a time, and no database connection between pages. */
export async function* readPages<Row>(
  loadPage: (lastRow: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row> {
  let rows = await loadPage(undefined);
  while (rows.length > 0) {
    yield* rows;
    rows = await loadPage(rows.at(-1));
  }
}

function formatTimestampField(key: string, value: unknown): unknown {
  const isTimestamp = typeof value === 'number' && /(At|[tT]imestamp)$/.test(key);
  return isTimestamp ? new Date(value).toISOString() : value;
}

async function* formatJsonArray(rows: AsyncIterable<object> | object[]): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const row of rows) {
    yield `${separator}\n  ${JSON.stringify(row, formatTimestampField)}`;
    separator = ',';
  }
  yield '\n]\n';
}

/** A JSON array with one row a line, and timestamps in ISO 8601. */
export function createJsonEntry(name: string, rows: AsyncIterable<object> | object[]): ExportEntry {
  return {name, text: formatJsonArray(rows)};
}

/** For a table that has few rows per account, so one query reads them all. */
export function createJsonExporter(
  name: string,
  selectRows: (request: ExportRequest) => Promise<object[]>,
): TableExporter {
  return async function* (request) {
    yield createJsonEntry(name, await selectRows(request));
  };
}

/** Starts with the time in UTC, so that files sort by it. */
export function formatFileName(timestamp: number, id: string, extension: string): string {
  const time = new Date(timestamp).toISOString().slice(0, 19).replaceAll(':', '-');
  return `${time}Z_${id}.${extension}`;
}
