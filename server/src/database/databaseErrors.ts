import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** Connection failure, read-only standby, deadlock, no resources, database closed, shutdown. */
const TRANSIENT_SQL_STATE = /^(08|25006|40|53|55|57)/;
const SOCKET_ERROR_CODE = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)$/;
/** node-postgres gives these errors no code. */
const DRIVER_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded when)|not queryable$/;

/** The same request can succeed later, for example once PostgreSQL has restarted. */
export function isTransientDatabaseError(error: Error & {code?: string}): boolean {
  const code = error.code ?? '';
  return error instanceof pg.DatabaseError
    ? TRANSIENT_SQL_STATE.test(code)
    : SOCKET_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(error.message);
}

export function isUniqueViolationError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}

/** The account was deleted after the request had been authenticated. */
export function isMissingUserError(error: Error): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    error.constraint?.endsWith('_user_id_fkey') === true
  );
}
