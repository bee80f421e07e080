import { z } from 'zod';
import { termSchema } from './terms';

/** What takes an empty institution to a running term, in order. */
export const setupStepSchema = z.enum(['term', 'members', 'course', 'section', 'enrollment']);
export type SetupStep = z.infer<typeof setupStepSchema>;

export const adminOverviewSchema = z.object({
  activeTerm: termSchema.nullable(),
  activeMemberCount: z.int(),
  /** This and the next two counts cover the active term. */
  sectionCount: z.int(),
  seatCount: z.int(),
  enrollmentCount: z.int(),
  isCompleteBySetupStep: z.record(setupStepSchema, z.boolean()),
});
export type AdminOverview = z.infer<typeof adminOverviewSchema>;
