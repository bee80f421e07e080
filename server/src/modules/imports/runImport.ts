import {
  MAX_IMPORT_ROW_COUNT,
  type ImportKind,
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
} from '@sivitas/contract';
import { runInTransaction } from '../../context';
import { lockMemberChanges } from '../members/repository';
import { lockAllSections } from '../sections/writeRepository';
import { importCourses } from './importers/courses';
import { importEnrollments } from './importers/enrollments';
import type { ImportContext, ImportRun } from './importers/importer';
import { importMembers } from './importers/members';
import { importSections } from './importers/sections';
import { analyzeTable } from './repository';
import { BATCH_SIZE, readTable } from './table/readTable';
import { ReportBuilder } from './table/reportBuilder';

interface ImportRequest {
  kind: ImportKind;
  bytes: Buffer;
  options: ImportOptions;
  onProgress(progress: ImportProgress): void | Promise<void>;
}

const importerByKind: Record<ImportKind, (run: ImportRun) => Promise<void>> = {
  members: importMembers,
  courses: importCourses,
  sections: importSections,
  enrollments: importEnrollments,
};

/** Rolls back the batches that were written before the file's first error. */
class RefusedImportError extends Error {}

/** Saves the whole file or nothing. A dry run applies the same checks without writing. */
export async function runImport(
  context: ImportContext,
  { kind, bytes, options, onProgress }: ImportRequest,
): Promise<ImportReport> {
  const report = new ReportBuilder(options.dryRun);
  const run: ImportRun = {
    context,
    options,
    report,
    readBatches: columns =>
      readTable({ bytes, columns, maxRowCount: MAX_IMPORT_ROW_COUNT, report, onProgress }),
  };
  if (options.dryRun) {
    await importerByKind[kind](run);
    return report.buildReport();
  }

  try {
    await runInTransaction(context, async transaction => {
      await transaction.database.extendTimeouts();
      await lockMemberChanges(transaction);
      await lockAllSections(transaction);
      await importerByKind[kind]({ ...run, context: transaction });
      if (!report.shouldWrite) throw new RefusedImportError();
      if (report.buildReport().createdCount >= BATCH_SIZE) await analyzeTable(transaction, kind);
    });
  } catch (error) {
    if (!(error instanceof RefusedImportError)) throw error;
  }
  return report.buildReport();
}
