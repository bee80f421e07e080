import { pino } from 'pino';
import { createPool } from '../infrastructure/database/pool';
import { JobQueue } from '../infrastructure/jobQueue';
import { jobs } from '../modules/jobs';
import { createThrowawayDatabase, dropThrowawayDatabase } from './databases';

/** Creates the template database, which each test worker copies. */
export default async function setUpTemplateDatabase(): Promise<() => Promise<void>> {
  const databaseUrl = await createThrowawayDatabase();
  const logger = pino({ level: 'error' });
  const pool = createPool(databaseUrl, logger);
  const jobQueue = new JobQueue(pool, logger, jobs);
  await jobQueue.open();
  await jobQueue.close();
  await pool.end();

  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  return () => dropThrowawayDatabase(databaseUrl);
}
