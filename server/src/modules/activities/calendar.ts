import { CALENDAR_MIME_TYPE, MINUTE_MS } from '@sivitas/contract';
import createCalendar, { ICalEventStatus } from 'ical-generator';
import type { MemberContext } from '../../context';
import { createDownload, type Download } from '../../http/downloads';
import { getActivity } from './service';

export async function exportActivityCalendar(
  context: MemberContext,
  activityId: string,
): Promise<Download> {
  const activity = await getActivity(context, activityId);
  const calendar = createCalendar({ prodId: { company: 'Sivitas', product: 'Activities' } });
  calendar.createEvent({
    // A calendar app replaces its copy of an event that has the same id and a lower sequence.
    id: activity.id,
    sequence: Math.floor(context.now.getTime() / MINUTE_MS),
    stamp: context.now,
    start: new Date(activity.startAt),
    end: new Date(activity.endAt),
    summary: activity.title,
    description: activity.description || null,
    location: activity.place,
    url: activity.shareUrl,
    status: activity.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  const bytes = Buffer.from(calendar.toString());
  return createDownload(`${activity.title}.ics`, `${CALENDAR_MIME_TYPE}; charset=utf-8`, bytes);
}
