import { z } from 'zod';
import { describeRefinement } from './fieldIssues';
import { memberSummarySchema, type Member } from './members';
import { pageQuerySchema } from './pagination';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  searchQuerySchema,
  timestampSchema,
} from './primitives';

export const CALENDAR_MIME_TYPE = 'text/calendar';

export const activityCategorySchema = z.enum(['seminar', 'event', 'meeting']);
export type ActivityCategory = z.infer<typeof activityCategorySchema>;

const activityStatusSchema = z.enum(['draft', 'open', 'closed', 'cancelled']);
export type ActivityStatus = z.infer<typeof activityStatusSchema>;

const activityFieldsSchema = z.object({
  title: createTextSchema(200),
  description: createOptionalTextSchema(5000),
  category: activityCategorySchema,
  place: createTextSchema(200),
  startAt: timestampSchema,
  endAt: timestampSchema,
  /** Null means no seat limit. */
  capacity: z.int().min(1).max(1_000_000).nullable(),
  certificatesEnabled: z.boolean(),
});
export type ActivityFields = z.infer<typeof activityFieldsSchema>;

function isEndAfterStart({ startAt, endAt }: Pick<ActivityFields, 'startAt' | 'endAt'>): boolean {
  return endAt > startAt;
}

const endAtRefinement = describeRefinement('end_before_start', 'endAt');

/** Every editable field, as the form holds them and as they stand after an update. */
export const completeActivityInputSchema = activityFieldsSchema.refine(
  isEndAfterStart,
  endAtRefinement,
);

export const activityInputSchema = activityFieldsSchema
  .partial({ description: true, category: true, capacity: true, certificatesEnabled: true })
  .extend({
    id: idSchema.optional(),
    /** Duplicates this activity's poster and organizers into the new draft. */
    sourceActivityId: idSchema.optional(),
  })
  .refine(isEndAfterStart, endAtRefinement);
export type ActivityInput = z.infer<typeof activityInputSchema>;

export const activityUpdateSchema = activityFieldsSchema.partial();
export type ActivityUpdate = z.infer<typeof activityUpdateSchema>;

export const activityStatusInputSchema = z.object({ status: activityStatusSchema });

export const coOrganizerInputSchema = z.object({ memberId: idSchema });

const registrationStateSchema = z.object({
  registrationStatus: z.enum(['none', 'registered', 'waitlisted']),
  /** 1 for the member who gets the next seat. Null unless `registrationStatus` is waitlisted. */
  waitlistPosition: z.int().nullable(),
  registrationCount: z.int(),
});

/** The caller's seat or waitlist entry. */
export const activityRegistrationSchema = registrationStateSchema.extend({
  activityId: idSchema,
  memberId: idSchema,
  createdAt: timestampSchema,
});
export type ActivityRegistration = z.infer<typeof activityRegistrationSchema>;

export const activitySchema = activityFieldsSchema.extend({
  ...registrationStateSchema.shape,
  id: idSchema,
  organizerId: idSchema,
  status: activityStatusSchema,
  posterUrl: z.string().nullable(),
  /** Whether the caller is the organizer, a co-organizer or an admin. */
  canManage: z.boolean(),
  /** Null unless `canManage`. Among the lists, only the organizing view counts it. */
  checkInCount: z.int().nullable(),
});
export type Activity = z.infer<typeof activitySchema>;

const activityOverlapSchema = z.object({
  type: z.enum(['section', 'activity']),
  id: idSchema,
  title: z.string(),
  startAt: timestampSchema,
  endAt: timestampSchema,
});
/** One of the caller's classes or registrations that takes place during an activity. */
export type ActivityOverlap = z.infer<typeof activityOverlapSchema>;

export const activityDetailSchema = activitySchema.extend({
  organizer: memberSummarySchema,
  coOrganizers: z.array(memberSummarySchema),
  waitlistCount: z.int(),
  /** The caller's own check-in. */
  checkedInAt: timestampSchema.nullable(),
  overlaps: z.array(activityOverlapSchema),
  shareUrl: z.string(),
});
export type ActivityDetail = z.infer<typeof activityDetailSchema>;

const activityViewSchema = z.enum(['discover', 'mine', 'organizing']);
export type ActivityView = z.infer<typeof activityViewSchema>;

export const activityListQuerySchema = pageQuerySchema.extend({
  /** Without it, the list has every activity that the caller can read. */
  view: activityViewSchema.optional(),
  category: activityCategorySchema.optional(),
  query: searchQuerySchema,
});
export type ActivityListQuery = z.infer<typeof activityListQuerySchema>;

const nextStatusesByStatus: Record<ActivityStatus, ActivityStatus[]> = {
  draft: ['open', 'cancelled'],
  open: ['closed', 'cancelled'],
  closed: ['cancelled'],
  cancelled: [],
};

type ActivityState = Pick<Activity, 'status' | 'startAt'>;

export function hasActivityStarted({ startAt }: Pick<Activity, 'startAt'>, now: Date): boolean {
  return Date.parse(startAt) <= now.getTime();
}

export function hasActivityEnded({ endAt }: Pick<Activity, 'endAt'>, now: Date): boolean {
  return Date.parse(endAt) <= now.getTime();
}

/** An open activity is closed from `startAt`. */
export function getActivityStatus(activity: ActivityState, now: Date): ActivityStatus {
  return activity.status === 'open' && hasActivityStarted(activity, now)
    ? 'closed'
    : activity.status;
}

export function canChangeActivityStatus(
  activity: ActivityState,
  nextStatus: ActivityStatus,
  now: Date,
): boolean {
  if (nextStatus === 'open' && hasActivityStarted(activity, now)) return false;
  return nextStatusesByStatus[getActivityStatus(activity, now)].includes(nextStatus);
}

export function canCreateActivities(member: Pick<Member, 'role' | 'canOrganize'>): boolean {
  return member.role === 'admin' || member.canOrganize;
}
