import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
/** PostgreSQL cancels a slower statement. `Database.extendTimeouts` raises this for bulk work. */
const STATEMENT_TIMEOUT_MS = 12_000;
/** Detects a connection that fails silently, before the app's own timeout of 15 s. */
const QUERY_TIMEOUT_MS = 13_000;
/** Releases the locks of a server instance that PostgreSQL can no longer reach. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
/** A new connection has to prepare and plan every statement again. */
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Turns `2027-03-26 02:00:00.5+00` into `2027-03-26T02:00:00.500Z`, without the cost of a Date. */
function formatTimestamp(text: string): string {
  // An `options` parameter in DATABASE_URL replaces the pool's, and with it the UTC timezone.
  if (!text.endsWith('+00')) return new Date(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

function createTypeParsers(): pg.TypeOverrides {
  const { builtins } = pg.types;
  const parsers = new pg.TypeOverrides();
  // pg's default turns a DATE into local midnight, which serializes a day early east of UTC.
  parsers.setTypeParser(builtins.DATE, text => text);
  parsers.setTypeParser(builtins.TIMESTAMPTZ, formatTimestamp);
  // Counts, and decimals with two places, survive the round trip through a double.
  parsers.setTypeParser(builtins.INT8, Number);
  parsers.setTypeParser(builtins.NUMERIC, Number);
  return parsers;
}

/** A query parameter of `databaseUrl`, such as `statement_timeout`, overrides that option. */
export function createPool(databaseUrl: string, logger: Pick<Logger, 'warn'>): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
    types: createTypeParsers(),
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  pool.on('error', error => logger.warn(`idle database connection failed: ${error.message}`));
  pool.on('connect', client => {
    client.on('error', error => logger.warn(`database connection failed: ${error.message}`));
  });
  return pool;
}
