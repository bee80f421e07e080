import { z } from 'zod';
import { activitySchema } from './activities';
import { announcementSchema } from './announcements';
import { groupInvitationSchema } from './groups';
import { dateSchema, idSchema, timestampSchema } from './primitives';
import { sectionSchema } from './sections';
import { termSchema } from './terms';

const homeSectionSchema = sectionSchema
  .pick({ id: true, courseId: true, courseTitle: true, name: true, meetings: true })
  .extend({
    isTaught: z.boolean(),
    /** The latest attendance session's date, up to today. Null unless `isTaught`. */
    lastAttendanceDate: dateSchema.nullable(),
  });
export type HomeSection = z.infer<typeof homeSectionSchema>;

/** One that the student has not submitted, or that has submissions for the lecturer to score. */
const pendingAssignmentSchema = z.object({
  id: idSchema,
  sectionId: idSchema,
  title: z.string(),
  dueAt: timestampSchema,
  /** Null for a student. */
  unscoredCount: z.int().nullable(),
});
export type PendingAssignment = z.infer<typeof pendingAssignmentSchema>;

export const homeSchema = z.object({
  activeTerm: termSchema.omit({ isActive: true }).nullable(),
  /** With every weekly meeting, so that a cached Home shows the right classes on a later day. */
  sections: z.array(homeSectionSchema),
  pendingAssignments: z.array(pendingAssignmentSchema),
  groupInvitations: z.array(
    groupInvitationSchema.pick({ groupId: true, groupName: true, inviterName: true }),
  ),
  upcomingActivities: z.array(
    activitySchema.pick({
      id: true,
      title: true,
      category: true,
      place: true,
      startAt: true,
      registrationStatus: true,
    }),
  ),
  unreadAnnouncements: z.array(announcementSchema),
  unreadNotificationCount: z.int(),
});
export type Home = z.infer<typeof homeSchema>;
