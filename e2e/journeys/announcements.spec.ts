import { postAnnouncement } from '@sivitas/server/testing/announcementFactories';
import { insertMember, insertTaughtSection } from '@sivitas/server/testing/factories';
import { getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a campus announcement reaches a member over SMTP', async ({ page, campus, stack }) => {
  const student = await insertMember(campus);
  const admin = await insertMember(campus, { role: 'admin' });
  await openApp(page, { member: admin, link: 'announcements' });
  await pressButton(page, 'New announcement');
  await page.getByRole('textbox', { name: 'Title' }).fill('Libur nasional');
  await page.getByRole('textbox', { name: 'Message' }).fill('Kuliah ditiadakan.');
  await page.getByRole('switch', { name: 'Also send by email' }).click();

  await pressButton(page, 'Post announcement');

  await expect(getVisibleText(page, 'Emailed')).toBeVisible({ timeout: 30_000 });
  expect(await stack.listMail(student)).toMatchObject([
    { subject: 'Libur nasional', text: expect.stringContaining('Kuliah ditiadakan.') },
  ]);
});

test('an opened announcement leaves the unread filter', async ({ page, campus }) => {
  const { lecturer, student, section } = await insertTaughtSection(campus);
  await postAnnouncement(lecturer, { scope: 'section', scopeId: section.id });
  await openApp(page, { member: student, link: 'announcements' });
  await page.getByRole('radio', { name: 'Unread' }).click();

  await pressButton(page, /Jadwal UTS/);
  await page.getByRole('heading', { name: 'Jadwal UTS' }).waitFor();
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'You’re all caught up')).toBeVisible();
});
