import { insertMember } from '@sivitas/server/testing/factories';
import { openApp, signInThroughProvider } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a member signs in through the identity provider', async ({ page, campus }) => {
  const member = await insertMember(campus);
  await openApp(page);

  await signInThroughProvider(page, member);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('another member signs in on the same phone after a refusal', async ({ page, campus }) => {
  await openApp(page);
  await signInThroughProvider(page, await insertMember(campus, { active: false }));
  await page.getByText('Your account has been deactivated').waitFor();

  await signInThroughProvider(page, await insertMember(campus));

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
