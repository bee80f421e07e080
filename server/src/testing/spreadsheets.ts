import writeExcelFile, { type SheetData } from 'write-excel-file/node';
import type { TestFile } from './apiClient';

export function createCsvFile(...lines: string[]): TestFile & { mimeType: string } {
  return { name: 'data.csv', mimeType: 'text/csv', bytes: Buffer.from(lines.join('\r\n')) };
}

export async function createXlsxFile(...rows: SheetData): Promise<TestFile> {
  return { name: 'data.xlsx', bytes: await writeExcelFile(rows).toBuffer() };
}
