import type { Job } from '../../infrastructure/jobQueue';

export const emailJobs: Job[] = [];
