import type { Job } from '../../infrastructure/jobQueue';
import { removeExpiredSessions } from './sessionService';
import { deleteExpiredAttempts } from './signInRepository';

export const signInCleanupJob: Job = {
  name: 'clean-up-sign-ins',
  schedule: '17 * * * *',
  async run(dependencies) {
    await deleteExpiredAttempts(dependencies.database, dependencies.clock.getTime());
    await removeExpiredSessions(dependencies);
  },
};

export const authJobs: Job[] = [signInCleanupJob];
