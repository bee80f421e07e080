import type { ImportKind, ImportOptions, ImportReport } from '@sivitas/contract';
import { createInstitutionContext, type Actor, type InstitutionContext } from '../../context';
import type { Job } from '../../infrastructure/jobQueue';
import {
  deleteImportJob,
  findImportJob,
  updateImportOutcome,
  updateImportProgress,
} from './repository';
import { runImport } from './runImport';

interface ImportReference {
  institutionId: string;
  /** Also the id of the upload in file storage. */
  importId: string;
}

interface ImportJobData extends ImportReference {
  actor: Actor;
  kind: ImportKind;
  options: ImportOptions;
}

/** Returns null after a fault. The admin decides whether to retry, so that nothing is saved late. */
async function importStoredFile(
  context: InstitutionContext,
  { importId, actor, kind, options }: ImportJobData,
): Promise<ImportReport | null> {
  try {
    const bytes = await context.fileStorage.readFile(importId);
    return await runImport(
      { ...context, actor },
      {
        kind,
        bytes,
        options,
        onProgress: progress => updateImportProgress(context, importId, progress),
      },
    );
  } catch (error) {
    context.logger.error({ err: error, importId }, 'import failed');
    return null;
  }
}

export const runImportJob: Job<ImportJobData> = {
  name: 'run-import',
  async run(dependencies, data) {
    const context = createInstitutionContext(dependencies, data.institutionId);
    const job = await findImportJob(context, data.importId);
    if (job?.status === 'running') {
      await updateImportOutcome(context, data.importId, await importStoredFile(context, data));
    }
    await context.fileStorage.deleteFile(data.importId);
  },
};

/** A report quotes the file's cells, so it is not kept either. */
export const deleteImportReportJob: Job<ImportReference> = {
  name: 'delete-import-report',
  run: (dependencies, { institutionId, importId }) =>
    deleteImportJob(createInstitutionContext(dependencies, institutionId), importId),
};

export const importJobs: Job[] = [runImportJob, deleteImportReportJob];
