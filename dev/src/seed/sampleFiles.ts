import { crc32, deflateSync } from 'node:zlib';
import type { TestFile } from '@sivitas/server/testing/apiClient';

type Rectangle = [x: number, y: number, width: number, height: number, color: string];

const IMAGE_WIDTH = 900;
const IMAGE_HEIGHT = 1100;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// 8 bits for each of red, green and blue, with the default compression and no interlacing.
const PNG_PIXEL_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

/** One page that shows `title`, padded with a comment to about `sizeBytes`. */
export function createTitledPdf(name: string, title: string, sizeBytes: number): TestFile {
  const text = `BT /F1 24 Tf 72 740 Td (${title}) Tj ET`;
  const content = `%PDF-1.4
%${' '.repeat(sizeBytes)}
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R
/Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >> endobj
4 0 obj << /Length ${text.length} >> stream
${text}
endstream endobj
trailer << /Root 1 0 R >>
%%EOF`;
  return { name, bytes: Buffer.from(content) };
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodePngChunk(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

function drawPng(rectangles: Rectangle[]): Buffer {
  // Each scanline starts with one filter byte, which stays 0.
  const scanlineLength = 1 + 3 * IMAGE_WIDTH;
  const scanlines = Buffer.alloc(scanlineLength * IMAGE_HEIGHT);
  for (const [x, y, width, height, color] of rectangles) {
    for (let row = y; row < y + height; row++) {
      const start = row * scanlineLength + 1 + 3 * x;
      scanlines.fill(color, start, start + 3 * width, 'hex');
    }
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    encodePngChunk('IHDR', encodeUint32(IMAGE_WIDTH), encodeUint32(IMAGE_HEIGHT), PNG_PIXEL_FORMAT),
    encodePngChunk('IDAT', deflateSync(scanlines)),
    encodePngChunk('IEND'),
  ]);
}

function drawTable(x: number, y: number, color: string): Rectangle[] {
  const columnRows = [150, 190, 120, 170].flatMap((width, index): Rectangle[] => [
    [x + 24, y + 92 + index * 48, 16, 16, index === 0 ? 'fbbf24' : 'd1d5db'],
    [x + 56, y + 94 + index * 48, width, 12, '9ca3af'],
  ]);
  return [
    [x, y, 300, 284, color],
    [x + 24, y + 24, 140, 16, 'ffffff'],
    [x + 4, y + 64, 292, 216, 'ffffff'],
    ...columnRows,
  ];
}

/** A sketch of four related database tables. */
export function createDiagramPng(name: string): TestFile {
  const bytes = drawPng([
    [0, 0, IMAGE_WIDTH, IMAGE_HEIGHT, 'e8ecf4'],
    [370, 280, 160, 4, '374151'],
    [218, 424, 4, 252, '374151'],
    [678, 424, 4, 252, '374151'],
    ...drawTable(70, 140, '4f46e5'),
    ...drawTable(530, 140, '0d9488'),
    ...drawTable(70, 676, 'd97706'),
    ...drawTable(530, 676, 'e11d48'),
  ]);
  return { name, bytes };
}
