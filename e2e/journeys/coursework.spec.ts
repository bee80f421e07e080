import { readFile } from 'node:fs/promises';
import { PDF_MIME_TYPE } from '@sivitas/contract';
import { insertAssignment } from '@sivitas/server/testing/courseworkFactories';
import { insertTaughtSection } from '@sivitas/server/testing/factories';
import { createPdfFile } from '@sivitas/server/testing/files';
import { getVisibleText, openApp, pickFile, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a lecturer opens the file that a student submitted', async ({ page, campus }) => {
  const { lecturer, student, section } = await insertTaughtSection(campus);
  await insertAssignment(campus, { sectionId: section.id, title: 'Normalisasi skema' });
  const link = `courses/${section.id}?tab=assignments`;
  const file = { ...createPdfFile({ name: 'jawaban.pdf' }), mimeType: PDF_MIME_TYPE };
  await openApp(page, { member: student, link });
  await pressButton(page, /Normalisasi skema/);
  await pressButton(page, 'Submit a file');
  await pickFile(page, /Choose a file/, file);
  await page.getByText('Your work is submitted').waitFor();

  await openApp(page, { member: lecturer, link });
  await pressButton(page, /Normalisasi skema/);
  await pressButton(page, /Ayu Lestari/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /jawaban\.pdf/),
  ]);

  expect(await readFile(await download.path())).toEqual(file.bytes);
});

test('a student sees the mark that the lecturer made offline', async ({ page, campus }) => {
  const { lecturer, student, section } = await insertTaughtSection(campus);
  const link = `courses/${section.id}?tab=attendance`;
  await openApp(page, { member: lecturer, link });
  await pressButton(page, 'Take attendance today');
  await getVisibleText(page, 'Ayu Lestari').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Ayu Lestari: Late' }).click();
  await getVisibleText(page, 'pending').waitFor();
  await page.context().setOffline(false);
  await getVisibleText(page, 'pending').waitFor({ state: 'hidden' });

  await openApp(page, { member: student, link });

  await expect(page.getByLabel('Late: 1')).toBeVisible();
});
