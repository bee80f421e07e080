import { z } from 'zod';
import type { DateFormatter } from './dateFormatter';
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

export interface NotificationDetail {
  field: 'time' | 'place';
  value: string;
  /** Set when the notification reports a change of this field. */
  previousValue?: string;
}

function formatTimeAndPlace(
  { startAt, endAt, place }: z.infer<typeof timeAndPlaceSchema>,
  { formatDate, formatDateTime, formatTime, timezoneLabel }: DateFormatter,
): Record<NotificationDetail['field'], string> {
  const isSingleDay = formatDate(startAt, 'medium') === formatDate(endAt, 'medium');
  const end = isSingleDay ? formatTime(endAt) : formatDateTime(endAt, 'weekdayShort');
  return { time: `${formatDateTime(startAt, 'weekdayShort')} – ${end} ${timezoneLabel}`, place };
}

/** The time and place that a notification states, in the inbox and in its email alike. */
export function listNotificationDetails(
  content: NotificationContent,
  formatter: DateFormatter,
): NotificationDetail[] {
  const fields = ['time', 'place'] as const;
  if (content.type === 'activity_reminder') {
    const values = formatTimeAndPlace(content, formatter);
    return fields.map(field => ({ field, value: values[field] }));
  }
  if (content.type !== 'activity_changed') return [];
  const before = formatTimeAndPlace(content.before, formatter);
  const after = formatTimeAndPlace(content.after, formatter);
  return fields.map(field => ({
    field,
    value: after[field],
    previousValue: before[field] === after[field] ? undefined : before[field],
  }));
}
