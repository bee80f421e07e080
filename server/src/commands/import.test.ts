import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_FILE_SIZE_BYTES } from '@sivitas/contract';
import { expect, it } from 'vitest';
import { createImportServer } from '../testing/importServer';
import { runCli } from '../testing/processes';

const VALID_CONTENT = 'NIM;Nama;Email\n26001;Made;made@kampus.example';

async function importMembers(content: string, ...flags: string[]) {
  const { campus, environment, listItems } = await createImportServer();
  const path = join(environment.STORAGE_DIRECTORY, 'members.csv');
  await writeFile(path, content);
  const result = await runCli(
    ['import', 'members', '--domain', campus.institution.ssoDomain, '--file', path, ...flags],
    environment,
  );
  return { ...result, students: await listItems('/members?role=student') };
}

it('imports the file and prints its progress', async () => {
  const result = await importMembers(VALID_CONTENT);

  expect(result).toMatchObject({
    exitCode: 0,
    stderr: expect.stringContaining('1 of 1 rows'),
    students: [{ memberNumber: '26001' }],
  });
});

it('saves nothing with --dry-run', async () => {
  const result = await importMembers(VALID_CONTENT, '--dry-run');

  expect(result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Preview: 1 new'),
    students: [],
  });
});

it("exits with 1 and prints an error's row, column and cause", async () => {
  const result = await importMembers(VALID_CONTENT.replace('26001', '1,98503E+17'));

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('row 2, column NIM: Excel damaged this number'),
  });
});

it('does not list the valid rows of a refused file as saved', async () => {
  const { stdout } = await importMembers(`${VALID_CONTENT}\n26002;Putu;putu`);

  expect(stdout).toContain('Would be created:\n  row 2: Made (26001)');
});

it('refuses a file above 20 MB', async () => {
  const result = await importMembers('a'.repeat(MAX_FILE_SIZE_BYTES + 1));

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('exceeds 20 MB') });
});
