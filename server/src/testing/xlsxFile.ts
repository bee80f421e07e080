import writeExcelFile, { type SheetData } from 'write-excel-file/node';
import type { TestFile } from './apiClient';

export async function createXlsxFile(...rows: SheetData): Promise<TestFile> {
  return { name: 'data.xlsx', bytes: await writeExcelFile(rows).toBuffer() };
}
