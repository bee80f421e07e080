import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { ConfigError } from '../config';
import { applyMigrations } from '../infrastructure/database/migrations';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sivitas_dev';
const ENV_FILE_PATH = join(import.meta.dirname, '../../../.env');
const INSUFFICIENT_PRIVILEGE = '42501';

/** Adds the variables of the optional `.env` that the environment does not already set. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
}

/** Reads DATABASE_URL from the environment, then from `.env`, then the default. */
export function getDevelopmentDatabaseUrl(): string {
  loadEnvironmentFile();
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

function explainConnectionError(databaseUrl: string, error: unknown): ConfigError {
  const { host, username } = new URL(databaseUrl);
  return new ConfigError(
    error instanceof pg.DatabaseError
      ? `PostgreSQL at ${host} refused the role "${username}" (${error.message}). Set DATABASE_URL in .env to a valid role and password.`
      : `No PostgreSQL server answers at ${host}. Start one, or set DATABASE_URL in .env to its address.`,
  );
}

async function runOnServer<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw explainConnectionError(databaseUrl, error);
  });
  return work(client).finally(() => client.end());
}

function explainMissingPrivilege(error: unknown, message: string): never {
  const isDenied = error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE;
  throw isDenied ? new ConfigError(message) : error;
}

export function createDatabaseIfMissing(
  databaseUrl: string,
  template = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnServer(databaseUrl, async client => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount) return;
    await client
      .query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${template} ENCODING 'UTF8'`)
      .catch((error: unknown) =>
        explainMissingPrivilege(
          error,
          `The role "${client.user}" cannot create databases. As a superuser, run: ALTER ROLE "${client.user}" CREATEDB;`,
        ),
      );
  });
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const role = new URL(databaseUrl).username;
  await applyMigrations(databaseUrl, pino({ level: 'silent' })).catch((error: unknown) =>
    explainMissingPrivilege(
      error,
      `The role "${role}" cannot create the tables, or the extensions pg_trgm and unaccent. As a superuser, run: ALTER DATABASE "${getDatabaseName(databaseUrl)}" OWNER TO "${role}";`,
    ),
  );
}

/** Returns the URL of a new, migrated database on the development server. */
export async function createThrowawayDatabase(): Promise<string> {
  const name = `sivitas_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}

/** Also drops its copies, whose names start with its name. */
export function dropThrowawayDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, async client => {
    const { rows } = await client.query<{ datname: string }>(
      `SELECT datname FROM pg_database
       WHERE starts_with(datname, 'sivitas_test_') AND starts_with(datname, $1)`,
      [getDatabaseName(databaseUrl)],
    );
    for (const { datname } of rows) await client.query(`DROP DATABASE ${datname} WITH (FORCE)`);
  });
}
