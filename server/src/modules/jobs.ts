import type { Job } from '../infrastructure/jobQueue';
import { activityJobs } from './activities/jobs';
import { authJobs } from './auth/jobs';
import { emailJobs } from './email/jobs';
import { fileCleanupJob } from './files/cleanup';
import { importJobs } from './imports/jobs';

export const jobs: Job[] = [
  ...activityJobs,
  ...authJobs,
  ...emailJobs,
  fileCleanupJob,
  ...importJobs,
];
