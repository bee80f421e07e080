import type { ImportIssue } from '@sivitas/contract';

/** Later columns are not read, which bounds the memory of a row. */
export const MAX_COLUMN_COUNT = 256;

/** Only a workbook's numeric cells are numbers. */
export type Cell = string | number;

export interface SheetRow {
  /** Starts at 1, as in a spreadsheet program. */
  rowNumber: number;
  /** By column index. A blank cell is undefined, and the last cell is never blank. */
  cells: (Cell | undefined)[];
}

/** Both methods stream from the start of the sheet, and skip blank rows. */
export interface Sheet {
  /** Absent for delimited text. */
  name?: string;
  /** May stop counting once the count exceeds `limit`. */
  countRows(limit: number): Promise<number>;
  readRows(): AsyncIterable<SheetRow>;
}

/** A fault of the file that ends the reading. */
export class SpreadsheetError extends Error {
  constructor(
    readonly issue: ImportIssue,
    options?: ErrorOptions,
  ) {
    super(`spreadsheet was refused with ${issue.code}`, options);
  }
}

/** Registrars write a dash for no value, and database exports write NULL. */
const BLANK_TEXTS = ['', '-', '–', 'NULL'];

/** Collapses white space and drops zero-width characters. Blank text becomes undefined. */
export function normalizeCellText(text: string): string | undefined {
  const normalized = text
    .replace(/[\u200B\u200E\u200F\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
  return BLANK_TEXTS.includes(normalized) ? undefined : normalized;
}
