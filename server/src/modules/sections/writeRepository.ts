import type {
  Meeting,
  ScheduleConflict,
  Section,
  SectionContentCounts,
  SectionInput,
} from '@sivitas/contract';
import type { InstitutionContext } from '../../context';

type SharedSection = Omit<ScheduleConflict, 'meeting'> & { meetings: Meeting[] };

interface SectionContent extends SectionContentCounts {
  hasGrades: boolean;
  fileIds: string[];
}

function listColumnValues({
  courseId,
  termId,
  lecturerId,
  name,
  capacity,
  meetings,
}: SectionInput): unknown[] {
  return [courseId, termId, lecturerId, name, capacity, JSON.stringify(meetings)];
}

export function insertSection(
  { database, institutionId }: InstitutionContext,
  input: SectionInput,
): Promise<{ id: string }> {
  return database.queryOneRow(
    `INSERT INTO sections (institution_id, course_id, term_id, lecturer_id, name, capacity, meetings)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id`,
    [institutionId, ...listColumnValues(input)],
  );
}

export async function updateSection(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
  input: SectionInput,
): Promise<void> {
  await database.execute(
    `UPDATE sections
     SET course_id = $3, term_id = $4, lecturer_id = $5, name = $6, capacity = $7, meetings = $8
     WHERE institution_id = $1 AND id = $2`,
    [institutionId, sectionId, ...listColumnValues(input)],
  );
}

const ALL_SECTIONS_LOCK_KEY = `hashtext('sections'), hashtext($1)`;

/** Excludes every `lockSection` without locking a row, so that grading and sign-in continue. */
export async function lockAllSections({
  database,
  institutionId,
}: InstitutionContext): Promise<void> {
  await database.execute(`SELECT pg_advisory_xact_lock(${ALL_SECTIONS_LOCK_KEY})`, [institutionId]);
}

/** Serializes the section's edits, enrollment changes and grade writes. */
export async function lockSectionRow(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
): Promise<void> {
  await database.execute(
    'SELECT FROM sections WHERE institution_id = $1 AND id = $2 FOR NO KEY UPDATE',
    [institutionId, sectionId],
  );
}

/** Also waits for `lockAllSections`. To avoid deadlocks, lock a section before any member. */
export async function lockSection(context: InstitutionContext, sectionId: string): Promise<void> {
  await context.database.execute(`SELECT pg_advisory_xact_lock_shared(${ALL_SECTIONS_LOCK_KEY})`, [
    context.institutionId,
  ]);
  await lockSectionRow(context, sectionId);
}

/** Returns the ids of the locked students. */
export async function lockEnrolledStudents(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
): Promise<string[]> {
  const students = await database.queryRows<{ id: string }>(
    `SELECT id FROM members
     WHERE institution_id = $1 AND id IN (
       SELECT student_id FROM enrollments
       WHERE institution_id = $1 AND section_id = $2 AND status = 'active'
     )
     ORDER BY id
     FOR NO KEY UPDATE`,
    [institutionId, sectionId],
  );
  return students.map(student => student.id);
}

/** The other sections of the same term in which any of `studentIds` is actively enrolled. */
export function selectSharedSections(
  { database, institutionId }: InstitutionContext,
  { id, termId }: Pick<Section, 'id' | 'termId'>,
  studentIds: string[],
): Promise<SharedSection[]> {
  return database.queryRows(
    `SELECT section.id AS "sectionId", section.name AS "sectionName", section.meetings,
       course.code AS "courseCode", course.title AS "courseTitle", shared."studentCount"
     FROM (
       SELECT section_id, count(*) AS "studentCount" FROM enrollments
       WHERE institution_id = $1 AND student_id = ANY ($4) AND term_id = $3 AND status = 'active'
         AND section_id <> $2
       GROUP BY section_id
     ) shared
     JOIN sections section ON section.institution_id = $1 AND section.id = shared.section_id
     JOIN courses course ON course.institution_id = $1 AND course.id = section.course_id
     ORDER BY course.title, section.name`,
    [institutionId, id, termId, studentIds],
  );
}

/** Blocks every insert that references the section or one of its children, until the commit. */
export async function lockSectionContent(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
): Promise<void> {
  const ofSection = 'WHERE institution_id = $1 AND section_id = $2';
  await database.execute(
    `SELECT ARRAY(SELECT id FROM sections WHERE institution_id = $1 AND id = $2 FOR UPDATE),
       ARRAY(SELECT id FROM assignments ${ofSection} FOR UPDATE),
       ARRAY(SELECT id FROM attendance_sessions ${ofSection} FOR UPDATE),
       ARRAY(SELECT id FROM grade_components ${ofSection} FOR UPDATE),
       ARRAY(SELECT id FROM threads ${ofSection} FOR UPDATE)`,
    [institutionId, sectionId],
  );
}

function buildGrandchildrenSql(table: string, parentTable: string, parentColumn: string): string {
  return `${table} child JOIN ${parentTable} parent
      ON parent.institution_id = $1 AND parent.id = child.${parentColumn}
    WHERE child.institution_id = $1 AND parent.section_id = $2`;
}

export function selectSectionContent(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
): Promise<SectionContent> {
  const gradeEntries = buildGrandchildrenSql('grade_entries', 'grade_components', 'component_id');
  const submissions = buildGrandchildrenSql('submissions', 'assignments', 'assignment_id');
  const marks = buildGrandchildrenSql('attendance_marks', 'attendance_sessions', 'session_id');
  const posts = buildGrandchildrenSql('posts', 'threads', 'thread_id');
  return database.queryOneRow(
    `SELECT EXISTS (SELECT FROM ${gradeEntries}) AS "hasGrades",
       (SELECT count(*) FROM ${submissions}) AS "submissionCount",
       (SELECT count(*) FROM ${marks}) AS "markCount",
       (SELECT count(*) FROM ${posts} AND NOT child.deleted) AS "postCount",
       ARRAY(
         SELECT file_id FROM materials WHERE institution_id = $1 AND section_id = $2
         UNION ALL SELECT child.file_id FROM ${submissions}
       ) AS "fileIds"`,
    [institutionId, sectionId],
  );
}

export async function deleteSection(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
): Promise<void> {
  await database.execute('DELETE FROM sections WHERE institution_id = $1 AND id = $2', [
    institutionId,
    sectionId,
  ]);
}
