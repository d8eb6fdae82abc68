import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { DB } from './tables';

/** The connection pool or an open transaction. */
export type Database = Kysely<DB>;

/** For a function that is correct only inside the caller's transaction. */
export type DatabaseTransaction = Transaction<DB>;

const CONNECT_TIMEOUT_MS = 10_000;

// A machine that loses power closes no connection. With these, PostgreSQL releases its locks after
// a minute instead of the system's default of two hours.
const SERVER_KEEPALIVE_OPTIONS =
  '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_user_timeout=60000';
const CLIENT_KEEPALIVE_DELAY_MS = 30_000;

export function createPool(url: string, maxConnections: number, log: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // A calendar date must not pass through a Date, which would tie it to the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);

  const pool = new pg.Pool({
    connectionString: url,
    max: maxConnections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CLIENT_KEEPALIVE_DELAY_MS,
    options: SERVER_KEEPALIVE_OPTIONS,
    types,
  });
  // A lost connection emits 'error', which ends the process unless it has a listener.
  const logConnectionError = (error: Error) =>
    log.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

function parseSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`bigint ${text} is not a safe integer`);
  return value;
}
