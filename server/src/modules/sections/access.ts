import { canManageSection } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import {
  findSectionRelation,
  findSectionRelationOfRecord,
  type SectionRecordTable,
  type SectionRelation,
} from './accessRepository';

export interface SectionAccess extends SectionRelation {
  sectionId: string;
  /** Whether the actor teaches the section or is an admin. */
  canManage: boolean;
}

/** Admits the section's actively enrolled students, its lecturer and admins. */
export function requireSectionAccess(
  { actor }: MemberContext,
  sectionId: string,
  relation: SectionRelation,
): SectionAccess {
  const canManage = canManageSection(actor, relation.lecturerId);
  if (!canManage && !relation.isEnrolled) {
    throw new AppError('forbidden', `member ${actor.id} is not in section ${sectionId}`);
  }
  return { ...relation, sectionId, canManage };
}

/** Loads the actor's relation to the section and applies `requireSectionAccess`. */
export async function assertCanReadSection(
  context: MemberContext,
  sectionId: string,
): Promise<SectionAccess> {
  const relation = requireFound(
    await findSectionRelation(context, sectionId),
    `section ${sectionId}`,
  );
  return requireSectionAccess(context, sectionId, relation);
}

/** Like `assertCanReadSection` for the section that `recordId` belongs to, in one round trip. */
export async function assertCanReadSectionRecord(
  context: MemberContext,
  table: SectionRecordTable,
  recordId: string,
): Promise<SectionAccess> {
  const relation = requireFound(
    await findSectionRelationOfRecord(context, table, recordId),
    `record ${recordId} of ${table}`,
  );
  return requireSectionAccess(context, relation.sectionId, relation);
}

/** Admits the section's lecturer and admins. */
export async function assertCanManageSection(
  context: MemberContext,
  sectionId: string,
): Promise<SectionAccess> {
  const access = await assertCanReadSection(context, sectionId);
  if (!access.canManage) {
    throw new AppError(
      'forbidden',
      `member ${context.actor.id} does not teach section ${sectionId}`,
    );
  }
  return access;
}
