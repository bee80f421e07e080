import type { TestFile } from './apiClient';

export function createCsvFile(...lines: string[]): TestFile & { mimeType: string } {
  return { name: 'data.csv', mimeType: 'text/csv', bytes: Buffer.from(lines.join('\r\n')) };
}
