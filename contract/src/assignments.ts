import { z } from 'zod';
import { attachmentSchema } from './files';
import { scoreSchema } from './grades';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';

export const submissionSchema = attachmentSchema.extend({
  id: idSchema,
  assignmentId: idSchema,
  studentId: idSchema,
  submittedAt: timestampSchema,
  late: z.boolean(),
  /** Null for a student until the section's grades are published. */
  score: z.number().nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const submissionInputSchema = z.object({ id: idSchema.optional() });

export const submissionUpdateSchema = z.object({ score: scoreSchema.nullable() });
export type SubmissionUpdate = z.infer<typeof submissionUpdateSchema>;

const assignmentFieldsSchema = z.object({
  title: createTextSchema(200),
  description: createOptionalTextSchema(5000),
  dueAt: timestampSchema,
});

export const assignmentSchema = assignmentFieldsSchema.extend({
  id: idSchema,
  sectionId: idSchema,
  mySubmission: submissionSchema.nullable(),
  /** Counts active enrollments only. Null for a student. */
  progress: z.object({ submittedCount: z.int(), unscoredCount: z.int() }).nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignmentInputSchema = assignmentFieldsSchema.extend({ id: idSchema.optional() });
export type AssignmentInput = z.infer<typeof assignmentInputSchema>;

export const assignmentUpdateSchema = assignmentFieldsSchema.partial();
export type AssignmentUpdate = z.infer<typeof assignmentUpdateSchema>;

/** The instant `dueAt` itself is still on time. */
export function isPastDue({ dueAt }: Pick<Assignment, 'dueAt'>, now: Date): boolean {
  return now.getTime() > Date.parse(dueAt);
}
