import { z } from 'zod';
import { describeRefinement, type FieldReason } from './fieldIssues';
import type { MemberSummary } from './members';
import { pageQuerySchema } from './pagination';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchQuerySchema,
  timeSchema,
  timestampSchema,
} from './primitives';
import type { Term } from './terms';

export const MAX_SECTION_CAPACITY = 10_000;
export const MAX_MEETING_COUNT = 14;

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

/** Returns the first of `meetings` that overlaps any of `otherMeetings`. */
export function findOverlappingMeeting(
  meetings: Meeting[],
  otherMeetings: Meeting[],
): Meeting | undefined {
  return meetings.find(meeting => otherMeetings.some(other => doMeetingsOverlap(meeting, other)));
}

/** `today` is the campus date. The sections of an archived term are archived too. */
export function isTermArchived(term: Pick<Term, 'endDate' | 'isActive'>, today: string): boolean {
  return !term.isActive && term.endDate < today;
}

/** Returns why `member` cannot be assigned to teach a section, or undefined if they can. */
export function findLecturerRefusal(
  member: Pick<MemberSummary, 'role' | 'active'>,
): FieldReason | undefined {
  if (member.role === 'student') return 'not_a_lecturer';
  return member.active ? undefined : 'inactive_member';
}

/** A lecturer who has since become a student no longer manages their archived sections. */
export function canManageSection(
  member: Pick<MemberSummary, 'id' | 'role'>,
  lecturerId: string,
): boolean {
  return member.role === 'admin' || (member.role === 'lecturer' && member.id === lecturerId);
}

const meetingsSchema = z
  .array(meetingSchema)
  .max(MAX_MEETING_COUNT, { abort: true })
  .superRefine((meetings, context) => {
    meetings.forEach((meeting, index) => {
      if (!findOverlappingMeeting(meetings.slice(0, index), [meeting])) return;
      context.addIssue({
        code: 'custom',
        ...describeRefinement('overlapping', String(index), 'start'),
      });
    });
  });

export const sectionInputSchema = z.object({
  courseId: idSchema,
  termId: idSchema,
  lecturerId: idSchema,
  name: createTextSchema(30),
  capacity: z.int().min(1).max(MAX_SECTION_CAPACITY),
  meetings: meetingsSchema,
});
export type SectionInput = z.infer<typeof sectionInputSchema>;

export const sectionUpdateSchema = sectionInputSchema
  .extend({
    /** Saves meetings that newly overlap other sections of the enrolled students. */
    overrideConflict: z.boolean(),
  })
  .partial();
export type SectionUpdate = z.infer<typeof sectionUpdateSchema>;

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

/** A section in a list that spans terms. */
export const courseSectionSchema = sectionSchema.extend({
  termName: z.string(),
  termStartDate: dateSchema,
});
export type CourseSection = z.infer<typeof courseSectionSchema>;

export const sectionDetailSchema = courseSectionSchema.extend({
  termEndDate: dateSchema,
  isArchived: z.boolean(),
  /** Whether the caller teaches the section or is an admin. */
  canManage: z.boolean(),
});
export type SectionDetail = z.infer<typeof sectionDetailSchema>;

export const sectionListQuerySchema = pageQuerySchema.extend({
  /** Defaults to the active term. */
  termId: idSchema.optional(),
  /** `own`, the default, lists the sections that the caller attends or teaches. `all` is for admins. */
  scope: z.enum(['own', 'all']).optional(),
  /** With the scope `all`, searches the course, the section's name and the lecturer. */
  query: searchQuerySchema,
});
export type SectionListQuery = z.infer<typeof sectionListQuerySchema>;

/** A student's unsubmitted assignments in one section whose deadline is still ahead. */
export const sectionDueCountSchema = z.object({
  sectionId: idSchema,
  dueCount: z.int(),
  nextDueAt: timestampSchema,
});
export type SectionDueCount = z.infer<typeof sectionDueCountSchema>;

const scheduleConflictSchema = z.object({
  sectionId: idSchema,
  sectionName: z.string(),
  courseCode: z.string(),
  courseTitle: z.string(),
  /** The other section's meeting that is overlapped. */
  meeting: meetingSchema,
  studentCount: z.int(),
});
export type ScheduleConflict = z.infer<typeof scheduleConflictSchema>;

/** The `details` of a `schedule_conflict` error. */
export const scheduleConflictDetailsSchema = z.object({
  conflicts: z.array(scheduleConflictSchema),
});

export const sectionDeletionQuerySchema = z.object({
  /** Required when the section holds submissions, attendance marks or posts. */
  confirm: z.stringbool().optional(),
});

/** The `details` of the `confirmation_required` error that refuses to delete a section. */
export const sectionContentCountsSchema = z.object({
  submissionCount: z.int(),
  markCount: z.int(),
  postCount: z.int(),
});
export type SectionContentCounts = z.infer<typeof sectionContentCountsSchema>;
