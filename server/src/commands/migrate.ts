import { Command } from 'commander';
import { readConfig } from '../config';
import { applyMigrations } from '../infrastructure/database/migrations';
import { commandLogger } from './runCommand';

export const migrateCommand = new Command('migrate')
  .description('apply the pending database migrations')
  .action(async () => {
    const names = await applyMigrations(readConfig(process.env).databaseUrl, commandLogger);
    for (const name of names) console.log(`Applied ${name}`);
    console.log('The database is up to date.');
  });
