import type { ImportJob, ImportKind, ImportProgress, ImportReport } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';

const JOB_COLUMNS = `id, status, processed_row_count AS "processedRowCount",
  total_row_count AS "totalRowCount", report`;

export function insertImportJob(
  { database, institutionId }: InstitutionContext,
  importId: string,
): Promise<ImportJob> {
  return database.queryOneRow(
    `INSERT INTO import_jobs (institution_id, id) VALUES ($1, $2) RETURNING ${JOB_COLUMNS}`,
    [institutionId, importId],
  );
}

export function findImportJob(
  { database, institutionId }: InstitutionContext,
  importId: string,
): Promise<ImportJob | undefined> {
  return database.queryFirstRow(
    `SELECT ${JOB_COLUMNS} FROM import_jobs WHERE institution_id = $1 AND id = $2`,
    [institutionId, importId],
  );
}

export async function updateImportProgress(
  { database, institutionId }: InstitutionContext,
  importId: string,
  { processedRowCount, totalRowCount }: ImportProgress,
): Promise<void> {
  await database.execute(
    `UPDATE import_jobs SET processed_row_count = $3, total_row_count = $4
     WHERE institution_id = $1 AND id = $2`,
    [institutionId, importId, processedRowCount, totalRowCount],
  );
}

/** A null `report` marks the job as failed. */
export async function updateImportOutcome(
  { database, institutionId }: InstitutionContext,
  importId: string,
  report: ImportReport | null,
): Promise<void> {
  await database.execute(
    'UPDATE import_jobs SET status = $3, report = $4 WHERE institution_id = $1 AND id = $2',
    [institutionId, importId, report ? 'finished' : 'failed', report],
  );
}

export async function deleteImportJob(
  { database, institutionId }: InstitutionContext,
  importId: string,
): Promise<void> {
  await database.execute('DELETE FROM import_jobs WHERE institution_id = $1 AND id = $2', [
    institutionId,
    importId,
  ]);
}

/** Refreshes the planner's statistics, which the next import needs before autovacuum would run. */
export async function analyzeTable(
  { database }: InstitutionContext,
  table: ImportKind,
): Promise<void> {
  await database.queryUnprepared(`ANALYZE (SKIP_LOCKED) ${table}`);
}
