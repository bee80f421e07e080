import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  importKindSchema,
  MAX_FILE_SIZE_BYTES,
  type ImportKind,
  type ImportProgress,
} from '@sivitas/contract';
import { Argument, Command } from 'commander';
import type { InstitutionContext } from '../context';
import { AppError, requireFound } from '../errors';
import { findTermByNameOrId } from '../modules/imports/importers/sectionCatalog';
import { runImport } from '../modules/imports/runImport';
import { selectAllTerms } from '../modules/terms/repository';
import { formatImportReport } from './importReport';
import { runInstitutionCommand } from './runCommand';

const PROGRESS_STEP_PCT = 10;

interface ImportFlags {
  domain: string;
  file: string;
  term?: string;
  dryRun: boolean;
  overrideConflict: boolean;
}

async function readImportFile(path: string): Promise<Buffer> {
  // npm runs scripts in the project's root, and sets INIT_CWD to the operator's directory.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  // `end` is inclusive, so an oversize file yields one byte more than the limit.
  const bytes = await buffer(createReadStream(absolutePath, { end: MAX_FILE_SIZE_BYTES })).catch(
    (cause: unknown) => {
      throw new AppError('validation_failed', `--file (${path}) cannot be read`, {}, { cause });
    },
  );
  if (bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new AppError(
      'file_too_large',
      `--file (${path}) exceeds ${MAX_FILE_SIZE_BYTES / 2 ** 20} MB; split it into smaller files`,
    );
  }
  return bytes;
}

async function getTermId(context: InstitutionContext, name: string): Promise<string> {
  return requireFound(findTermByNameOrId(await selectAllTerms(context), name), `--term (${name})`)
    .id;
}

/** Progress goes to standard error, so that standard output holds only the report. */
function createProgressPrinter(): (progress: ImportProgress) => void {
  let printedStep = 0;
  return ({ processedRowCount, totalRowCount }) => {
    const percentage = Math.floor((100 * processedRowCount) / totalRowCount);
    const step = Math.floor(percentage / PROGRESS_STEP_PCT);
    if (step > printedStep)
      console.error(`Processed ${processedRowCount} of ${totalRowCount} rows (${percentage}%)`);
    printedStep = step;
  };
}

export const importCommand = new Command('import')
  .description('import a CSV or XLSX file: all of it, or nothing if it has an error')
  .addArgument(new Argument('<kind>').choices(importKindSchema.options))
  .requiredOption('--domain <domain>', "the institution's domain")
  .requiredOption(
    '--file <path>',
    'an XLSX workbook or UTF-8 CSV file; docs/import.md lists the columns',
  )
  .option('--dry-run', 'print the report without saving anything', false)
  .option('--term <name>', 'the term of sections and enrollments (default: the active term)')
  .option('--override-conflict', "accept meetings that overlap in a student's schedule", false)
  .action(
    async (kind: ImportKind, { domain, file, term, dryRun, overrideConflict }: ImportFlags) => {
      const bytes = await readImportFile(file);
      await runInstitutionCommand(domain, async context => {
        const termId = term === undefined ? undefined : await getTermId(context, term);
        const report = await runImport(context, {
          kind,
          bytes,
          options: { termId, dryRun, overrideConflict },
          onProgress: createProgressPrinter(),
        });
        console.log(formatImportReport(report));
        if (report.errorCount > 0) process.exitCode = 1;
      });
    },
  );
