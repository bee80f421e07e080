import { addDays, toMinuteOfDay, type Meeting, type Section, type Term } from '@sivitas/contract';
import { isMeetingHeldOn, sortMeetings } from './courses';

const WORKDAY_COUNT = 5;
const MIN_HOUR_COUNT = 10;
const MIN_END_HOUR = 17;
const GENERIC_ROOM_WORDS = ['gedung', 'gd.', 'ruang', 'ruangan', 'r.', 'building', 'room'];

type SectionMeeting = Meeting & { section: Section };

/** Meetings that overlap share their day's width in `laneCount` equal lanes. */
export interface TimetableEntry extends SectionMeeting {
  laneIndex: number;
  laneCount: number;
}

export interface TimetableDay {
  date: string;
  entries: TimetableEntry[];
}

export interface HourRange {
  startHour: number;
  endHour: number;
}

/** The term that has days in the week of `weekStart`. The active term takes precedence. */
export function findTermOfWeek(terms: Term[], weekStart: string): Term | undefined {
  const weekEnd = addDays(weekStart, 6);
  const candidates = terms.filter(term => term.startDate <= weekEnd && term.endDate >= weekStart);
  return candidates.find(term => term.isActive) ?? candidates[0];
}

/** Splits one day's meetings into groups that are connected by overlaps. */
function groupOverlapping(meetings: SectionMeeting[]): SectionMeeting[][] {
  const groups: SectionMeeting[][] = [];
  for (const meeting of sortMeetings(meetings)) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(earlier => earlier.end > meeting.start)) lastGroup.push(meeting);
    else groups.push([meeting]);
  }
  return groups;
}

function assignLanes(group: SectionMeeting[]): TimetableEntry[] {
  const endTimeByLane: string[] = [];
  const entries = group.map(meeting => {
    const freeIndex = endTimeByLane.findIndex(endTime => endTime <= meeting.start);
    const laneIndex = freeIndex === -1 ? endTimeByLane.length : freeIndex;
    endTimeByLane[laneIndex] = meeting.end;
    return { ...meeting, laneIndex };
  });
  return entries.map(entry => ({ ...entry, laneCount: endTimeByLane.length }));
}

/** Monday to Friday, extended to the last weekend day that has a meeting. */
export function buildTimetableWeek(
  sections: Section[],
  term: Term,
  weekStart: string,
): TimetableDay[] {
  const meetings = sections.flatMap(section =>
    section.meetings.map(meeting => ({ ...meeting, section })),
  );
  const days = Array.from({ length: 7 }, (_value, dayIndex) => {
    const date = addDays(weekStart, dayIndex);
    const heldMeetings = meetings.filter(meeting => isMeetingHeldOn(meeting, term, date));
    return { date, entries: groupOverlapping(heldMeetings).flatMap(assignLanes) };
  });
  const usedWeekdays = days.flatMap(day => day.entries.map(entry => entry.weekday));
  return days.slice(0, Math.max(WORKDAY_COUNT, ...usedWeekdays));
}

/** The whole hours that cover every one of `meetings`: 07 to 17 unless they need more. */
export function getHourRange(meetings: Meeting[]): HourRange {
  const startHours = meetings.map(meeting => Math.floor(toMinuteOfDay(meeting.start) / 60));
  const endHours = meetings.map(meeting => Math.ceil(toMinuteOfDay(meeting.end) / 60));
  const endHour = Math.max(MIN_END_HOUR, ...endHours);
  return { startHour: Math.min(endHour - MIN_HOUR_COUNT, ...startHours), endHour };
}

/** Fits a numbered room in a lane: `Gedung B 204` gives `B 204`, and `Lab Komputasi 2` gives `Lab 2`. */
export function abbreviateRoom(room: string): string {
  const words = room.split(/\s+/);
  const roomNumber = words.pop() ?? '';
  const name = words.find(word => !GENERIC_ROOM_WORDS.includes(word.toLowerCase()));
  return name && /\d/.test(roomNumber) ? `${name} ${roomNumber}` : room;
}
