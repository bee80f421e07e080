import { XLSX_MIME_TYPE } from '@sivitas/contract';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import { createDownload, type Download } from '../../http/downloads';

export type CellValue = string | number | null;

export interface WorkbookColumn<Row> {
  header: string;
  /** In characters. */
  width: number;
  getValue(row: Row): CellValue;
}

/** A string becomes a text cell, so that Excel neither rounds a long number nor runs a formula. */
function createCell(value: CellValue): Cell {
  return typeof value === 'string' ? { value, type: String, format: '@' } : value;
}

export function createWorkbookFileName(title: string): string {
  return `${title.replace(/[/\\]/g, '-')}.xlsx`;
}

/** `fileName` has no extension. */
export async function createWorkbookDownload<Row>(
  fileName: string,
  columns: WorkbookColumn<Row>[],
  rows: Row[],
): Promise<Download> {
  const headerRow = columns.map(({ header }): Cell => ({
    value: header,
    type: String,
    fontWeight: 'bold',
  }));
  const dataRows = rows.map(row => columns.map(column => createCell(column.getValue(row))));
  const bytes = await writeExcelFile([headerRow, ...dataRows], {
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
  return createDownload(createWorkbookFileName(fileName), XLSX_MIME_TYPE, bytes);
}
