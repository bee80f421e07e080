import { insertMember } from '@sivitas/server/testing/factories';
import { createPngFile } from '@sivitas/server/testing/files';
import { getVisibleText, openApp, pickFile, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

test('an admin adds and deactivates a member, and finds both in the history', async ({
  page,
  campus,
}) => {
  const admin = await insertMember(campus, { role: 'admin', fullName: 'Dewi Anggraini' });
  await openApp(page, { member: admin, link: 'admin' });

  await pressButton(page, /Add members/);
  await pressButton(page, 'New member');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Sutarno');
  await page.getByRole('textbox', { name: 'Member number', exact: true }).fill('00123');
  await page.getByRole('textbox', { name: 'Email' }).fill('sutarno@kampus.example');
  await pressButton(page, 'Add member');
  await pressButton(page, /Sutarno/);
  await pressButton(page, /Deactivate/);
  await pressButton(page, 'Deactivate');
  await pressButton(page, /Change history/);

  await expect(getVisibleText(page, 'Member added by Dewi Anggraini')).toBeVisible();
  await expect(getVisibleText(page, 'Status: Active → Inactive')).toBeVisible();
});

test('a member uploads a photo and sees it on their card', async ({ page, campus }) => {
  await openApp(page, { member: await insertMember(campus), link: 'profile' });

  await pressButton(page, 'Change photo');
  await pickFile(page, 'Photo library', { ...createPngFile(), mimeType: 'image/png' });

  await expect(page.getByTestId('screen-Profile').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1,
  );
});
