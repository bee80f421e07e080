import { isDeepStrictEqual } from 'node:util';
import {
  findLecturerRefusal,
  type SectionDetail,
  type SectionInput,
  type SectionUpdate,
} from '@sivitas/contract';
import { assertIsAdmin, runInTransaction, type MemberContext } from '../../context';
import { AppError, createFieldError, requireFound } from '../../errors';
import { recordAudit, type AuditedChange } from '../audit/recording';
import { assertCapacityCovers } from '../capacity';
import { deleteFiles } from '../files/service';
import { lockMember } from '../members/repository';
import { getSection } from './readService';
import { assertNoScheduleConflict } from './scheduleConflicts';
import {
  deleteSection,
  insertSection,
  lockEnrolledStudents,
  lockSection,
  lockSectionContent,
  selectSectionContent,
  updateSection,
} from './writeRepository';

export function toSectionAuditEntity({
  id,
  courseTitle,
  name,
}: Pick<SectionDetail, 'id' | 'courseTitle' | 'name'>): AuditedChange {
  return { entityType: 'section', entityId: id, entityLabel: `${courseTitle} ${name}` };
}

/** The lock keeps the member's role unchanged until the transaction commits. */
async function assertCanTeach(transaction: MemberContext, lecturerId: string): Promise<void> {
  const member = requireFound(await lockMember(transaction, lecturerId), `member ${lecturerId}`);
  const refusal = findLecturerRefusal(member);
  if (refusal) {
    throw createFieldError(
      'lecturerId',
      refusal,
      `member ${lecturerId} must be an active lecturer or admin`,
    );
  }
}

async function assertNoNewConflict(
  transaction: MemberContext,
  before: SectionDetail,
  edited: SectionDetail,
): Promise<void> {
  const previousMeetings = edited.termId === before.termId ? before.meetings : [];
  if (isDeepStrictEqual(edited.meetings, previousMeetings)) return;
  const studentIds = await lockEnrolledStudents(transaction, edited.id);
  await assertNoScheduleConflict(transaction, edited, studentIds, previousMeetings);
}

export async function getLockedSection(
  transaction: MemberContext,
  sectionId: string,
): Promise<SectionDetail> {
  await lockSection(transaction, sectionId);
  return getSection(transaction, sectionId);
}

export function createSection(context: MemberContext, input: SectionInput): Promise<SectionDetail> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    await assertCanTeach(transaction, input.lecturerId);
    const { id } = await insertSection(transaction, input);
    const section = await getSection(transaction, id);
    await recordAudit(transaction, [{ ...toSectionAuditEntity(section), after: section }]);
    return section;
  });
}

export function editSection(
  context: MemberContext,
  sectionId: string,
  { overrideConflict, ...update }: SectionUpdate,
): Promise<SectionDetail> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    const before = await getLockedSection(transaction, sectionId);
    const edited = { ...before, ...update };
    assertCapacityCovers(edited.capacity, edited.enrollmentCount);
    if (edited.lecturerId !== before.lecturerId) {
      await assertCanTeach(transaction, edited.lecturerId);
    }
    if (!overrideConflict) await assertNoNewConflict(transaction, before, edited);

    await updateSection(transaction, sectionId, edited);
    const after = await getSection(transaction, sectionId);
    await recordAudit(transaction, [{ ...toSectionAuditEntity(after), before, after }]);
    return after;
  });
}

export function removeSection(
  context: MemberContext,
  sectionId: string,
  { confirm }: { confirm?: boolean },
): Promise<void> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    await lockSectionContent(transaction, sectionId);
    const section = await getSection(transaction, sectionId);
    const { hasGrades, fileIds, ...counts } = await selectSectionContent(transaction, sectionId);
    if (hasGrades) {
      throw new AppError('section_has_grades', `section ${sectionId} has grade entries`);
    }
    if (!confirm && Object.values(counts).some(count => count > 0)) {
      const message = `section ${sectionId} has submissions, marks or posts; repeat with confirm=true`;
      throw new AppError('confirmation_required', message, counts);
    }
    await deleteSection(transaction, sectionId);
    await deleteFiles(transaction, fileIds);
    await recordAudit(transaction, [{ ...toSectionAuditEntity(section), before: section }]);
  });
}
