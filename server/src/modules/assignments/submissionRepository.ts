import type { Page, PageQuery, Submission } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import { FILE_COLUMNS } from '../files/repository';
import { idSortKeySchema } from '../sortKeys';

/** Needs the rows `submission`, `assignment` and `file`. */
export const SUBMISSION_COLUMNS = `submission.id, assignment_id AS "assignmentId",
  submission.student_id AS "studentId", format_timestamp(submitted_at) AS "submittedAt",
  submitted_at > due_at AS late, score,
  '/submissions/' || submission.id || '/file' AS "fileUrl", ${FILE_COLUMNS}`;
const SUBMISSION_TABLES = `submissions submission
  JOIN assignments assignment
    ON assignment.institution_id = submission.institution_id AND assignment.id = assignment_id
  JOIN files file ON file.institution_id = submission.institution_id AND file.id = file_id`;

export interface StoredSubmission {
  submission: Submission;
  sectionId: string;
  fileId: string;
}

interface CurrentUpload {
  id: string;
  fileId: string;
  replacedIds: string[];
}

/** Lists the submissions of actively enrolled students, or only that of `studentId`. */
export async function selectSubmissions(
  { database, institutionId }: InstitutionContext,
  { assignmentId, studentId }: { assignmentId: string; studentId: string | null },
  { cursor, limit }: PageQuery,
): Promise<Page<Submission>> {
  const [afterStudentId] = decodeCursor(cursor, idSortKeySchema) ?? [MIN_UUID];
  const rows = await database.queryRows<Submission>(
    `SELECT ${SUBMISSION_COLUMNS} FROM ${SUBMISSION_TABLES}
     JOIN enrollments enrollment ON enrollment.institution_id = $1 AND status = 'active'
       AND enrollment.section_id = assignment.section_id
       AND enrollment.student_id = submission.student_id
     WHERE submission.institution_id = $1 AND assignment_id = $2
       AND ($3::uuid IS NULL OR submission.student_id = $3) AND submission.student_id > $4
     ORDER BY submission.student_id
     LIMIT $5`,
    [institutionId, assignmentId, studentId, afterStudentId, limit + 1],
  );
  return createPage(rows, limit, submission => [submission.studentId]);
}

export async function findSubmission(
  { database, institutionId }: InstitutionContext,
  submissionId: string,
): Promise<StoredSubmission | undefined> {
  const row = await database.queryFirstRow<Submission & Omit<StoredSubmission, 'submission'>>(
    `SELECT ${SUBMISSION_COLUMNS}, section_id AS "sectionId", file_id AS "fileId"
     FROM ${SUBMISSION_TABLES}
     WHERE submission.institution_id = $1 AND submission.id = $2`,
    [institutionId, submissionId],
  );
  if (!row) return undefined;
  const { sectionId, fileId, ...submission } = row;
  return { submission, sectionId, fileId };
}

/** Serializes the actor's uploads to one assignment, and returns the one that is stored. */
export async function lockOwnUpload(
  { database, institutionId, actor }: MemberContext,
  assignmentId: string,
): Promise<CurrentUpload | undefined> {
  // A first upload has no row to lock.
  await database.execute('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
    assignmentId,
    actor.id,
  ]);
  return database.queryFirstRow(
    `SELECT id, file_id AS "fileId", replaced_ids AS "replacedIds" FROM submissions
     WHERE institution_id = $1 AND assignment_id = $2 AND student_id = $3`,
    [institutionId, assignmentId, actor.id],
  );
}

export async function upsertOwnSubmission(
  { database, institutionId, actor, now }: MemberContext,
  { id, assignmentId, fileId }: { id: string; assignmentId: string; fileId: string },
): Promise<void> {
  await database.execute(
    `INSERT INTO submissions (institution_id, id, assignment_id, student_id, file_id, submitted_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (institution_id, assignment_id, student_id) DO UPDATE
     SET id = $2, file_id = $5, submitted_at = $6,
       replaced_ids = submissions.replaced_ids || submissions.id`,
    [institutionId, id, assignmentId, actor.id, fileId, now],
  );
}

/** Returns what the audit log needs to describe a change of the score. */
export function lockSubmissionScore(
  { database, institutionId }: InstitutionContext,
  submissionId: string,
): Promise<{ score: number | null; label: string; gradesPublished: boolean } | undefined> {
  return database.queryFirstRow(
    `SELECT score, full_name || ' · ' || title AS label,
       grades_published_at IS NOT NULL AS "gradesPublished"
     FROM submissions submission
     JOIN assignments assignment ON assignment.institution_id = $1 AND assignment.id = assignment_id
     JOIN sections section ON section.institution_id = $1 AND section.id = section_id
     JOIN members student ON student.institution_id = $1 AND student.id = student_id
     WHERE submission.institution_id = $1 AND submission.id = $2
     FOR UPDATE OF submission`,
    [institutionId, submissionId],
  );
}

export async function updateSubmissionScore(
  { database, institutionId }: InstitutionContext,
  submissionId: string,
  score: number | null,
): Promise<void> {
  await database.execute(
    'UPDATE submissions SET score = $3 WHERE institution_id = $1 AND id = $2',
    [institutionId, submissionId, score],
  );
}
