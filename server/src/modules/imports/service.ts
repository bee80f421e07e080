import { randomUUID } from 'node:crypto';
import {
  importOptionsSchema,
  importTemplateHeaders,
  type ImportJob,
  type ImportKind,
  type Language,
} from '@sivitas/contract';
import { addHours } from 'date-fns/addHours';
import { assertIsAdmin, enqueueJob, runInTransaction, type MemberContext } from '../../context';
import { requireFound } from '../../errors';
import type { Download } from '../../http/downloads';
import { readUpload } from '../../http/multipart';
import { createWorkbookDownload } from '../../infrastructure/spreadsheets/writeWorkbook';
import { parseInput } from '../../validation';
import { scheduleFileCleanup } from '../files/cleanup';
import { getTerm } from '../terms/service';
import { deleteImportReportJob, runImportJob } from './jobs';
import { findImportJob, insertImportJob } from './repository';

const REPORT_RETENTION_HOURS = 24;

export function createImportTemplate(
  context: MemberContext,
  kind: ImportKind,
  language: Language,
): Download {
  assertIsAdmin(context);
  const columns = importTemplateHeaders[kind][language].map(header => ({
    header,
    width: 24,
    isText: true,
    getValue: () => null,
  }));
  return createWorkbookDownload(kind, columns, []);
}

/** Stores the upload for a background job, because a large file outlasts a request's timeout. */
export async function startImport(
  context: MemberContext,
  kind: ImportKind,
  request: Request,
): Promise<ImportJob> {
  assertIsAdmin(context);
  const { institutionId, actor, fileStorage, now } = context;
  const importId = randomUUID();
  await scheduleFileCleanup(context, [importId]);
  try {
    const { fields } = await readUpload(request, content =>
      fileStorage.writeFile(importId, content),
    );
    const options = parseInput(importOptionsSchema, fields);
    if (options.termId) await getTerm(context, options.termId);
    return await runInTransaction(context, async transaction => {
      const reference = { institutionId, importId };
      await enqueueJob(transaction, runImportJob, { ...reference, actor, kind, options });
      await enqueueJob(
        transaction,
        deleteImportReportJob,
        reference,
        addHours(now, REPORT_RETENTION_HOURS),
      );
      return insertImportJob(transaction, importId);
    });
  } catch (error) {
    await fileStorage.deleteFile(importId);
    throw error;
  }
}

export async function getImportJob(context: MemberContext, importId: string): Promise<ImportJob> {
  assertIsAdmin(context);
  return requireFound(await findImportJob(context, importId), `import ${importId}`);
}
