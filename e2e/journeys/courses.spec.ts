import type { Page } from '@playwright/test';
import { getCampusDate, insertMember, type TestMember } from '@sivitas/server/testing/factories';
import { getVisibleText, openApp, pickDateTime, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function createTerm(page: Page, admin: TestMember): Promise<void> {
  await openApp(page, { member: admin, link: 'admin/terms/form' });
  await fillField(page, 'Name', 'Ganjil');
  await pickDateTime(page, 'First day', { date: getCampusDate(admin.campus, -7) });
  await pickDateTime(page, 'Last day', { date: getCampusDate(admin.campus, 104) });
  await pressButton(page, 'Create term');
  await page.getByText('Term created').waitFor();
}

async function createCourse(page: Page, admin: TestMember): Promise<void> {
  await openApp(page, { member: admin, link: 'admin/courses' });
  await pressButton(page, 'New course');
  await fillField(page, 'Title', 'Struktur Data');
  await fillField(page, 'Code', 'IF2110');
  await fillField(page, 'Credits (SKS)', '3');
  await pressButton(page, 'Create course');
}

async function createSection(page: Page, lecturer: TestMember): Promise<void> {
  await pressButton(page, 'New section');
  await fillField(page, 'Section name', 'A');
  await fillField(page, 'Capacity', '40');
  await pressButton(page, /^Lecturer:/);
  await pressButton(page, new RegExp(lecturer.fullName));
  await pressButton(page, 'Add meeting');
  await pickDateTime(page, 'Starts', { time: '13:00' });
  await fillField(page, 'Room (optional)', 'Gedung B 204');
  await pressButton(page, 'Create section');
  await getVisibleText(page, 'Class A').waitFor();
}

test("an empty institution's first section reaches its lecturer", async ({ page, campus }) => {
  const admin = await insertMember(campus, { role: 'admin' });
  const lecturer = await insertMember(campus, { role: 'lecturer' });

  await createTerm(page, admin);
  await createCourse(page, admin);
  await createSection(page, lecturer);

  await openApp(page, { member: lecturer, link: 'courses' });
  await pressButton(page, /Struktur Data.*IF2110.*Gedung B 204/);
  await expect(getVisibleText(page, 'Monday, 13.00 – 14.40 WIB')).toBeVisible();
});
