import { once } from 'node:events';
import { buffer, text } from 'node:stream/consumers';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { WorkbookArchive } from './workbookArchive';
import { createWorkbookDownload } from './writeWorkbook';

const COLUMN = { header: 'Nama', width: 10, getValue: (value: string) => value };

it.each([
  ['Made & <Putu>', 'Made & <Putu>'],
  ['Renée 🎓', 'Renée 🎓'],
  ['Made\u000BPutu', 'Made Putu'],
])('writes %j as %j', async (value, expectedValue) => {
  const { content } = createWorkbookDownload('data', [COLUMN], [[value]]);

  expect(await readSheet(await buffer(content))).toEqual([['Nama'], [expectedValue]]);
});

it('writes the columns after Z in order', async () => {
  const headers = Array.from({ length: 60 }, (_value, index) => `Kuis ${index}`);
  const columns = headers.map(header => ({ ...COLUMN, header }));

  const { content } = createWorkbookDownload('data', columns, []);

  expect(await readSheet(await buffer(content))).toEqual([headers]);
});

it('gives the Text style only to a column with isText', async () => {
  const { content } = createWorkbookDownload('data', [{ ...COLUMN, isText: true }, COLUMN], []);

  const archive = await WorkbookArchive.open(await buffer(content));
  const xml = await text(archive.readText('/xl/worksheets/sheet1.xml'));
  expect(xml.match(/style="\d"/g)).toEqual(['style="1"', 'style="0"']);
});

it('fails the download when rowBatches throws', async () => {
  async function* readBatches() {
    yield ['Made'];
    throw new Error('query failed');
  }

  const { content } = createWorkbookDownload('data', [COLUMN], readBatches());

  await expect(buffer(content)).rejects.toThrow('query failed');
});

it('closes rowBatches when the client disconnects', async () => {
  let isClosed = false;
  async function* readBatches() {
    try {
      while (true) yield ['Made'];
    } finally {
      isClosed = true;
    }
  }
  const batches = readBatches();
  await batches.next();
  const { content } = createWorkbookDownload('data', [COLUMN], batches);
  await once(content, 'readable');

  content.destroy();

  await expect.poll(() => isClosed).toBe(true);
});
