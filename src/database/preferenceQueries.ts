import type {z} from 'zod';

import type {QueryExecutor} from './Database';

/** Returns `null` when `key` is unset or its stored value does not match `schema`. */
export async function readPreference<Value>(
  database: QueryExecutor,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const [row] = await database.executeQuery<{json: string}>(
    'SELECT json FROM preferences WHERE key = ?',
    [key],
  );
  return row ? (schema.safeParse(JSON.parse(row.json)).data ?? null) : null;
}

export async function writePreference(
  database: QueryExecutor,
  key: string,
  value: unknown,
): Promise<void> {
  await database.executeQuery('INSERT OR REPLACE INTO preferences (key, json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
