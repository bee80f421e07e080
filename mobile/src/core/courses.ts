import {
  addDays,
  getWeekday,
  MINUTE_MS,
  toMinuteOfDay,
  type CampusTime,
  type Meeting,
  type Section,
  type Term,
} from '@sivitas/contract';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

/** `Struktur Data` gives `SD`, `Kalkulus II` gives `K2`, and `Statistika` gives `ST`. */
export function getCourseInitials(title: string): string {
  const [firstWord = title, ...otherWords] = title.toUpperCase().match(/[^\s()&:,.-]+/g) ?? [];
  const [firstLetter = '', secondLetter = ''] = Array.from(firstWord);
  const lastWord = otherWords.at(-1);
  if (!lastWord) return firstLetter + secondLetter;
  const level = ROMAN_NUMERALS.indexOf(lastWord) + 1;
  return `${firstLetter}${level || Array.from(lastWord)[0]}`;
}

export function sortMeetings<Item extends Meeting>(meetings: Item[]): Item[] {
  return [...meetings].sort(
    (first, second) =>
      first.weekday - second.weekday || toMinuteOfDay(first.start) - toMinuteOfDay(second.start),
  );
}

export function isMeetingHeldOn(
  meeting: Meeting,
  term: Pick<Term, 'startDate' | 'endDate'>,
  date: string,
): boolean {
  return meeting.weekday === getWeekday(date) && term.startDate <= date && date <= term.endDate;
}

export function isMeetingInProgress(
  meeting: Meeting,
  term: Pick<Term, 'startDate' | 'endDate'>,
  { date, time }: CampusTime,
): boolean {
  return isMeetingHeldOn(meeting, term, date) && meeting.start <= time && time < meeting.end;
}

export function isSectionInProgress({ meetings }: Section, term: Term, now: CampusTime): boolean {
  return meetings.some(meeting => isMeetingInProgress(meeting, term, now));
}

/** The meeting in progress, or else the next one within the term. */
export function findNextMeeting(
  meetings: Meeting[],
  term: Pick<Term, 'startDate' | 'endDate'>,
  now: CampusTime,
): (Meeting & { date: string }) | undefined {
  const firstDate = now.date < term.startDate ? term.startDate : now.date;
  // The eighth day holds the next occurrence of a meeting that ended today.
  return Array.from({ length: 8 }, (_value, dayOffset) => addDays(firstDate, dayOffset))
    .flatMap(date => sortMeetings(meetings).map(meeting => ({ ...meeting, date })))
    .filter(meeting => isMeetingHeldOn(meeting, term, meeting.date))
    .find(({ date, end }) => date > now.date || end > now.time);
}

/** Keeps the order of the other sections. */
export function sortInProgressFirst(sections: Section[], term: Term, now: CampusTime): Section[] {
  const sectionsInProgress = sections.filter(section => isSectionInProgress(section, term, now));
  return [
    ...sectionsInProgress,
    ...sections.filter(section => !sectionsInProgress.includes(section)),
  ];
}

/** The end time that keeps the meeting's duration when it starts at `newStart`, within the day. */
export function shiftMeetingEnd(
  { start, end }: Pick<Meeting, 'start' | 'end'>,
  newStart: string,
): string {
  const duration = Math.max(0, toMinuteOfDay(end) - toMinuteOfDay(start));
  const endMinute = Math.min(toMinuteOfDay(newStart) + duration, toMinuteOfDay('23:59'));
  return new Date(endMinute * MINUTE_MS).toISOString().slice(11, 16);
}

/** A further meeting usually repeats the last one's time and room on another day. */
export function suggestNextMeeting(meetings: Meeting[]): Meeting {
  const lastMeeting = meetings.at(-1);
  if (!lastMeeting) return { weekday: 1, start: '08:00', end: '09:40', room: '' };
  return { ...lastMeeting, weekday: (lastMeeting.weekday % 7) + 1 };
}
