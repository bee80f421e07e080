import { z } from 'zod';
import { hasActivityEnded, type Activity } from './activities';
import { HOUR_MS } from './campusTime';
import { memberSummarySchema } from './members';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

const CHECK_IN_LEAD_TIME_MS = 2 * HOUR_MS;

export const CHECK_IN_CODE_LENGTH = 6;
/** A code is shown for one period and accepted for two, so it expires 60 s after it appears. */
export const CHECK_IN_CODE_PERIOD_MS = 30_000;

type ScheduledActivity = Pick<Activity, 'status' | 'startAt' | 'endAt'>;
export type CheckInPhase = 'unavailable' | 'upcoming' | 'open' | 'ended';

export function getCheckInOpeningTime({ startAt }: ScheduledActivity): string {
  return new Date(Date.parse(startAt) - CHECK_IN_LEAD_TIME_MS).toISOString();
}

/** Registrants can check themselves in only while the phase is `open`. */
export function getCheckInPhase(activity: ScheduledActivity, now: Date): CheckInPhase {
  if (activity.status === 'draft' || activity.status === 'cancelled') return 'unavailable';
  if (now < new Date(getCheckInOpeningTime(activity))) return 'upcoming';
  return hasActivityEnded(activity, now) ? 'ended' : 'open';
}

/** Organizers can still correct check-ins after the end. */
export function canMarkCheckIns(phase: CheckInPhase): boolean {
  return phase === 'open' || phase === 'ended';
}

const listedMemberSchema = z.object({
  activityId: idSchema,
  memberId: idSchema,
  createdAt: timestampSchema,
  member: memberSummarySchema,
});

export const registrantSchema = listedMemberSchema.extend({
  checkedInAt: timestampSchema.nullable(),
});
export type Registrant = z.infer<typeof registrantSchema>;

export const waitlistEntrySchema = listedMemberSchema.extend({ waitlistPosition: z.int() });
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

export const checkInSchema = registrantSchema.pick({
  activityId: true,
  memberId: true,
  checkedInAt: true,
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInInputSchema = z.object({
  checkedIn: z.boolean(),
  /** The time of the tap. It defaults to the server's time, and is capped at it. */
  markedAt: timestampSchema.optional(),
});
export type CheckInInput = z.infer<typeof checkInInputSchema>;

export const selfCheckInInputSchema = z.object({
  code: z.string().regex(new RegExp(`^\\d{${CHECK_IN_CODE_LENGTH}}$`)),
});

export const checkInCodeSchema = z.object({
  code: z.string(),
  /** The content of the QR code: a page that opens the app's self check-in with `code`. */
  url: z.string(),
  /** A duration, so that the countdown does not depend on the phone's clock being right. */
  rotatesInMs: z.int(),
});
export type CheckInCode = z.infer<typeof checkInCodeSchema>;

export const registrantMessageInputSchema = z.object({
  id: idSchema.optional(),
  body: createTextSchema(2000),
});
export type RegistrantMessageInput = z.infer<typeof registrantMessageInputSchema>;

export const registrantMessageSchema = z.object({
  id: idSchema,
  activityId: idSchema,
  senderId: idSchema,
  senderName: z.string(),
  body: z.string(),
  recipientCount: z.int(),
  createdAt: timestampSchema,
});
export type RegistrantMessage = z.infer<typeof registrantMessageSchema>;
