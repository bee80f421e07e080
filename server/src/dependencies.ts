import type { Logger } from 'pino';
import { ConfigError, type Config } from './config';
import type { Dependencies } from './context';
import { Database } from './infrastructure/database/database';
import { listPendingMigrations } from './infrastructure/database/migrations';
import { createPool } from './infrastructure/database/pool';
import { FileStorage } from './infrastructure/fileStorage';
import { JobQueue } from './infrastructure/jobQueue';
import { createSmtpMailer } from './infrastructure/mailer';
import { jobs } from './modules/jobs';

export async function openDependencies(config: Config, logger: Logger): Promise<Dependencies> {
  const pool = createPool(config.databaseUrl, logger);
  const database = new Database(pool);
  const pendingMigrations = await listPendingMigrations(database).catch(async (cause: unknown) => {
    await pool.end();
    throw new ConfigError('DATABASE_URL: cannot be used', { cause });
  });
  if (pendingMigrations.length > 0) {
    await pool.end();
    throw new ConfigError(
      `DATABASE_URL: ${pendingMigrations.length} migrations are pending. Run: npm run cli -- migrate`,
    );
  }
  const jobQueue = new JobQueue(pool, logger, jobs);
  await jobQueue.open();
  return {
    config,
    logger,
    clock: { getTime: () => new Date() },
    database,
    jobQueue,
    mailer: createSmtpMailer(config),
    fileStorage: new FileStorage(config.storageDirectory),
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.close();
  dependencies.mailer.close();
  await dependencies.database.pool.end();
}
