import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

const activityReferenceSchema = z.object({ activityId: idSchema, activityTitle: z.string() });
const timeAndPlaceSchema = z.object({
  startAt: timestampSchema,
  endAt: timestampSchema,
  place: z.string(),
});

const notificationContentSchema = z.discriminatedUnion('type', [
  activityReferenceSchema.extend({ type: z.literal('activity_cancelled') }),
  activityReferenceSchema.extend({
    type: z.literal('activity_changed'),
    before: timeAndPlaceSchema,
    after: timeAndPlaceSchema,
  }),
  activityReferenceSchema.extend({
    type: z.literal('activity_reminder'),
    ...timeAndPlaceSchema.shape,
  }),
  activityReferenceSchema.extend({
    type: z.literal('activity_message'),
    senderName: z.string(),
    body: z.string(),
  }),
  activityReferenceSchema.extend({ type: z.literal('waitlist_promoted') }),
  z.object({ type: z.literal('grades_published'), sectionId: idSchema, courseTitle: z.string() }),
  z.object({
    type: z.literal('group_invitation'),
    groupId: idSchema,
    groupName: z.string(),
    inviterName: z.string(),
  }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = z
  .object({ id: idSchema, createdAt: timestampSchema, readAt: timestampSchema.nullable() })
  .and(notificationContentSchema);
export type Notification = z.infer<typeof notificationSchema>;
