import { memberInputSchema, type MemberInput, type MemberUpdate } from '@sivitas/contract';
import { releaseFutureSeats } from '../../activities/seats';
import {
  applyMemberChanges,
  createMembers,
  listRefusedChanges,
  type MemberChange,
} from '../../members/changes';
import type { MemberRow } from '../../members/repository';
import { memberColumns, STUDENT_NUMBER_HEADERS, type MemberField } from '../columns';
import { parseBoolean, parseRole } from '../table/cellValues';
import { normalizeLabel } from '../table/header';
import type { ImportRow } from '../table/importRow';
import { splitIntoBatches, type ImportRun } from './importer';
import { lockMembers, selectMembersBy } from './memberRepository';

type Row = ImportRow<MemberField>;

interface MemberEntry {
  row: Row;
  values: MemberUpdate;
}

interface PlannedChange extends MemberChange {
  row: Row;
}

const UPDATABLE_FIELDS = ['fullName', 'email', 'unit', 'active'] as const;
const STUDENT_NUMBER_LABELS = STUDENT_NUMBER_HEADERS.map(normalizeLabel);

function readValues(row: Row): MemberUpdate {
  const { shape } = memberInputSchema;
  row.requireValues('memberNumber');
  return {
    memberNumber: row.readIdentifier('memberNumber', shape.memberNumber),
    fullName: row.readText('fullName', shape.fullName),
    email: row.readText('email', shape.email),
    role: row.readValue('role', parseRole, 'invalid_role'),
    unit: row.readText('unit', shape.unit),
    active: row.readValue('active', parseBoolean, 'invalid_boolean'),
    canOrganize: row.readValue('canOrganize', parseBoolean, 'invalid_boolean'),
  };
}

/** A file with a student number column and no role column lists students. */
function isStudentList(row: Row): boolean {
  return (
    !row.hasColumn('role') &&
    STUDENT_NUMBER_LABELS.includes(normalizeLabel(row.getHeader('memberNumber')))
  );
}

function planCreation({ report }: ImportRun, { row, values }: MemberEntry): MemberInput[] {
  const { memberNumber, fullName, email, unit = '' } = values;
  const role = isStudentList(row) ? 'student' : values.role;
  row.requireValues('fullName', 'email');
  if (!role) row.requireValues('role');
  if (row.hasErrors || !memberNumber || !fullName || !email || !role) return [];
  report.addCreation({ row: row.rowNumber, name: fullName, identifier: memberNumber });
  return [{ ...values, memberNumber, fullName, email, role, unit }];
}

/** Reports what an old file must not undo, and returns whether there was any. */
function reportSkips({ row, values }: MemberEntry, member: MemberRow): boolean {
  const details = { name: member.fullName };
  const permissionFields = (['role', 'canOrganize'] as const).filter(
    field => values[field] !== undefined && values[field] !== member[field],
  );
  for (const field of permissionFields) row.addSkip(field, 'role_change', details);
  const isReactivation = !member.active && values.active !== false;
  if (isReactivation) row.addSkip('active', 'reactivation', details);
  return isReactivation || permissionFields.length > 0;
}

function planChange({ report }: ImportRun, entry: MemberEntry, before: MemberRow): PlannedChange[] {
  const { row, values } = entry;
  if (row.hasErrors) return [];
  const hasSkips = reportSkips(entry, before);
  const after = {
    ...before,
    fullName: values.fullName ?? before.fullName,
    email: values.email ?? before.email,
    unit: values.unit ?? before.unit,
    active: before.active && values.active !== false,
  };
  const fields = UPDATABLE_FIELDS.flatMap(field =>
    row.describeChange(field, before[field], after[field]),
  );
  if (fields.length === 0) {
    if (!hasSkips) report.addUnchanged();
    return [];
  }
  report.addUpdate({
    row: row.rowNumber,
    name: after.fullName,
    identifier: after.memberNumber,
    fields,
  });
  return [{ row, before, after }];
}

async function planBatch(
  run: ImportRun,
  entries: MemberEntry[],
): Promise<{ creations: MemberInput[]; changes: PlannedChange[] }> {
  const numbers = entries.map(({ values }) => values.memberNumber);
  const memberByNumber = await selectMembersBy(run.context, 'member_number', numbers);
  const newEmails = entries
    .filter(({ values }) => values.email !== memberByNumber.get(values.memberNumber)?.email)
    .map(({ values }) => values.email);
  const ownerByEmail = await selectMembersBy(run.context, 'email', newEmails);

  const creations: MemberInput[] = [];
  const changes: PlannedChange[] = [];
  for (const entry of entries) {
    const member = memberByNumber.get(entry.values.memberNumber);
    const owner = ownerByEmail.get(entry.values.email);
    if (owner && owner.id !== member?.id) {
      entry.row.addError('email', 'email_taken', {
        name: `${owner.fullName} (${owner.memberNumber})`,
      });
    }
    if (member) changes.push(...planChange(run, entry, member));
    else creations.push(...planCreation(run, entry));
  }
  return { creations, changes };
}

function toUpdate({ before, after }: MemberChange): MemberUpdate {
  const changedFields = UPDATABLE_FIELDS.filter(field => before[field] !== after[field]);
  return Object.fromEntries(changedFields.map(field => [field, after[field]]));
}

/** Reads the members again under a row lock, because a sign-in or profile edit can intervene. */
async function saveUpdates(
  { context }: ImportRun,
  updateById: Map<string, MemberUpdate>,
): Promise<void> {
  const memberIds = [...updateById.keys()].sort();
  // A deactivation locks activities. To avoid a deadlock with a registration, members come first.
  for await (const ids of splitIntoBatches(memberIds)) await lockMembers(context, ids);
  // Batch by batch, a freed seat could go to a member whom a later batch deactivates.
  const deactivatedIds = memberIds.filter(id => updateById.get(id)?.active === false);
  await releaseFutureSeats(context, deactivatedIds);
  for await (const ids of splitIntoBatches(memberIds)) {
    const members = await lockMembers(context, ids);
    await applyMemberChanges(
      context,
      members.map(before => ({ before, after: { ...before, ...updateById.get(before.id) } })),
    );
  }
}

export async function importMembers(run: ImportRun): Promise<void> {
  const { context, report } = run;
  const rowNumberByMemberNumber = new Map<string, number>();
  const rowNumberByEmail = new Map<string, number>();
  const updateById = new Map<string, MemberUpdate>();
  // Whether an active admin remains depends on the whole file.
  const adminChanges: PlannedChange[] = [];

  for await (const rows of run.readBatches(memberColumns)) {
    const entries = rows.map(row => ({ row, values: readValues(row) }));
    for (const { row, values } of entries) {
      row.requireUnique(
        'memberNumber',
        values.memberNumber?.toLowerCase(),
        rowNumberByMemberNumber,
      );
      row.requireUnique('email', values.email, rowNumberByEmail);
    }
    const identifiedEntries = entries.filter(({ values }) => values.memberNumber);
    const { creations, changes } = await planBatch(run, identifiedEntries);
    adminChanges.push(...changes.filter(({ before }) => before.role === 'admin'));
    for (const change of changes) updateById.set(change.before.id, toUpdate(change));
    if (report.shouldWrite) await createMembers(context, creations);
  }

  for (const { memberId } of await listRefusedChanges(context, adminChanges)) {
    const change = adminChanges.find(({ before }) => before.id === memberId);
    change?.row.addError('active', 'active_admin_required');
  }
  if (report.shouldWrite) await saveUpdates(run, updateById);
}
