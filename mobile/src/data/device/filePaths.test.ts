import { convertPathToUri, convertUriToPath, sanitizeFileName } from './filePaths';

it('percent-encodes each path segment', () => {
  expect(convertPathToUri('/cache/Bab #1 100%.pdf')).toBe('file:///cache/Bab%20%231%20100%25.pdf');
});

it('decodes a file URI to a plain path', () => {
  expect(convertUriToPath('file:///cache/Bab%20%231%20100%25.pdf')).toBe('/cache/Bab #1 100%.pdf');
});

it.each([
  ["Tugas Nur'aini.pdf", "Tugas Nur'aini.pdf"],
  ['22/123456/TK/54321.pdf', '22_123456_TK_54321.pdf'],
  ['Apa itu AI?.pdf', 'Apa itu AI_.pdf'],
  ['..', '_.'],
  ['', '_'],
])('sanitizes the file name %p to %p', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

it('shortens a long file name by whole code points and keeps its extension', () => {
  expect(sanitizeFileName(`${'📚'.repeat(200)}.pdf`)).toBe(`${'📚'.repeat(59)}.pdf`);
});
