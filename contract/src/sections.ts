import { z } from 'zod';
import { describeRefinement } from './fieldIssues';
import { createOptionalTextSchema, dateSchema, idSchema, timeSchema } from './primitives';

export const meetingSchema = z
  .object({
    weekday: z.int().min(1).max(7),
    start: timeSchema,
    end: timeSchema,
    room: createOptionalTextSchema(100),
  })
  .refine(meeting => meeting.end > meeting.start, describeRefinement('end_before_start', 'end'));
export type Meeting = z.infer<typeof meetingSchema>;

/** A meeting that starts when the other ends does not overlap it. */
export function doMeetingsOverlap(first: Meeting, second: Meeting): boolean {
  return first.weekday === second.weekday && first.start < second.end && second.start < first.end;
}

export const sectionSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  termId: idSchema,
  lecturerId: idSchema,
  name: z.string(),
  capacity: z.int(),
  meetings: z.array(meetingSchema),
  gradesPublished: z.boolean(),
  enrollmentCount: z.int(),
  courseCode: z.string(),
  courseTitle: z.string(),
  credits: z.int(),
  lecturerName: z.string(),
});
export type Section = z.infer<typeof sectionSchema>;

export const sectionDetailSchema = sectionSchema.extend({
  termName: z.string(),
  termStartDate: dateSchema,
  termEndDate: dateSchema,
  isArchived: z.boolean(),
  /** Whether the caller teaches the section or is an admin. */
  canManage: z.boolean(),
});
export type SectionDetail = z.infer<typeof sectionDetailSchema>;
