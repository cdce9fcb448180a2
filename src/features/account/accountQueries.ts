import type {QueryExecutor} from '../../database/Database';

export async function countGuestTrips(database: QueryExecutor): Promise<number> {
  const [row] = await database.executeQuery<{tripCount: number}>(
    'SELECT count(*) AS tripCount FROM trips WHERE account_id IS NULL',
  );
  return row?.tripCount ?? 0;
}

/** Returns the ids of the trips that changed owner, oldest first. */
export async function assignGuestTrips(
  transaction: QueryExecutor,
  accountId: string,
): Promise<string[]> {
  const rows = await transaction.executeQuery<{id: string}>(
    'SELECT id FROM trips WHERE account_id IS NULL ORDER BY started_at',
  );
  await transaction.executeQuery('UPDATE trips SET account_id = ? WHERE account_id IS NULL', [
    accountId,
  ]);
  return rows.map(row => row.id);
}

export async function unassignTrips(database: QueryExecutor, accountId: string): Promise<void> {
  await database.executeQuery('UPDATE trips SET account_id = NULL WHERE account_id = ?', [
    accountId,
  ]);
}

/** The account that last signed in on this phone with `email`. */
export async function findKnownAccountId(
  database: QueryExecutor,
  email: string,
): Promise<string | null> {
  const [row] = await database.executeQuery<{accountId: string}>(
    'SELECT account_id AS accountId FROM known_accounts WHERE email = ?',
    [email],
  );
  return row?.accountId ?? null;
}

export async function saveKnownAccount(
  database: QueryExecutor,
  email: string,
  accountId: string,
): Promise<void> {
  await deleteKnownAccount(database, accountId);
  await database.executeQuery('INSERT INTO known_accounts (email, account_id) VALUES (?, ?)', [
    email,
    accountId,
  ]);
}

export async function deleteKnownAccount(
  database: QueryExecutor,
  accountId: string,
): Promise<void> {
  await database.executeQuery('DELETE FROM known_accounts WHERE account_id = ?', [accountId]);
}
