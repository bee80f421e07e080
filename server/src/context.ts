import type { Role } from '@sivitas/contract';
import type { Logger } from 'pino';
import type { Config } from './config';
import { AppError } from './errors';
import type { Database } from './infrastructure/database/database';
import type { FileStorage } from './infrastructure/fileStorage';
import type { Job, JobQueue } from './infrastructure/jobQueue';
import type { Mailer } from './infrastructure/mailer';

export interface Clock {
  getTime(): Date;
}

export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  database: Database;
  jobQueue: JobQueue;
  mailer: Mailer;
  fileStorage: FileStorage;
}

/** One unit of work in one institution: a request, a job or a command. */
export interface InstitutionContext extends Dependencies {
  institutionId: string;
  /** Read once, so that every rule and timestamp of the unit of work agrees. */
  now: Date;
}

export interface Actor {
  id: string;
  role: Role;
  fullName: string;
  canOrganize: boolean;
}

export interface MemberContext extends InstitutionContext {
  actor: Actor;
  timezone: string;
}

export function createInstitutionContext(
  dependencies: Dependencies,
  institutionId: string,
): InstitutionContext {
  return { ...dependencies, institutionId, now: dependencies.clock.getTime() };
}

/** Calls `work` with a copy of `context` whose `database` is one transaction. */
export function runInTransaction<Context extends Dependencies, Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return context.database.runInTransaction(database => work({ ...context, database }));
}

/** Enqueues `job` in the transaction of `context`, if it has one. */
export function enqueueJob<Data extends object>(
  context: InstitutionContext,
  job: Job<Data>,
  data: Data,
  startAfter: Date = context.now,
): Promise<void> {
  return context.jobQueue.enqueueJob(context.database, job, data, startAfter);
}

export function assertIsAdmin({ actor }: MemberContext): void {
  if (actor.role !== 'admin') {
    throw new AppError('forbidden', `role (${actor.role}) must be admin`);
  }
}
