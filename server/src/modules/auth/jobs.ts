import type { Job } from '../../infrastructure/jobQueue';

export const authJobs: Job[] = [];
