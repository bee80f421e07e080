import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import type { Database } from './database';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../../../migrations');

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: message => logger.debug(message),
  });
  return migrations.map(migration => migration.name);
}

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const names = (await readdir(MIGRATIONS_DIRECTORY)).map(file => basename(file, '.sql'));
  const { hasTable } = await database.queryOneRow<{ hasTable: boolean }>(
    `SELECT to_regclass('schema_migrations') IS NOT NULL AS "hasTable"`,
  );
  if (!hasTable) return names;
  const applied = await database.queryRows<{ name: string }>('SELECT name FROM schema_migrations');
  return names.filter(name => !applied.some(migration => migration.name === name));
}
