import {
  englishImportIssueMessages,
  type ImportChange,
  type ImportIssue,
  type ImportReport,
  type ImportValue,
} from '@sivitas/contract';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MAX_PRINTED_CREATION_COUNT = 20;

function formatIssue(issue: ImportIssue): string {
  const location = [issue.row && `row ${issue.row}`, issue.column && `column ${issue.column}`]
    .filter(Boolean)
    .join(', ');
  const message = englishImportIssueMessages[issue.code].replace(
    /{{(\w+)}}/g,
    (_match, field: string) => String(Reflect.get(issue, field)),
  );
  return location ? `${location}: ${message}` : message;
}

function formatValue(value: ImportValue): string {
  if (!Array.isArray(value)) return JSON.stringify(value);
  const meetings = value.map(({ weekday, start, end, room }) =>
    `${WEEKDAY_NAMES[weekday - 1]} ${start}-${end} ${room}`.trim(),
  );
  return `[${meetings.join(', ')}]`;
}

function formatChange({ row, name, identifier, fields }: ImportChange): string {
  const differences = fields.map(
    ({ column, from, to }) => `${column} ${formatValue(from)} -> ${formatValue(to)}`,
  );
  return [`row ${row}: ${name} (${identifier})`, ...differences].join('; ');
}

function formatList(title: string, lines: string[], totalCount = lines.length): string[] {
  if (totalCount === 0) return [];
  const remainder = totalCount > lines.length ? [`and ${totalCount - lines.length} more`] : [];
  return [`${title}:`, ...[...lines, ...remainder].map(line => `  ${line}`)];
}

function formatOutcome({ isApplied, errors }: ImportReport): string {
  if (isApplied) return 'The import is complete.';
  if (errors.length === 0) return 'Dry run: nothing was saved.';
  return errors.some(({ code }) => code === 'schedule_conflict')
    ? 'Nothing was imported. Correct the file, or accept the overlaps with --override-conflict.'
    : 'Nothing was imported. Correct the file and run the command again.';
}

export function formatImportReport(report: ImportReport): string {
  const { createdCount, updatedCount, unchangedCount, skippedCount, errorCount } = report;
  const creations = report.creations.slice(0, MAX_PRINTED_CREATION_COUNT);
  const lines = [
    ...formatList('Ignored sheets', report.ignoredSheets),
    ...formatList('Ignored columns', report.ignoredColumns),
    ...formatList(
      report.isApplied ? 'Created' : 'Would be created',
      creations.map(formatChange),
      createdCount,
    ),
    ...formatList(
      report.isApplied ? 'Changed' : 'Would be changed',
      report.updates.map(formatChange),
      updatedCount,
    ),
    ...formatList('Skipped', report.skips.map(formatIssue), skippedCount),
    ...formatList('Errors', report.errors.map(formatIssue), errorCount),
    `${report.isApplied ? 'Result' : 'Preview'}: ${createdCount} new, ${updatedCount} changed, ${unchangedCount} unchanged, ${skippedCount} skipped, ${errorCount} invalid`,
    formatOutcome(report),
  ];
  // A cell must not send control sequences to the operator's terminal.
  return lines.map(line => line.replace(/\p{Cc}/gu, ' ')).join('\n');
}
