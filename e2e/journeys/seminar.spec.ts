import type { Page } from '@playwright/test';
import { HOUR_MS } from '@sivitas/contract';
import {
  getCampusDate,
  getTimestamp,
  insertMember,
  type Campus,
} from '@sivitas/server/testing/factories';
import { getVisibleText, openApp, pickDateTime, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

async function pressAndConfirm(page: Page, name: string) {
  await pressButton(page, name);
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** The journeys share a server with a real clock, so the activity moves instead of the time. */
async function moveActivity(campus: Campus, startsInMs: number) {
  await campus.database.execute(
    'UPDATE activities SET start_at = $2, end_at = $3 WHERE institution_id = $1',
    [
      campus.institution.id,
      getTimestamp(campus, startsInMs),
      getTimestamp(campus, startsInMs + HOUR_MS),
    ],
  );
}

test('a committee runs a seminar from draft to verified certificate', async ({ page, campus }) => {
  const organizer = await insertMember(campus, { canOrganize: true });
  const ayu = await insertMember(campus, { fullName: 'Ayu Lestari' });
  const bagas = await insertMember(campus, { fullName: 'Bagas Saputra' });
  const siti = await insertMember(campus, { fullName: "Siti Nur'aini" });

  const link = await test.step('create and publish with two seats', async () => {
    await openApp(page, { member: organizer, link: 'activities/form' });
    await page.getByRole('textbox', { name: 'Title' }).fill('Kuliah Tamu Fintech');
    await pickDateTime(page, 'Starts', { date: getCampusDate(campus, 5), time: '13:00' });
    await page.getByRole('textbox', { name: 'Place' }).fill('Aula Barat');
    await page.getByRole('textbox', { name: 'Capacity' }).fill('2');
    await page.getByRole('switch', { name: 'Give certificates' }).click();
    await pressButton(page, 'Save draft');
    await pressAndConfirm(page, 'Publish');
    await getVisibleText(page, '2 seats left').waitFor();
    return `activities/${(await organizer.api.get('/activities')).body.items[0].id}`;
  });

  await test.step('two members register and a third joins the waitlist', async () => {
    for (const member of [ayu, bagas]) {
      await openApp(page, { member, link });
      await pressButton(page, 'Register');
      await getVisibleText(page, 'You’re registered').waitFor();
    }
    await openApp(page, { member: siti, link });
    await pressButton(page, 'Join waitlist');
    await getVisibleText(page, 'No. 1 on the waitlist').waitFor();
  });

  await test.step('a withdrawal promotes the third', async () => {
    await openApp(page, { member: bagas, link });
    await pressAndConfirm(page, 'Cancel registration');
    await getVisibleText(page, 'Registration cancelled').waitFor();
  });

  const code = await test.step('the organizer taps a name and shows the code', async () => {
    await moveActivity(campus, 0);
    await openApp(page, { member: organizer, link });
    await pressButton(page, 'See registrants');
    await page.getByRole('checkbox', { name: 'Ayu Lestari' }).click();
    await page.getByRole('checkbox', { name: /Ayu Lestari.*in at/ }).waitFor();
    await pressButton(page, 'Show code');
    return page.getByText(/^\d{3} \d{3}$/).innerText();
  });

  await test.step('the promoted member types the code', async () => {
    await openApp(page, { member: siti, link });
    await pressButton(page, /Check in now/);
    await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
    await pressButton(page, 'View activity');
    await getVisibleText(page, /^Checked in at/).waitFor();
  });

  await test.step('that member saves the certificate after the end', async () => {
    await moveActivity(campus, -2 * HOUR_MS);
    await openApp(page, { member: siti, link });
    await pressButton(page, /Your certificate is ready/);
    await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save PDF')]);
  });

  await page.goto((await siti.api.get(`/${link}/certificate`)).body.verificationUrl);

  await expect(page.getByRole('article')).toContainText(
    /Valid certificate.*Siti Nur'aini.*Kuliah Tamu Fintech/s,
  );
});
