import { Command } from 'commander';
import { ConfigError, readConfig } from '../config';
import { applyMigrations } from '../infrastructure/database/migrations';
import { commandLogger } from './runCommand';

export const migrateCommand = new Command('migrate')
  .description('apply the pending database migrations')
  .action(async () => {
    const { databaseUrl } = readConfig(process.env);
    const names = await applyMigrations(databaseUrl, commandLogger).catch((cause: unknown) => {
      throw new ConfigError('DATABASE_URL: cannot be migrated', { cause });
    });
    for (const name of names) console.log(`Applied ${name}`);
    console.log('The database is up to date.');
  });
