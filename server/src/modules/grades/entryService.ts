import { canManageSection, type GradeEntry } from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { AppError, createFieldError } from '../../errors';
import { recordAudit, type AuditedChange } from '../audit/recording';
import {
  lockComponentSections,
  selectComponentEntries,
  selectResolvedEntries,
  upsertEntries,
  type ResolvedEntry,
} from './entryRepository';

async function resolveEntries(
  transaction: MemberContext,
  entries: GradeEntry[],
): Promise<ResolvedEntry[]> {
  const resolvedEntries = await selectResolvedEntries(transaction, entries);
  if (resolvedEntries.length < entries.length) {
    throw new AppError('not_found', 'a componentId or studentId in entries does not exist');
  }
  const unenrolledIndex = resolvedEntries.findIndex(entry => !entry.isEnrolled);
  if (unenrolledIndex !== -1) {
    const field = `entries.${unenrolledIndex}.studentId`;
    throw createFieldError(field, 'not_enrolled', `${field} must have an active enrollment`);
  }
  return resolvedEntries;
}

function toAuditedChange({ studentId, label, previousScore, score }: ResolvedEntry): AuditedChange {
  return {
    entityType: 'grade',
    entityId: studentId,
    entityLabel: label,
    before: { score: previousScore },
    after: { score },
  };
}

/** Saves all of `entries` or none. Each must name a distinct pair of component and student. */
export function saveGradeEntries(context: MemberContext, entries: GradeEntry[]): Promise<void> {
  const { actor } = context;
  const componentIds = [...new Set(entries.map(({ componentId }) => componentId))];
  return runInTransaction(context, async transaction => {
    for (const { id, lecturerId } of await lockComponentSections(transaction, componentIds)) {
      if (!canManageSection(actor, lecturerId)) {
        throw new AppError('forbidden', `member ${actor.id} does not teach section ${id}`);
      }
    }
    const resolvedEntries = await resolveEntries(transaction, entries);
    const changes = resolvedEntries.filter(entry => entry.score !== entry.previousScore);
    await upsertEntries(transaction, changes);
    const publishedChanges = changes.filter(entry => entry.gradesPublished);
    await recordAudit(transaction, publishedChanges.map(toAuditedChange));
  });
}

/**
 * Call with the section locked, before deleting `componentIds`. An enrolled student's score refuses
 * the deletion. A dropped student's does not, because the gradebook has no row in which to clear it:
 * it is cleared here, and the audit log keeps its value.
 */
export async function clearRemovedComponents(
  transaction: MemberContext,
  componentIds: string[],
): Promise<void> {
  const storedEntries = await selectComponentEntries(transaction, componentIds);
  if (storedEntries.length === 0) return;

  const changes = await selectResolvedEntries(
    transaction,
    storedEntries.map(entry => ({ ...entry, score: null })),
  );
  const scoreCount = changes.filter(entry => entry.isEnrolled).length;
  if (scoreCount > 0) {
    throw new AppError('component_has_scores', `the omitted components have ${scoreCount} scores`);
  }
  await upsertEntries(transaction, changes);
  await recordAudit(transaction, changes.map(toAuditedChange));
}
