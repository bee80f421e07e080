import {
  calculateAttendanceRatePct,
  canEditAttendance,
  toCampusTime,
  type AttendanceMark,
  type AttendanceMarkInput,
  type AttendanceSession,
  type AttendanceSessionInput,
  type AttendanceTotal,
  type Page,
  type PageQuery,
} from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { AppError, createFieldError, requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { assertIsOwnRecord } from '../clientIds';
import {
  assertCanManageSection,
  assertCanReadSection,
  assertCanReadSectionRecord,
  type SectionAccess,
} from '../sections/access';
import {
  insertMarkKeys,
  selectEverEnrolledIds,
  selectMarks,
  selectMarksOfStudents,
  selectStudentCounts,
  upsertMarks,
  type StudentFilter,
} from './markRepository';
import {
  deleteSession,
  findSessionWithCounts,
  insertSession,
  lockSession,
  selectSessions,
} from './sessionRepository';

/** A student sees only that student's own marks. */
function getVisibleStudents({ actor }: MemberContext, access: SectionAccess): StudentFilter {
  return { sectionId: access.sectionId, studentId: access.canManage ? null : actor.id };
}

function assertIsEditable({ actor, now, timezone }: MemberContext, date: string): void {
  if (!canEditAttendance(actor.role, date, toCampusTime(now, timezone).date)) {
    throw new AppError('attendance_locked', `the edit window of date (${date}) has ended`);
  }
}

/** Authorizes a write, and serializes it with the session's other writes. */
async function lockManagedSession(
  transaction: MemberContext,
  sessionId: string,
): Promise<AttendanceSessionInput> {
  const session = requireFound(
    await lockSession(transaction, sessionId),
    `attendance session ${sessionId}`,
  );
  await assertCanManageSection(transaction, session.sectionId);
  return session;
}

/** A dropped enrollment passes, so that one student's removal cannot refuse a queued class list. */
async function assertWereEnrolled(
  context: MemberContext,
  sectionId: string,
  studentIds: string[],
): Promise<void> {
  const enrolledIds = await selectEverEnrolledIds(context, sectionId, studentIds);
  const index = studentIds.findIndex(studentId => !enrolledIds.has(studentId));
  if (index === -1) return;
  const message = `studentId (${studentIds[index]}) is not enrolled in section ${sectionId}`;
  throw createFieldError(`marks.${index}.studentId`, 'not_enrolled', message);
}

export async function listSessions(
  context: MemberContext,
  sectionId: string,
  query: PageQuery,
): Promise<Page<AttendanceSession>> {
  const students = getVisibleStudents(context, await assertCanReadSection(context, sectionId));
  return selectSessions(context, students, query);
}

export async function createSession(
  context: MemberContext,
  input: AttendanceSessionInput,
): Promise<AttendanceSession> {
  await assertCanManageSection(context, input.sectionId);
  return runInTransaction(context, async transaction => {
    const isNew = await insertSession(transaction, input);
    if (isNew) assertIsEditable(transaction, input.date);
    const session = requireFound(
      await findSessionWithCounts(transaction, input),
      `attendance session ${input.id}`,
    );
    assertIsOwnRecord(input.id, session, {
      openedBy: context.actor.id,
      sectionId: input.sectionId,
    });
    return session;
  });
}

export function removeSession(context: MemberContext, sessionId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { date } = await lockManagedSession(transaction, sessionId);
    assertIsEditable(transaction, date);
    await deleteSession(transaction, sessionId);
  });
}

export async function listMarks(
  context: MemberContext,
  sessionId: string,
  query: PageQuery,
): Promise<Page<AttendanceMark>> {
  const access = await assertCanReadSectionRecord(context, 'attendance_sessions', sessionId);
  const students = getVisibleStudents(context, access);
  return selectMarks(context, { ...students, sessionId }, query);
}

/** Returns the current mark of each student in `marks`, which can be a later one than was sent. */
export function saveMarks(
  context: MemberContext,
  sessionId: string,
  marks: AttendanceMarkInput[],
): Promise<Page<AttendanceMark>> {
  const studentIds = marks.map(mark => mark.studentId);
  const idempotencyKeys = marks.map(mark => mark.idempotencyKey);
  return runInTransaction(context, async transaction => {
    const { sectionId, date } = await lockManagedSession(transaction, sessionId);
    const newKeys = await insertMarkKeys(transaction, sessionId, idempotencyKeys);
    const newMarks = marks.filter(mark => newKeys.has(mark.idempotencyKey));
    if (newMarks.length > 0) {
      assertIsEditable(transaction, date);
      await assertWereEnrolled(transaction, sectionId, studentIds);
      await upsertMarks(transaction, sessionId, newMarks);
    }
    const items = await selectMarksOfStudents(transaction, sessionId, studentIds);
    return { items, nextCursor: null };
  });
}

export async function listTotals(
  context: MemberContext,
  sectionId: string,
  query: PageQuery,
): Promise<Page<AttendanceTotal>> {
  const students = getVisibleStudents(context, await assertCanReadSection(context, sectionId));
  const page = await selectStudentCounts(context, students, query);
  return mapPage(page, row => ({ ...row, ratePct: calculateAttendanceRatePct(row.counts) }));
}
