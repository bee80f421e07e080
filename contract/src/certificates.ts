import { z } from 'zod';
import { activityDetailSchema, type ActivityDetail } from './activities';
import { getCheckInPhase } from './checkIns';
import { attachmentSchema } from './files';
import { idSchema, timestampSchema } from './primitives';

/** An activity with one member's check-in. */
export type Participation = Pick<
  ActivityDetail,
  'status' | 'startAt' | 'endAt' | 'certificatesEnabled' | 'checkedInAt'
>;

/** Nothing is stored at issue, so undoing the check-in or cancelling revokes a certificate at once. */
export function hasCertificate(activity: Participation, now: Date): boolean {
  const hasEnded = getCheckInPhase(activity, now) === 'ended';
  return hasEnded && activity.certificatesEnabled && activity.checkedInAt !== null;
}

export const certificateSchema = attachmentSchema.omit({ sizeBytes: true }).extend({
  activityId: idSchema,
  activityTitle: z.string(),
  startAt: timestampSchema,
  fullName: z.string(),
  number: z.string(),
  /** A public page, at an unguessable address. */
  verificationUrl: z.string(),
});
export type Certificate = z.infer<typeof certificateSchema>;

export const activityHistoryEntrySchema = activityDetailSchema
  .pick({ startAt: true, endAt: true, place: true, checkedInAt: true })
  .extend({
    activityId: idSchema,
    activityTitle: z.string(),
    certificateNumber: z.string().nullable(),
  });
export type ActivityHistoryEntry = z.infer<typeof activityHistoryEntrySchema>;
