import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import {
  MAX_COLUMN_COUNT,
  normalizeCellText,
  SpreadsheetError,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t'];
const CHUNK_SIZE_BYTES = 16 * 1024;

/** Yields to the event loop between chunks, so that the server keeps answering. */
async function* readChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    await setImmediate();
  }
}

/** With relax_quotes, csv-parse keeps the quotes of a field that has spaces after the closing one. */
function decodeField(field: string): string | undefined {
  return normalizeCellText(field.replace(/^"([^"]*)" +$/, '$1'));
}

async function* readRows(bytes: Buffer, delimiter: string): AsyncGenerator<SheetRow> {
  const parser = parse({
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ignore_last_delimiters: MAX_COLUMN_COUNT + 1,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
  });
  const records: AsyncIterable<string[]> = Readable.from(readChunks(bytes)).pipe(parser);
  let rowNumber = 0;
  try {
    for await (const record of records) {
      rowNumber += 1;
      const cells = record.slice(0, MAX_COLUMN_COUNT).map(decodeField);
      const cellCount = cells.findLastIndex(cell => cell !== undefined) + 1;
      if (cellCount > 0) yield { rowNumber, cells: cells.slice(0, cellCount) };
    }
  } catch (error) {
    // With the relaxed options, an unclosed quote is the only syntax error.
    if (!(error instanceof CsvError)) throw error;
    throw new SpreadsheetError({ code: 'unclosed_quote', row: parser.info.records + 1 });
  }
}

async function countRows(rows: AsyncIterator<SheetRow>, limit: number): Promise<number> {
  let rowCount = 0;
  while (rowCount <= limit && !(await rows.next()).done) rowCount += 1;
  return rowCount;
}

/** Returns one sheet for each delimiter. The caller uses the one in which it finds its header. */
export function openCsv(bytes: Buffer): Sheet[] {
  // UTF-16 without a byte order mark is valid UTF-8 that is full of NUL.
  if (!isUtf8(bytes) || bytes.includes(0)) throw new SpreadsheetError({ code: 'not_utf8' });
  return DELIMITERS.map(delimiter => ({
    countRows: limit => countRows(readRows(bytes, delimiter), limit),
    readRows: () => readRows(bytes, delimiter),
  }));
}
