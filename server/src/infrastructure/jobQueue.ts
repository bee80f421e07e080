import type { Pool } from 'pg';
import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Dependencies } from '../context';
import type { Database } from './database/database';

export interface Job<Data extends object = object> {
  name: string;
  /** A cron expression in UTC, for a job that also runs by itself, with no data. */
  schedule?: string;
  /** Must be idempotent: a job that rejects, or whose server dies, runs again. */
  run(dependencies: Dependencies, data: Data, signal: AbortSignal): Promise<void>;
}

const QUEUE_OPTIONS = {
  retryLimit: 12,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 3600,
  heartbeatSeconds: 30,
};

/** Durable background jobs, stored in PostgreSQL by pg-boss. */
export class JobQueue {
  private readonly boss: PgBoss;

  constructor(
    pool: Pool,
    private readonly logger: Logger,
    private readonly jobs: readonly Job[],
  ) {
    this.boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
    this.boss.on('error', error => logger.warn(`job queue failed: ${error.message}`));
  }

  /** Creates the queues that are missing. Required before `enqueueJob`. */
  async open(): Promise<void> {
    await this.boss.start();
    for (const job of this.jobs) await this.boss.createQueue(job.name, QUEUE_OPTIONS);
  }

  async startWorkers(dependencies: Dependencies): Promise<void> {
    for (const job of this.jobs) {
      if (job.schedule) await this.boss.schedule(job.name, job.schedule, {});
      // Without a burst threshold, a backlog would drain at one job per polling interval.
      await this.boss.work<object>(job.name, { burstWhenReadyExceeds: 1 }, async batch => {
        try {
          for (const { data, signal } of batch) await job.run(dependencies, data, signal);
        } catch (error) {
          this.logger.error({ err: error, job: job.name }, 'job failed');
          throw error;
        }
      });
    }
  }

  /** Inserts the job through `database`, so that it commits with that transaction. */
  async enqueueJob<Data extends object>(
    database: Database,
    job: Job<Data>,
    data: Data,
    startAfter: Date,
  ): Promise<void> {
    await this.boss.send(job.name, data, {
      startAfter,
      db: {
        executeSql: async (text, values) => ({
          rows: await database.queryRows(text, values),
        }),
      },
    });
  }

  async close(): Promise<void> {
    await this.boss.stop({ timeout: 10_000 });
  }
}
