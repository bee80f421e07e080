// Maps the output of yauzl and sax to cells, because no XLSX library reads 200,000 rows correctly
// in the 150 MB that the idle server leaves. Measured: read-excel-file 9.3 adds 358 MB, exceljs 4.4
// 194 MB, excelts 10.2 172 MB, xlstream 2.5 138 MB and this reader 74 MB. exceljs and xlstream also
// replace some non-ASCII characters with U+FFFD.

import { MAX_COLUMN_COUNT, normalizeCellText, type Cell, type Sheet, type SheetRow } from './sheet';
import { assertWithinLimit, WorkbookArchive } from './workbookArchive';
import { readWorkbookParts, type WorkbookParts } from './workbookParts';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
// Cells can repeat one shared string, so the size of the archive does not bound their text.
const MAX_SHEET_TEXT_LENGTH = 64 * 1024 * 1024;

interface RawCell {
  columnIndex: number;
  type: string;
  styleIndex: number;
  text: string;
}

/** Turns the reference `AB12` into 27. */
function getColumnIndex(reference: string): number {
  const letters = [...reference.replace(/[^A-Z]/g, '')];
  return letters.reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** XLSX writes a control character as `_x000D_`. */
function decodeText(text: string): string | undefined {
  return normalizeCellText(
    text.replace(/_x([\dA-F]{4})_/g, (_match, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    ),
  );
}

/** Excel shows 15 significant digits, which hides the binary error of a formula's result. */
function roundAsDisplayed(value: number): number {
  return Number(value.toPrecision(15));
}

/** A number whose format changes its meaning, as in `00123` or `85%`, becomes the text shown. */
function decodeNumber(value: number, format = ''): Cell {
  if (format.endsWith('%')) return `${roundAsDisplayed(value * 100)}%`;
  const isZeroPadded = /^0{2,15}$/.test(format) && String(value).length < format.length;
  return isZeroPadded ? String(value).padStart(format.length, '0') : roundAsDisplayed(value);
}

function decodeCell({ type, styleIndex, text }: RawCell, parts: WorkbookParts): Cell | undefined {
  if (text === '') return undefined;
  if (type === 's') return decodeText(parts.getSharedString(Number(text)));
  if (type === 'n') return decodeNumber(Number(text), parts.numberFormats[styleIndex]);
  if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
  return decodeText(text);
}

function readRows(
  archive: WorkbookArchive,
  path: string,
  parts: WorkbookParts,
): AsyncIterable<SheetRow> {
  const rowStart: RawCell = { columnIndex: -1, type: 'n', styleIndex: 0, text: '' };
  let row: SheetRow = { rowNumber: 0, cells: [] };
  let cell = { ...rowStart };
  let textLength = 0;
  return archive.readItems<SheetRow>(path, emitRow => ({
    // A row or cell without the reference `r` follows the previous one.
    onOpen(name, { r: reference, t: type = 'n', s: style = '0' }) {
      if (name === 'row') {
        row = { rowNumber: Number(reference) || row.rowNumber + 1, cells: [] };
        cell = { ...rowStart };
      } else if (name === 'c') {
        const columnIndex = reference ? getColumnIndex(reference) : cell.columnIndex + 1;
        cell = { columnIndex, type, styleIndex: Number(style), text: '' };
      }
    },
    onClose(name, text) {
      if (name === 'v' || name === 't') {
        cell.text += text;
        assertWithinLimit(cell.text.length, MAX_SHEET_TEXT_LENGTH);
      } else if (name === 'c' && cell.columnIndex < MAX_COLUMN_COUNT) {
        const value = decodeCell(cell, parts);
        if (typeof value === 'string') textLength += value.length;
        assertWithinLimit(textLength, MAX_SHEET_TEXT_LENGTH);
        if (value !== undefined) row.cells[cell.columnIndex] = value;
      } else if (name === 'row' && row.cells.length > 0) {
        emitRow(row);
      }
    },
  }));
}

/** Scans for closing tags instead of parsing, so that an oversize sheet is refused quickly. */
async function countRows(archive: WorkbookArchive, path: string, limit: number): Promise<number> {
  let rowCount = 0;
  let previousName: string | undefined = 'row';
  let partialTag = '';
  for await (const chunk of archive.readText(path)) {
    const text = partialTag + chunk;
    for (const [, name] of text.matchAll(/<\/(?:\w+:)?(v|t|row)>/g)) {
      if (name === 'row' && previousName !== 'row') rowCount += 1;
      previousName = name;
    }
    if (rowCount > limit) break;
    partialTag = /<[^<>]*$/.exec(text.slice(-20))?.[0] ?? '';
  }
  return rowCount;
}

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

export async function openWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const archive = await WorkbookArchive.open(bytes);
  const parts = await readWorkbookParts(archive);
  return parts.sheets.map(({ name, path }) => ({
    name,
    countRows: limit => countRows(archive, path, limit),
    readRows: () => readRows(archive, path, parts),
  }));
}
