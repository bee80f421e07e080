import {
  dateSchema,
  idSchema,
  type Page,
  type PageQuery,
  type Term,
  type TermInput,
} from '@sivitas/contract';
import { z } from 'zod';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';

export const TERM_COLUMNS = `id, name, start_date AS "startDate", end_date AS "endDate",
  is_active AS "isActive"`;

const sortKeySchema = z.tuple([dateSchema, idSchema]);

export async function selectTerms(
  { database, institutionId }: InstitutionContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Term>> {
  const [beforeDate, beforeId] = decodeCursor(cursor, sortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryRows<Term>(
    `SELECT ${TERM_COLUMNS} FROM terms
     WHERE institution_id = $1 AND (start_date, id) < ($2, $3)
     ORDER BY start_date DESC, id DESC
     LIMIT $4`,
    [institutionId, beforeDate, beforeId, limit + 1],
  );
  return createPage(rows, limit, term => [term.startDate, term.id]);
}

export function selectAllTerms({ database, institutionId }: InstitutionContext): Promise<Term[]> {
  return database.queryRows(`SELECT ${TERM_COLUMNS} FROM terms WHERE institution_id = $1`, [
    institutionId,
  ]);
}

export function findTerm(
  { database, institutionId }: InstitutionContext,
  termId: string,
): Promise<Term | undefined> {
  return database.queryFirstRow(
    `SELECT ${TERM_COLUMNS} FROM terms WHERE institution_id = $1 AND id = $2`,
    [institutionId, termId],
  );
}

/** Serializes the transactions that change this institution's terms. */
export async function lockTerms({ database, institutionId }: InstitutionContext): Promise<void> {
  await database.execute(`SELECT pg_advisory_xact_lock(hashtext('terms'), hashtext($1))`, [
    institutionId,
  ]);
}

/** An institution's first term is active, so that exactly one term always is. */
export function insertTerm(
  { database, institutionId }: InstitutionContext,
  { name, startDate, endDate }: TermInput,
): Promise<Term> {
  return database.queryOneRow(
    `INSERT INTO terms (institution_id, name, start_date, end_date, is_active)
     VALUES ($1, $2, $3, $4, NOT EXISTS (SELECT FROM terms WHERE institution_id = $1))
     RETURNING ${TERM_COLUMNS}`,
    [institutionId, name, startDate, endDate],
  );
}

export function updateTerm(
  { database, institutionId }: InstitutionContext,
  { id, name, startDate, endDate, isActive }: Term,
): Promise<Term> {
  return database.queryOneRow(
    `UPDATE terms SET name = $3, start_date = $4, end_date = $5, is_active = $6
     WHERE institution_id = $1 AND id = $2
     RETURNING ${TERM_COLUMNS}`,
    [institutionId, id, name, startDate, endDate, isActive],
  );
}

export async function clearActiveTerm({
  database,
  institutionId,
}: InstitutionContext): Promise<void> {
  await database.execute(
    'UPDATE terms SET is_active = false WHERE institution_id = $1 AND is_active',
    [institutionId],
  );
}
