import type { ImportProgress } from '@sivitas/contract';
import { openCsv } from '../../../infrastructure/spreadsheets/readCsv';
import { isZipArchive, openWorkbook } from '../../../infrastructure/spreadsheets/readWorkbook';
import { SpreadsheetError, type Sheet } from '../../../infrastructure/spreadsheets/sheet';
import { matchHeader, type ColumnDefinition, type Header } from './header';
import { ImportRow } from './importRow';
import type { ReportBuilder } from './reportBuilder';

export const BATCH_SIZE = 500;
const MAX_TITLE_ROW_COUNT = 30;

interface TableRequest<Field extends string> {
  bytes: Buffer;
  columns: ColumnDefinition<Field>[];
  maxRowCount: number;
  report: ReportBuilder;
  onProgress?(progress: ImportProgress): void | Promise<void>;
}

interface Table<Field extends string> {
  sheet: Sheet;
  header: Header<Field>;
  /** The header and the filled rows above it. */
  leadingRowCount: number;
}

/** Returns the first row that is a complete header, or else the row that comes closest. */
async function findTable<Field extends string>(
  sheets: Sheet[],
  columns: ColumnDefinition<Field>[],
): Promise<Table<Field>> {
  let closest: Table<Field> | undefined;
  for (const sheet of sheets) {
    let leadingRowCount = 0;
    for await (const row of sheet.readRows()) {
      leadingRowCount += 1;
      const table = { sheet, header: matchHeader(row, columns), leadingRowCount };
      const matchCount = table.header.columnsByField.size;
      // A single match can be a caption in the title, such as "Kode MK" beside its value.
      if (table.header.missingKeyHeaders.length === 0 && matchCount > 1) return table;
      if (!closest || matchCount > closest.header.columnsByField.size) closest = table;
      if (leadingRowCount > MAX_TITLE_ROW_COUNT) break;
    }
  }
  if (!closest) throw new SpreadsheetError({ code: 'no_rows' });
  return closest;
}

async function* readDataRows<Field extends string>(
  { sheet, header, leadingRowCount }: Table<Field>,
  { maxRowCount, report, onProgress }: TableRequest<Field>,
): AsyncGenerator<ImportRow<Field>[]> {
  const totalRowCount = (await sheet.countRows(maxRowCount + leadingRowCount)) - leadingRowCount;
  const tooManyRowsError = new SpreadsheetError({ code: 'too_many_rows', limit: maxRowCount });
  if (totalRowCount > maxRowCount) throw tooManyRowsError;

  const usedColumns = [...header.columnsByField.values()].flat();
  const isDelimitedText = sheet.name === undefined;
  const batch: ImportRow<Field>[] = [];
  let processedRowCount = 0;
  for await (const row of sheet.readRows()) {
    // A printed report repeats its header on each page.
    const isHeader = usedColumns.every(column => row.cells[column.index] === column.header);
    if (row.rowNumber <= header.rowNumber || isHeader) continue;
    processedRowCount += 1;
    if (processedRowCount > maxRowCount) throw tooManyRowsError;

    if (isDelimitedText && row.cells.length > header.columnCount) {
      report.addError({ code: 'extra_cells', row: row.rowNumber });
    } else {
      batch.push(new ImportRow(row, header, report));
    }
    if (batch.length === BATCH_SIZE) {
      yield batch.splice(0);
      await onProgress?.({ processedRowCount, totalRowCount });
    }
  }
  if (processedRowCount === 0) throw new SpreadsheetError({ code: 'no_rows' });
  yield batch;
  await onProgress?.({ processedRowCount, totalRowCount: processedRowCount });
}

/** Streams the data rows of a CSV or XLSX file in batches. Faults of the file go to `report`. */
export async function* readTable<Field extends string>(
  request: TableRequest<Field>,
): AsyncGenerator<ImportRow<Field>[]> {
  const { bytes, columns, report } = request;
  try {
    const sheets = isZipArchive(bytes) ? await openWorkbook(bytes) : openCsv(bytes);
    const table = await findTable(sheets, columns);
    const { rowNumber, ignoredHeaders, missingKeyHeaders, duplicateHeaders } = table.header;
    report.setIgnored({
      ignoredColumns: ignoredHeaders,
      ignoredSheets: sheets
        .filter(sheet => sheet !== table.sheet)
        .flatMap(({ name }) => name ?? []),
    });
    for (const column of duplicateHeaders)
      report.addError({ code: 'duplicate_column', row: rowNumber, column });
    for (const column of missingKeyHeaders) report.addMissingColumn(column);
    if (missingKeyHeaders.length === 0) yield* readDataRows(table, request);
  } catch (error) {
    if (!(error instanceof SpreadsheetError)) throw error;
    report.addError(error.issue);
  }
}
