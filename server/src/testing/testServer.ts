import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createApp } from '../app';
import { readConfig } from '../config';
import type { Dependencies } from '../context';
import { closeDependencies, openDependencies } from '../dependencies';
import type { Database } from '../infrastructure/database/database';
import type { MailMessage } from '../infrastructure/mailer';
import { jobs } from '../modules/jobs';
import { ApiClient } from './apiClient';
import { createDatabaseIfMissing, getDatabaseName, replaceDatabaseName } from './databases';
import { insertCampus, type ServerConnection } from './factories';
import { ManualClock } from './manualClock';

/** Tuesday 9 March 2027, 09.41 WIB. */
const TEST_START_TIME = '2027-03-09T02:41:00.000Z';

/** Each worker has its own database, because a worker runs one test at a time. */
async function getWorkerDatabaseUrl(): Promise<string> {
  const templateUrl = process.env.TEMPLATE_DATABASE_URL ?? '';
  const templateName = getDatabaseName(templateUrl);
  const url = replaceDatabaseName(templateUrl, `${templateName}_${process.env.VITEST_POOL_ID}`);
  await createDatabaseIfMissing(url, templateName);
  return url;
}

/** One statement deletes from every table, so foreign keys are checked only once all are empty. */
async function deleteAllRows(database: Database): Promise<void> {
  const tables = await database.queryRows<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`,
  );
  const deletions = tables.map(({ name }) => `deleted_${name} AS (DELETE FROM ${name})`);
  await database.queryUnprepared(`WITH ${deletions} DELETE FROM pgboss.job`);
}

/** Runs the queued jobs that are due by the test's clock, and any that those enqueue. */
async function runDueJobs(dependencies: Dependencies): Promise<void> {
  const dueJob = await dependencies.database.queryFirstRow<{ name: string; data: object }>(
    `DELETE FROM pgboss.job
     WHERE id = (SELECT id FROM pgboss.job WHERE start_after <= $1 ORDER BY start_after LIMIT 1)
     RETURNING name, data`,
    [dependencies.clock.getTime()],
  );
  if (!dueJob) return;
  const job = jobs.find(({ name }) => name === dueJob.name);
  await job?.run(dependencies, dueJob.data, new AbortController().signal);
  await runDueJobs(dependencies);
}

async function listStoredFileIds(storageDirectory: string): Promise<string[]> {
  const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

/** The real app on an empty database with one institution. It closes when the test ends. */
export async function createTestServer(overrides: Partial<Dependencies> = {}) {
  const environment = {
    DATABASE_URL: await getWorkerDatabaseUrl(),
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    SECRET_KEY: 'a-test-key-of-at-least-32-characters',
    STORAGE_DIRECTORY: await mkdtemp(join(tmpdir(), 'sivitas-test-')),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'sivitas@kampus.example',
  };
  const opened = await openDependencies(readConfig(environment), pino({ level: 'error' }));
  onTestFinished(async () => {
    await closeDependencies(opened);
    await rm(environment.STORAGE_DIRECTORY, { recursive: true, force: true });
  });
  await deleteAllRows(opened.database);

  const clock = new ManualClock(TEST_START_TIME);
  const sentMessages: MailMessage[] = [];
  const mailer = {
    sendMail: async (message: MailMessage) => void sentMessages.push(message),
    close: () => undefined,
  };
  const dependencies: Dependencies = { ...opened, clock, mailer, ...overrides };
  const app = createApp(dependencies);
  const connection: ServerConnection = {
    database: opened.database,
    clock,
    sendRequest: app.request,
    ssoSettings: {
      provider: { protocol: 'cas', url: 'https://sso.kampus.example/cas' },
      identityClaims: ['email'],
      memberField: 'email',
    },
  };

  return {
    app,
    dependencies,
    /** The variables with which a separate process uses the same database and storage. */
    environment,
    clock,
    sentMessages,
    campus: await insertCampus(connection),
    anonymousApi: new ApiClient(app.request),
    runDueJobs: () => runDueJobs(dependencies),
    listStoredFileIds: () => listStoredFileIds(environment.STORAGE_DIRECTORY),
  };
}
