import { z } from 'zod';
import { describeRefinement } from './fieldIssues';
import { createTextSchema, dateSchema, idSchema } from './primitives';

const termFieldsSchema = z.object({
  name: createTextSchema(100),
  startDate: dateSchema,
  endDate: dateSchema,
});

export const termSchema = termFieldsSchema.extend({ id: idSchema, isActive: z.boolean() });
export type Term = z.infer<typeof termSchema>;

export const termInputSchema = termFieldsSchema.refine(
  term => term.endDate >= term.startDate,
  describeRefinement('end_before_start', 'endDate'),
);
export type TermInput = z.infer<typeof termInputSchema>;

export const termUpdateSchema = termFieldsSchema.partial();
export type TermUpdate = z.infer<typeof termUpdateSchema>;
