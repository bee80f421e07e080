import {
  addPost,
  insertSectionThread,
  insertStudyGroup,
  inviteToGroup,
} from '@sivitas/server/testing/discussionFactories';
import { getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

test('an invitee joins a group from Community and starts a thread', async ({ page, campus }) => {
  const { owner, nonMember, group } = await insertStudyGroup(campus);
  await inviteToGroup(owner, group.id, nonMember);
  await openApp(page, { member: nonMember, link: 'community' });

  await getVisibleText(page, /^Groups$/).click();
  await pressButton(page, 'Accept');
  await pressButton(page, /Kelompok Belajar.*3 members/);
  await pressButton(page, 'New thread');
  await page.getByRole('textbox', { name: 'Title' }).fill('Perkenalan');
  await page.getByRole('textbox', { name: 'Message' }).fill('Halo, saya Bagas.');
  await pressButton(page, 'Start thread');

  await expect(page.getByRole('button', { name: 'Options for the post by Bagas' })).toBeVisible();
  await expect(getVisibleText(page, 'Halo, saya Bagas.')).toBeVisible();
});

test('an offline reply to a long thread stays in view while it syncs', async ({ page, campus }) => {
  const { student, lecturer, section, thread } = await insertSectionThread(campus);
  for (let postNumber = 1; postNumber <= 40; postNumber++) {
    await addPost(lecturer, thread.id, `Catatan ${postNumber}.`);
  }
  await openApp(page, { member: student, link: `discussions/section/${section.id}/${thread.id}` });
  await expect(getVisibleText(page, 'Catatan 1.')).toBeInViewport();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Write a reply' }).fill('Terima kasih, Bu.');
  await pressButton(page, 'Send');
  await expect(getVisibleText(page, /^pending$/)).toBeInViewport();

  await page.context().setOffline(false);

  await expect(getVisibleText(page, '40 replies')).toBeVisible();
  await expect(getVisibleText(page, 'Terima kasih, Bu.')).toBeInViewport();
});
