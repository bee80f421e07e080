import type { ImportChange, ImportIssue, ImportReport } from '@sivitas/contract';

const MAX_LISTED_ENTRY_COUNT = 1000;

function appendEntry<Entry>(entries: Entry[], entry: Entry): void {
  if (entries.length < MAX_LISTED_ENTRY_COUNT) entries.push(entry);
}

/** Collects the outcome of each row. */
export class ReportBuilder {
  private readonly missingHeaders = new Set<string>();
  private readonly report: Omit<ImportReport, 'isApplied'> = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCount: 0,
    errorCount: 0,
    creations: [],
    updates: [],
    skips: [],
    errors: [],
    ignoredColumns: [],
    ignoredSheets: [],
  };

  constructor(private readonly isDryRun: boolean) {}

  /** False in a dry run, and from the first error on. */
  get shouldWrite(): boolean {
    return !this.isDryRun && this.report.errorCount === 0;
  }

  addCreation(creation: Omit<ImportChange, 'fields'>): void {
    this.report.createdCount += 1;
    appendEntry(this.report.creations, { ...creation, fields: [] });
  }

  addUpdate(update: ImportChange): void {
    this.report.updatedCount += 1;
    appendEntry(this.report.updates, update);
  }

  addUnchanged(): void {
    this.report.unchangedCount += 1;
  }

  addSkip(issue: ImportIssue): void {
    this.report.skippedCount += 1;
    appendEntry(this.report.skips, issue);
  }

  addError(issue: ImportIssue): void {
    this.report.errorCount += 1;
    appendEntry(this.report.errors, issue);
  }

  /** Reports the column once, however many rows need it. */
  addMissingColumn(header: string): void {
    if (!this.missingHeaders.has(header)) this.addError({ code: 'missing_column', column: header });
    this.missingHeaders.add(header);
  }

  setIgnored(ignored: Pick<ImportReport, 'ignoredColumns' | 'ignoredSheets'>): void {
    Object.assign(this.report, ignored);
  }

  buildReport(): ImportReport {
    const errors = this.report.errors.toSorted(
      (first, second) => (first.row ?? 0) - (second.row ?? 0),
    );
    return { ...this.report, errors, isApplied: this.shouldWrite };
  }
}
