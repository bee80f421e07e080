import {
  insertFullActivity,
  insertOrganizedActivity,
} from '@sivitas/server/testing/activityFactories';
import { getCampusDate, insertMember } from '@sivitas/server/testing/factories';
import { getVisibleText, openApp, pickDateTime, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

test('an admin creates and publishes an activity', async ({ page, campus }) => {
  await openApp(page, {
    member: await insertMember(campus, { role: 'admin' }),
    link: 'activities',
  });
  await pressButton(page, 'New activity');
  await page.getByRole('textbox', { name: 'Title' }).fill('Lokakarya Git');
  await pickDateTime(page, 'Starts', { date: getCampusDate(campus, 5), time: '13:00' });
  await page.getByRole('textbox', { name: 'Place' }).fill('Lab Komputasi 2');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('40');
  await pressButton(page, 'Save draft');

  await pressButton(page, 'Publish');
  await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();

  await expect(getVisibleText(page, '40 seats left')).toBeVisible();
});

test('a student finds an activity and registers', async ({ page, campus }) => {
  const { member, activity } = await insertOrganizedActivity(campus);
  await openApp(page, { member, link: 'activities' });
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('seminar');
  await getVisibleText(page, activity.title).click();

  await pressButton(page, 'Register');

  await expect(getVisibleText(page, 'You’re registered')).toBeVisible();
});

test('a registrant sees the notice after an admin cancels', async ({ page, campus }) => {
  const { registrant, activity } = await insertFullActivity(campus);
  const admin = await insertMember(campus, { role: 'admin' });
  await openApp(page, { member: admin, link: `activities/${activity.id}` });
  await pressButton(page, 'Manage activity');
  await pressButton(page, 'Cancel activity');
  await page.getByText('The registrant will be notified.').waitFor();
  await pressButton(page, 'Cancel activity');
  await page.getByText('This activity has been cancelled.').waitFor();

  await openApp(page, { member: registrant, link: 'notifications' });

  await expect(page.getByRole('button', { name: /cancelled/i })).toContainText(activity.title);
});
