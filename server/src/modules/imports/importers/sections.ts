import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  findLecturerRefusal,
  findOverlappingMeeting,
  toImportIssueCode,
  type Meeting,
  type Section,
} from '@sivitas/contract';
import { recordAudit } from '../../audit/recording';
import { findNewlyOverlappedMeeting } from '../../sections/scheduleConflicts';
import { toSectionAuditEntity } from '../../sections/writeService';
import { splitIntoBatches, type ImportRun } from './importer';
import { getSectionLabel, SectionCatalog } from './sectionCatalog';
import { readSectionDrafts, type SectionDraft } from './sectionDrafts';
import { selectSharedSectionIds, upsertSections } from './sectionRepository';

interface SectionChange {
  row: SectionDraft['firstRow'];
  before?: Section;
  after: Section;
}

/** The file's meetings replace the stored ones, but a blank erases neither them nor a room. */
function mergeMeetings(stored: Meeting[], imported: Meeting[]): Meeting[] {
  const merged = imported.map(meeting => {
    const sameDay = stored.filter(({ weekday }) => weekday === meeting.weekday);
    const onlyMeeting = stored.length === 1 && imported.length === 1 ? stored[0] : undefined;
    const previous =
      sameDay.find(({ start }) => start === meeting.start) ?? sameDay[0] ?? onlyMeeting;
    return { ...meeting, room: meeting.room || (previous?.room ?? '') };
  });
  const isSameSet =
    merged.length === stored.length &&
    merged.every(meeting => stored.some(other => isDeepStrictEqual(meeting, other)));
  return merged.length === 0 || isSameSet ? stored : merged;
}

function checkLecturer({ lecturer }: SectionDraft, before?: Section): void {
  if (!lecturer || lecturer.value.id === before?.lecturerId) return;
  const refusal = findLecturerRefusal(lecturer.value);
  if (refusal)
    lecturer.row.addError('lecturer', toImportIssueCode(refusal), {
      name: lecturer.value.fullName,
    });
}

function describeDraft({ firstRow, course, name }: SectionDraft): {
  row: number;
  name: string;
  identifier: string;
} {
  return { row: firstRow.rowNumber, name: `${course.title} ${name}`, identifier: course.code };
}

function planCreation({ report }: ImportRun, draft: SectionDraft): SectionChange[] {
  const { firstRow: row, termId, course, name, lecturer, capacity, meetings } = draft;
  if (!lecturer) row.requireValues('lecturer');
  if (!capacity) row.requireValues('capacity');
  if (row.hasErrors || !lecturer || !capacity) return [];
  report.addCreation(describeDraft(draft));
  const after: Section = {
    id: randomUUID(),
    termId,
    courseId: course.id,
    courseCode: course.code,
    courseTitle: course.title,
    credits: course.credits,
    name,
    lecturerId: lecturer.value.id,
    lecturerName: lecturer.value.fullName,
    capacity: capacity.value,
    meetings,
    enrollmentCount: 0,
    gradesPublished: false,
  };
  return [{ row, after }];
}

function planUpdate({ report }: ImportRun, draft: SectionDraft, before: Section): SectionChange[] {
  const { firstRow: row, lecturer, capacity } = draft;
  if (capacity && capacity.value < before.enrollmentCount) {
    capacity.row.addError('capacity', 'capacity_below_minimum', { limit: before.enrollmentCount });
  }
  if (row.hasErrors) return [];
  const after: Section = {
    ...before,
    lecturerId: lecturer?.value.id ?? before.lecturerId,
    lecturerName: lecturer?.value.fullName ?? before.lecturerName,
    capacity: capacity?.value ?? before.capacity,
    meetings: mergeMeetings(before.meetings, draft.meetings),
  };
  if (isDeepStrictEqual(before, after)) {
    report.addUnchanged();
    return [];
  }
  const fields = [
    ...row.describeChange('lecturer', before.lecturerName, after.lecturerName),
    ...row.describeChange('capacity', before.capacity, after.capacity),
    ...row.describeChange('weekday', before.meetings, after.meetings),
  ];
  report.addUpdate({ ...describeDraft(draft), fields });
  return [{ row, before, after }];
}

/** Compares the schedules that the whole file leaves, so that two sections can swap times. */
async function checkConflicts(
  { context }: ImportRun,
  catalog: SectionCatalog,
  changes: SectionChange[],
): Promise<void> {
  const newMeetingsById = new Map(changes.map(({ after }) => [after.id, after.meetings]));
  const rescheduled = changes.flatMap(({ row, before, after }) =>
    before && before.meetings !== after.meetings ? [{ row, before, after }] : [],
  );
  for await (const batch of splitIntoBatches(rescheduled)) {
    const sharedIdsById = await selectSharedSectionIds(
      context,
      batch.map(({ after }) => after.id),
    );
    for (const { row, before, after } of batch) {
      const sharedSections = (sharedIdsById.get(after.id) ?? []).flatMap(
        id => catalog.sectionById.get(id) ?? [],
      );
      const conflict = sharedSections.find(other => {
        const didOverlap = findOverlappingMeeting(other.meetings, before.meetings);
        const otherMeetings = newMeetingsById.get(other.id) ?? other.meetings;
        return findNewlyOverlappedMeeting(
          otherMeetings,
          after.meetings,
          didOverlap ? before.meetings : [],
        );
      });
      if (conflict)
        row.addError('weekday', 'schedule_conflict', { name: getSectionLabel(conflict) });
    }
  }
}

export async function importSections(run: ImportRun): Promise<void> {
  const { context, options, report } = run;
  const catalog = await SectionCatalog.open(run);
  if (!catalog) return;

  const changes: SectionChange[] = [];
  for await (const drafts of splitIntoBatches(await readSectionDrafts(run, catalog))) {
    for (const draft of drafts) {
      const section = catalog.sectionByKey.get(draft.key);
      checkLecturer(draft, section);
      changes.push(...(section ? planUpdate(run, draft, section) : planCreation(run, draft)));
    }
  }
  if (!options.overrideConflict) await checkConflicts(run, catalog, changes);
  if (!report.shouldWrite) return;

  for await (const batch of splitIntoBatches(changes)) {
    await upsertSections(
      context,
      batch.map(({ after }) => after),
    );
    await recordAudit(
      context,
      batch.map(({ before, after }) => ({ ...toSectionAuditEntity(after), before, after })),
    );
  }
}
