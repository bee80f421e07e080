import {
  findStudentRefusal,
  type Enrollment,
  type EnrollmentInput,
  type Page,
  type PageQuery,
  type Section,
} from '@sivitas/contract';
import { assertIsAdmin, runInTransaction, type MemberContext } from '../../context';
import { AppError, createFieldError, requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { recordAudit, type AuditedChange } from '../audit/recording';
import { lockMember } from '../members/repository';
import { attachPhotoUrl } from '../members/summary';
import { assertCanManageSection } from '../sections/access';
import { assertNoScheduleConflict } from '../sections/scheduleConflicts';
import { getLockedSection } from '../sections/writeService';
import {
  findEnrollment,
  findStudentEnrollment,
  selectActiveEnrollments,
  upsertEnrollment,
  type EnrollmentRow,
} from './repository';

function toEnrollment(context: MemberContext, row: EnrollmentRow): Enrollment {
  return { ...row, student: attachPhotoUrl(context, row.student) };
}

export function toEnrollmentAuditEntity(
  enrollmentId: string,
  studentName: string,
  section: Pick<Section, 'courseTitle' | 'name'>,
): AuditedChange {
  const entityLabel = `${studentName} · ${section.courseTitle} ${section.name}`;
  return { entityType: 'enrollment', entityId: enrollmentId, entityLabel };
}

function auditEnrollment(
  transaction: MemberContext,
  section: Section,
  after: EnrollmentRow,
  before?: EnrollmentRow,
): Promise<void> {
  const entity = toEnrollmentAuditEntity(after.id, after.student.fullName, section);
  return recordAudit(transaction, [{ ...entity, before, after }]);
}

export async function listEnrollments(
  context: MemberContext,
  sectionId: string,
  query: PageQuery,
): Promise<Page<Enrollment>> {
  await assertCanManageSection(context, sectionId);
  const page = await selectActiveEnrollments(context, sectionId, query);
  return mapPage(page, row => toEnrollment(context, row));
}

/** Returns an enrollment that is already active unchanged, so that a retry is safe. */
export function createEnrollment(
  context: MemberContext,
  input: EnrollmentInput,
): Promise<Enrollment> {
  assertIsAdmin(context);
  const { sectionId, studentId } = input;
  return runInTransaction(context, async transaction => {
    // The section's lock serializes the capacity check, and the student's the overlap check.
    const section = await getLockedSection(transaction, sectionId);
    const student = requireFound(await lockMember(transaction, studentId), `member ${studentId}`);
    const before = await findStudentEnrollment(transaction, input);
    if (before?.status === 'active') return toEnrollment(transaction, before);

    const refusal = findStudentRefusal(student);
    if (refusal) {
      throw createFieldError('studentId', refusal, `member ${studentId} must be an active student`);
    }
    if (section.enrollmentCount >= section.capacity) {
      throw new AppError(
        'section_full',
        `section ${sectionId} is at capacity (${section.capacity})`,
      );
    }
    if (!input.overrideConflict) await assertNoScheduleConflict(transaction, section, [studentId]);

    const after = await upsertEnrollment(transaction, { sectionId, studentId, status: 'active' });
    await auditEnrollment(transaction, section, after, before);
    return toEnrollment(transaction, after);
  });
}

export async function dropEnrollment(context: MemberContext, enrollmentId: string): Promise<void> {
  assertIsAdmin(context);
  const { sectionId, studentId } = requireFound(
    await findEnrollment(context, enrollmentId),
    `enrollment ${enrollmentId}`,
  );
  await runInTransaction(context, async transaction => {
    const section = await getLockedSection(transaction, sectionId);
    // The status is read under the lock, so that concurrent drops free one seat.
    const before = await findEnrollment(transaction, enrollmentId);
    if (before?.status !== 'active') return;
    const after = await upsertEnrollment(transaction, { sectionId, studentId, status: 'dropped' });
    await auditEnrollment(transaction, section, after, before);
  });
}
