import { z } from 'zod';
import type { FieldReason } from './fieldIssues';
import { memberSummarySchema, type MemberSummary } from './members';
import { idSchema, timestampSchema } from './primitives';

export const enrollmentInputSchema = z.object({
  sectionId: idSchema,
  studentId: idSchema,
  /** Enrolls despite overlapping meetings. It never exceeds the section's capacity. */
  overrideConflict: z.boolean().optional(),
});
export type EnrollmentInput = z.infer<typeof enrollmentInputSchema>;

export const enrollmentSchema = z.object({
  id: idSchema,
  sectionId: idSchema,
  studentId: idSchema,
  status: z.enum(['active', 'dropped']),
  createdAt: timestampSchema,
  student: memberSummarySchema,
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

/** Returns why `member` cannot be enrolled in a section, or undefined if they can. */
export function findStudentRefusal(
  member: Pick<MemberSummary, 'role' | 'active'>,
): FieldReason | undefined {
  if (member.role !== 'student') return 'not_a_student';
  return member.active ? undefined : 'inactive_member';
}
