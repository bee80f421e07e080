import { randomUUID } from 'node:crypto';
import {
  courseInputSchema,
  findOverlappingMeeting,
  findStudentRefusal,
  memberInputSchema,
  sectionInputSchema,
  toImportIssueCode,
  type Section,
} from '@sivitas/contract';
import { recordAudit } from '../../audit/recording';
import { toEnrollmentAuditEntity } from '../../enrollments/service';
import { enrollmentColumns, type EnrollmentField } from '../columns';
import type { ImportRow } from '../table/importRow';
import {
  addEnrollmentCounts,
  insertEnrollments,
  selectCandidates,
  type EnrollmentCandidate,
} from './enrollmentRepository';
import type { ImportRun } from './importer';
import { getSectionKey, getSectionLabel, SectionCatalog } from './sectionCatalog';

type Row = ImportRow<EnrollmentField>;

interface EnrollmentRequest {
  row: Row;
  memberNumber: string;
  section: Section;
}

interface NewEnrollment {
  id: string;
  student: EnrollmentCandidate;
  section: Section;
}

/** Remembers the earlier rows, which a dry run does not write. */
interface EnrollmentRun extends ImportRun {
  catalog: SectionCatalog;
  addedCountBySectionId: Map<string, number>;
  earlierRowsByStudentId: Map<string, { rowNumber: number; section: Section; isAdded: boolean }[]>;
}

async function readRequest(catalog: SectionCatalog, row: Row): Promise<EnrollmentRequest[]> {
  row.requireValues('student', 'course', 'section');
  const termId = await catalog.loadRowTerm(row);
  const memberNumber = row.readIdentifier('student', memberInputSchema.shape.memberNumber);
  const courseCode = row.readIdentifier('course', courseInputSchema.shape.code);
  const name = row.readText('section', sectionInputSchema.shape.name);
  if (!termId || !courseCode || !name) return [];

  const section = catalog.sectionByKey.get(getSectionKey(termId, courseCode, name));
  if (!section)
    row.addError('section', 'unknown_section', { name: getSectionLabel({ courseCode, name }) });
  return section && memberNumber ? [{ row, memberNumber, section }] : [];
}

function findConflictingSection(
  run: EnrollmentRun,
  student: EnrollmentCandidate,
  section: Section,
): Section | undefined {
  if (run.options.overrideConflict) return undefined;
  const earlierRows = run.earlierRowsByStudentId.get(student.id) ?? [];
  return [
    ...student.activeSectionIds.flatMap(id => run.catalog.sectionById.get(id) ?? []),
    ...earlierRows.filter(({ isAdded }) => isAdded).map(earlier => earlier.section),
  ].find(other => findOverlappingMeeting(other.meetings, section.meetings));
}

/** Reports the outcome of the row, and returns whether it adds an enrollment. */
function checkRequest(
  run: EnrollmentRun,
  { row, memberNumber, section }: EnrollmentRequest,
  student: EnrollmentCandidate,
): boolean {
  const name = student.fullName;
  const repeated = run.earlierRowsByStudentId
    .get(student.id)
    ?.find(earlier => earlier.section === section);
  const refusal = findStudentRefusal(student);
  const enrollmentCount =
    section.enrollmentCount + (run.addedCountBySectionId.get(section.id) ?? 0);
  const conflict = findConflictingSection(run, student, section);

  if (repeated) {
    row.addError('student', 'repeated_value', { otherRow: repeated.rowNumber });
  } else if (student.status === 'active') {
    run.report.addUnchanged();
  } else if (student.status === 'dropped') {
    row.addSkip('student', 're_enrollment', { name });
  } else if (refusal) {
    row.addError('student', toImportIssueCode(refusal), { name });
  } else if (enrollmentCount >= section.capacity) {
    row.addError('section', 'section_full', {
      name: getSectionLabel(section),
      limit: section.capacity,
    });
  } else if (conflict) {
    row.addError('section', 'schedule_conflict', { name: getSectionLabel(conflict) });
  } else {
    const identifier = `${memberNumber} · ${getSectionLabel(section)}`;
    run.report.addCreation({ row: row.rowNumber, name, identifier });
    return true;
  }
  return false;
}

async function planBatch(run: EnrollmentRun, rows: Row[]): Promise<NewEnrollment[]> {
  const { addedCountBySectionId, earlierRowsByStudentId } = run;
  const requests: EnrollmentRequest[] = [];
  for (const row of rows) requests.push(...(await readRequest(run.catalog, row)));
  const studentByIndex = await selectCandidates(run.context, requests);

  return requests.flatMap((request, index) => {
    const { row, section } = request;
    const student = studentByIndex.get(index);
    if (!student) {
      row.addError('student', 'unknown_member');
      return [];
    }
    const isAdded = checkRequest(run, request, student);
    if (row.hasErrors) return [];
    const earlierRows = earlierRowsByStudentId.get(student.id) ?? [];
    earlierRowsByStudentId.set(
      student.id,
      earlierRows.concat({ rowNumber: row.rowNumber, section, isAdded }),
    );
    if (!isAdded) return [];
    addedCountBySectionId.set(section.id, (addedCountBySectionId.get(section.id) ?? 0) + 1);
    return [{ id: randomUUID(), student, section }];
  });
}

async function saveEnrollments(
  { context }: ImportRun,
  enrollments: NewEnrollment[],
): Promise<void> {
  await insertEnrollments(
    context,
    enrollments.map(({ id, student, section }) => ({
      id,
      sectionId: section.id,
      termId: section.termId,
      studentId: student.id,
    })),
  );
  await recordAudit(
    context,
    enrollments.map(({ id, student, section }) => ({
      ...toEnrollmentAuditEntity(id, student.fullName, section),
      after: { status: 'active' },
    })),
  );
}

export async function importEnrollments(importRun: ImportRun): Promise<void> {
  const catalog = await SectionCatalog.open(importRun);
  if (!catalog) return;
  const run: EnrollmentRun = {
    ...importRun,
    catalog,
    addedCountBySectionId: new Map(),
    earlierRowsByStudentId: new Map(),
  };

  for await (const rows of run.readBatches(enrollmentColumns)) {
    const enrollments = await planBatch(run, rows);
    if (run.report.shouldWrite) await saveEnrollments(run, enrollments);
  }
  // This comes last because it locks the sections' rows, for which saving a score would wait.
  if (run.report.shouldWrite) await addEnrollmentCounts(run.context, run.addedCountBySectionId);
}
