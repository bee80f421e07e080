import type { Job } from '../../infrastructure/jobQueue';

export const activityJobs: Job[] = [];
