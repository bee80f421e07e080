import type { Locator, Page } from '@playwright/test';
import { HOUR_MS } from '@sivitas/contract';
import {
  getTimestamp,
  insertActivity,
  insertMember,
  type Campus,
} from '@sivitas/server/testing/factories';
import { getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

/** Returns the title of an activity far down the list, scrolled into view. */
async function openScrolledList(page: Page, campus: Campus): Promise<Locator> {
  const member = await insertMember(campus);
  for (let index = 1; index <= 60; index++) {
    const startAt = getTimestamp(campus, index * HOUR_MS);
    await insertActivity(campus, { title: `Seminar ${index}`, startAt, organizerId: member.id });
  }
  await openApp(page, { member, link: 'activities' });
  await getVisibleText(page, /^Seminar 2$/).hover();
  const title = getVisibleText(page, 'Seminar 20');
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(title).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
  return title;
}

async function dragSignOutSheet(page: Page, campus: Campus, distance: number): Promise<void> {
  await openApp(page, { member: await insertMember(campus), link: 'profile' });
  await pressButton(page, 'Sign out');
  const sheet = page.getByRole('dialog');
  await sheet.hover({ position: { x: 195, y: 12 } });
  const { y } = await sheet.boundingBox();
  await page.mouse.down();
  await page.mouse.move(195, y + 12 + distance, { steps: 20 });
  await page.mouse.up();
}

test('a list keeps its scroll position while another tab is open', async ({ page, campus }) => {
  const title = await openScrolledList(page, campus);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('tab', { name: 'Activities' }).click();

  await expect(title).toBeInViewport();
});

test('a list keeps its scroll position while a detail screen is open', async ({ page, campus }) => {
  const title = await openScrolledList(page, campus);

  await title.click();
  await getVisibleText(page, 'About').waitFor();
  await pressButton(page, 'Back');

  await expect(title).toBeInViewport();
});

test('a long downward drag closes a sheet', async ({ page, campus }) => {
  await dragSignOutSheet(page, campus, 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a short downward drag leaves a sheet open', async ({ page, campus }) => {
  await dragSignOutSheet(page, campus, 40);

  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
});
