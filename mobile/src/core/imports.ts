import type { ImportKind, ImportOptions, ImportReport } from '@sivitas/contract';
import type { LocalFile } from './deviceServices';

/** The server keeps no file, so saving uploads the previewed file again. */
export interface ImportUpload extends ImportOptions {
  kind: ImportKind;
  file: LocalFile;
}

export type ImportOutcome = 'applied' | 'refused' | 'upToDate' | 'ready';

export interface ReportGroup {
  name: 'errors' | 'updates' | 'creations' | 'skips';
  totalCount: number;
}

export function getImportOutcome(report: ImportReport): ImportOutcome {
  if (report.isApplied) return 'applied';
  if (report.errorCount > 0) return 'refused';
  return report.createdCount + report.updatedCount === 0 ? 'upToDate' : 'ready';
}

/** The report's lists that have entries, starting with the one that most needs a review. */
export function listReportGroups(report: ImportReport): ReportGroup[] {
  const groups: ReportGroup[] = [
    { name: 'errors', totalCount: report.errorCount },
    { name: 'updates', totalCount: report.updatedCount },
    { name: 'skips', totalCount: report.skippedCount },
    { name: 'creations', totalCount: report.createdCount },
  ];
  return groups.filter(({ totalCount }) => totalCount > 0);
}
