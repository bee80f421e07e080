import { termInputSchema, type Term, type TermInput, type TermUpdate } from '@sivitas/contract';
import { assertIsAdmin, runInTransaction, type MemberContext } from '../../context';
import { requireFound } from '../../errors';
import { parseInput } from '../../validation';
import { recordAudit } from '../audit/recording';
import { clearActiveTerm, findTerm, insertTerm, lockTerms, updateTerm } from './repository';

function auditTerm(transaction: MemberContext, after: Term, before?: Term): Promise<void> {
  return recordAudit(transaction, [
    { entityType: 'term', entityId: after.id, entityLabel: after.name, before, after },
  ]);
}

export async function getTerm(context: MemberContext, termId: string): Promise<Term> {
  return requireFound(await findTerm(context, termId), `term ${termId}`);
}

export function createTerm(context: MemberContext, input: TermInput): Promise<Term> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    await lockTerms(transaction);
    const term = await insertTerm(transaction, input);
    await auditTerm(transaction, term);
    return term;
  });
}

export function editTerm(
  context: MemberContext,
  termId: string,
  update: TermUpdate,
): Promise<Term> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    await lockTerms(transaction);
    const before = await getTerm(transaction, termId);
    const input = parseInput(termInputSchema, { ...before, ...update });
    const after = await updateTerm(transaction, { ...before, ...input });
    await auditTerm(transaction, after, before);
    return after;
  });
}

export function activateTerm(context: MemberContext, termId: string): Promise<Term> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    await lockTerms(transaction);
    const before = await getTerm(transaction, termId);
    await clearActiveTerm(transaction);
    const after = await updateTerm(transaction, { ...before, isActive: true });
    await auditTerm(transaction, after, before);
    return after;
  });
}
