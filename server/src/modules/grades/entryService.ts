import { canManageSection, type GradeEntry } from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { AppError, createFieldError } from '../../errors';
import { recordAudit, type AuditedChange } from '../audit/recording';
import {
  lockComponentSections,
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
