import {
  courseInputSchema,
  findOverlappingMeeting,
  MAX_MEETING_COUNT,
  meetingSchema,
  memberInputSchema,
  sectionInputSchema,
  type Meeting,
} from '@sivitas/contract';
import type { MemberRow } from '../../members/repository';
import { sectionColumns, type SectionField } from '../columns';
import { parseTime, parseTimeRange, parseWeekday } from '../table/cellValues';
import type { ImportRow } from '../table/importRow';
import { lockCoursesByCode, type CourseRecord } from './courseRepository';
import type { ImportRun } from './importer';
import { selectMembersBy } from './memberRepository';
import { getSectionKey, type SectionCatalog } from './sectionCatalog';

type Row = ImportRow<SectionField>;

/** What the rows of one section say together. Each value keeps the row that first gave it. */
export interface SectionDraft {
  key: string;
  firstRow: Row;
  termId: string;
  course: CourseRecord;
  name: string;
  lecturer?: { row: Row; value: MemberRow };
  capacity?: { row: Row; value: number };
  meetings: Meeting[];
}

/** Bounds the memory that the drafts take. */
const MAX_SECTION_COUNT = 25_000;
const MEETING_FIELDS = ['weekday', 'start', 'end', 'timeRange', 'room'] as const;

function readTimes(row: Row): { start?: string; end?: string } {
  if (row.hasColumn('timeRange') && !row.hasColumn('start')) {
    row.requireValues('timeRange');
    return row.readValue('timeRange', parseTimeRange, 'invalid_time') ?? {};
  }
  row.requireValues('start', 'end');
  return {
    start: row.readValue('start', parseTime, 'invalid_time'),
    end: row.readValue('end', parseTime, 'invalid_time'),
  };
}

function readMeeting(row: Row): Meeting | undefined {
  if (!MEETING_FIELDS.some(field => row.hasValue(field))) return undefined;
  row.requireValues('weekday');
  const weekday = row.readValue('weekday', parseWeekday, 'invalid_weekday');
  const { start, end } = readTimes(row);
  const room = row.readText('room', meetingSchema.shape.room) ?? '';
  if (!weekday || !start || !end) return undefined;
  const { data: meeting } = meetingSchema.safeParse({ weekday, start, end, room });
  if (!meeting) row.addError(row.hasColumn('end') ? 'end' : 'timeRange', 'end_before_start');
  return meeting;
}

function mergeRow(draft: SectionDraft, row: Row, lecturer: MemberRow | undefined): void {
  if (lecturer) {
    draft.lecturer ??= { row, value: lecturer };
    if (draft.lecturer.value.id !== lecturer.id) {
      row.addError('lecturer', 'conflicting_value', { otherRow: draft.lecturer.row.rowNumber });
    }
  }

  const capacity = row.readInteger('capacity', sectionInputSchema.shape.capacity);
  if (capacity) {
    draft.capacity ??= { row, value: capacity };
    if (draft.capacity.value !== capacity) {
      row.addError('capacity', 'conflicting_value', { otherRow: draft.capacity.row.rowNumber });
    }
  }

  const meeting = readMeeting(row);
  if (!meeting) return;
  if (findOverlappingMeeting(draft.meetings, [meeting])) {
    row.addError('weekday', 'overlapping');
  } else if (draft.meetings.length === MAX_MEETING_COUNT) {
    row.addError('weekday', 'too_many_meetings', { limit: MAX_MEETING_COUNT });
  } else {
    draft.meetings.push(meeting);
  }
}

/** Reads the whole file, because the meetings of one section can be anywhere in it. */
export async function readSectionDrafts(
  run: ImportRun,
  catalog: SectionCatalog,
): Promise<SectionDraft[]> {
  const courseByCode = await lockCoursesByCode(run.context);
  const draftByKey = new Map<string, SectionDraft>();

  for await (const rows of run.readBatches(sectionColumns)) {
    const numbers = rows.map(row =>
      row.readIdentifier('lecturer', memberInputSchema.shape.memberNumber),
    );
    const lecturerByNumber = await selectMembersBy(run.context, 'member_number', numbers);

    for (const [index, row] of rows.entries()) {
      row.requireValues('course', 'name');
      const termId = await catalog.loadRowTerm(row);
      const name = row.readText('name', sectionInputSchema.shape.name);
      const code = row.readIdentifier('course', courseInputSchema.shape.code) ?? '';
      const course = courseByCode.get(code.toLowerCase());
      if (!course) row.addError('course', 'unknown_course');
      const lecturer = lecturerByNumber.get(numbers[index]);
      if (!lecturer && row.hasValue('lecturer')) row.addError('lecturer', 'unknown_member');
      if (!termId || !course || !name) continue;

      const key = getSectionKey(termId, course.code, name);
      const draft = draftByKey.get(key) ?? {
        key,
        firstRow: row,
        termId,
        course,
        name,
        meetings: [],
      };
      draftByKey.set(key, draft);
      mergeRow(draft, row, lecturer);
    }
    if (draftByKey.size > MAX_SECTION_COUNT) {
      run.report.addError({ code: 'too_many_sections', limit: MAX_SECTION_COUNT });
      return [];
    }
  }
  return [...draftByKey.values()];
}
