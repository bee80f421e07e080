import type { Job } from '../../infrastructure/jobQueue';

export const importJobs: Job[] = [];
