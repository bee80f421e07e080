import { insertMember, insertTerm } from '@sivitas/server/testing/factories';
import { createCsvFile } from '@sivitas/server/testing/csvFile';
import { getVisibleText, openApp, pickFile, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

const fileByKind = {
  Members: createCsvFile(
    'NIP;Nama;Email;Peran',
    '198503122010011002;Dr. Made Wirawan, M.H.;made@kampus.example;Dosen',
  ),
  Courses: createCsvFile('Kode MK;Mata Kuliah;SKS', 'HK101;Hukum Adat;3'),
  Sections: createCsvFile(
    'Kode MK;Kelas;NIP;Kuota;Hari;Jam;Ruang',
    'HK101;A;198503122010011002;40;Senin;07.30-09.10;R1',
  ),
  Enrollments: createCsvFile('NIM;Kode MK;Kelas', '26001;HK101;A'),
};

test('an admin imports four files, and the student sees the course', async ({ page, campus }) => {
  await insertTerm(campus);
  const student = await insertMember(campus, { memberNumber: '26001' });
  await openApp(page, {
    member: await insertMember(campus, { role: 'admin' }),
    link: 'admin/import',
  });

  for (const [kind, file] of Object.entries(fileByKind)) {
    await page.getByRole('radio', { name: new RegExp(`^${kind}`) }).click();
    await pickFile(page, 'Choose file', file);
    await pressButton(page, 'Import now');
    await pressButton(page, 'Done');
  }
  await openApp(page, { member: student, link: 'courses' });

  await expect(getVisibleText(page, 'Hukum Adat')).toBeVisible();
});
