import {
  DAY_MS,
  HOUR_MS,
  isPastDue,
  MINUTE_MS,
  type Assignment,
  type Enrollment,
  type MemberSummary,
  type Submission,
} from '@sivitas/contract';

export type SubmissionState = 'open' | 'dueSoon' | 'missing' | 'submitted' | 'late';

export const SUBMISSION_FILTERS = ['all', 'unscored', 'unsubmitted', 'late'] as const;
export type SubmissionFilter = (typeof SUBMISSION_FILTERS)[number];

export interface StudentSubmission {
  student: MemberSummary;
  submission: Submission | null;
}

export function getSubmissionState(
  assignment: Assignment,
  submission: Submission | null,
  now: Date,
): SubmissionState {
  if (submission) return submission.late ? 'late' : 'submitted';
  if (isPastDue(assignment, now)) return 'missing';
  return Date.parse(assignment.dueAt) - now.getTime() <= DAY_MS ? 'dueSoon' : 'open';
}

/** The time until the due date, in its largest whole unit. */
export function getTimeLeft(
  { dueAt }: Assignment,
  now: Date,
): { unit: 'day' | 'hour' | 'minute'; count: number } {
  const remainingMs = Date.parse(dueAt) - now.getTime();
  if (remainingMs >= DAY_MS) return { unit: 'day', count: Math.floor(remainingMs / DAY_MS) };
  if (remainingMs >= HOUR_MS) return { unit: 'hour', count: Math.floor(remainingMs / HOUR_MS) };
  return { unit: 'minute', count: Math.ceil(remainingMs / MINUTE_MS) };
}

/** Whether the student has yet to submit it, or the lecturer has submissions to score. */
export function isAssignmentPending({ progress, mySubmission }: Assignment): boolean {
  return progress ? progress.unscoredCount > 0 : !mySubmission;
}

export function sortByDueDate(assignments: Assignment[]): Assignment[] {
  return [...assignments].sort(
    (first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt),
  );
}

/** Orders upcoming assignments by the nearest due date, then past ones by the most recent. */
export function sortAssignments(assignments: Assignment[], now: Date): Assignment[] {
  const ascending = sortByDueDate(assignments);
  return [
    ...ascending.filter(assignment => !isPastDue(assignment, now)),
    ...ascending.filter(assignment => isPastDue(assignment, now)).reverse(),
  ];
}

export function joinRosterWithSubmissions(
  roster: Enrollment[],
  submissions: Submission[],
): StudentSubmission[] {
  const byStudentId = new Map(submissions.map(submission => [submission.studentId, submission]));
  return roster.map(({ student }) => ({
    student,
    submission: byStudentId.get(student.id) ?? null,
  }));
}

export function filterSubmissions(
  rows: StudentSubmission[],
  filter: SubmissionFilter,
): StudentSubmission[] {
  switch (filter) {
    case 'all':
      return rows;
    case 'unscored':
      return rows.filter(({ submission }) => submission?.score === null);
    case 'unsubmitted':
      return rows.filter(({ submission }) => submission === null);
    case 'late':
      return rows.filter(({ submission }) => submission?.late);
  }
}

/** Searches down the roster from `studentId`, and then from its top. */
export function findNextUnscored(
  rows: StudentSubmission[],
  studentId: string,
): StudentSubmission | undefined {
  const index = rows.findIndex(({ student }) => student.id === studentId);
  return filterSubmissions([...rows.slice(index + 1), ...rows.slice(0, index)], 'unscored')[0];
}
