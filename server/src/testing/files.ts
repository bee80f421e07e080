import type { TestFile } from './apiClient';

const PDF_CONTENT = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >> endobj
trailer << /Root 1 0 R >>
%%EOF`;

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** One blank page, padded with spaces to `sizeBytes`. */
export function createPdfFile({ name = 'document.pdf', sizeBytes = 1024 } = {}): TestFile {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write(PDF_CONTENT);
  return { name, bytes };
}

export function createPngFile({ name = 'image.png' } = {}): TestFile {
  return { name, bytes: Buffer.from(PNG_BASE64, 'base64') };
}
