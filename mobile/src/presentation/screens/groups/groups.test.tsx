import {
  insertStudyGroup,
  inviteToGroup,
  startThread,
} from '@sivitas/server/testing/discussionFactories';
import { createPdfFile } from '@sivitas/server/testing/files';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '@testing/interactions';
import { createTestCampus, renderApp, restartApp, waitUntilStored } from '@testing/renderApp';

async function createGroupFixture() {
  const fixture = await insertStudyGroup(await createTestCampus());
  return { ...fixture, link: `groups/${fixture.group.id}` };
}

it('opens a new group with its creator as the only member', async () => {
  const { nonMember } = await createGroupFixture();
  await renderApp({ member: nonMember, link: 'groups/form' });

  await fillField('Group name', 'Klub Catur');
  await pressButton('Create group');

  await waitFor(() => expect(screen.getByText('Owner: Bagas Saputra')).toBeOnTheScreen());
  expect(screen.getByText('Group · 1 member')).toBeOnTheScreen();
});

it('marks a member as invited after they are chosen', async () => {
  const { owner, link } = await createGroupFixture();
  await renderApp({ member: owner, link: `${link}?tab=members` });
  await pressButton('Invite members');

  await pressButton(/Bagas Saputra/);

  await waitFor(() => expect(screen.getByText('Invited')).toBeOnTheScreen());
});

it("opens the group after an invitee follows the group's link and accepts", async () => {
  const { owner, nonMember, group, link } = await createGroupFixture();
  await inviteToGroup(owner, group.id, nonMember);
  await renderApp({ member: nonMember, link });

  await pressButton('Accept');

  await waitFor(() => expect(screen.getByText('Group · 3 members')).toBeOnTheScreen());
});

it('deletes the invitation on Decline', async () => {
  const { owner, nonMember, group, link } = await createGroupFixture();
  await inviteToGroup(owner, group.id, nonMember);
  await renderApp({ member: nonMember, link });

  await pressButton('Decline');

  await screen.findByText('Invitation declined');
  expect((await nonMember.api.get('/group-invitations')).body.items).toEqual([]);
});

it("denies the group's link to a member who has no invitation", async () => {
  const { nonMember, link } = await createGroupFixture();

  await renderApp({ member: nonMember, link });

  await waitFor(() => expect(screen.getByText('Access denied')).toBeOnTheScreen());
});

it('asks the owner to choose a new owner before leaving', async () => {
  const { owner, link } = await createGroupFixture();
  await renderApp({ member: owner, link });
  await pressButton('More options');

  await pressButton(/Leave group/);

  await waitFor(() => expect(screen.getByText('Choose a new owner first')).toBeOnTheScreen());
});

it('shows the new owner after a transfer', async () => {
  const { owner, link } = await createGroupFixture();
  await renderApp({ member: owner, link: `${link}?tab=members` });

  await pressButton('Options for Ayu Lestari');
  await pressButton(/Make owner/);
  await pressButton('Make owner');

  await waitFor(() => expect(screen.getByText('Owner: Ayu Lestari')).toBeOnTheScreen());
});

it('lists a file after it is shared', async () => {
  const { member, link } = await createGroupFixture();
  const device = await renderApp({ member, link: `${link}?tab=files` });
  device.nextPick = createPdfFile({ name: 'Notulen.pdf' });

  await pressButton('Share a file');
  await pressButton(/Choose a file/);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Options for Notulen.pdf' })).toBeOnTheScreen(),
  );
});

describe('the stored cache', () => {
  async function cacheGroupThread() {
    const fixture = await createGroupFixture();
    await startThread(
      fixture.owner,
      { scope: 'group', scopeId: fixture.group.id },
      'Rencana lomba',
    );
    const device = await renderApp({ member: fixture.member, link: fixture.link });
    await waitUntilStored(device, 'Rencana lomba');
    return { ...fixture, device, readCache: () => device.storage.get('persist:queryCache') };
  }

  it('drops a group and its threads once the server refuses the group', async () => {
    const { owner, member, group, device, link, readCache } = await cacheGroupThread();
    await owner.api.delete(`/groups/${group.id}/members/${member.id}`);

    await restartApp(device, { link });

    await screen.findByText('Access denied');
    await waitFor(() => expect(readCache()).not.toContain(group.id));
  });

  it('drops a group and its threads once the member leaves', async () => {
    const { group, readCache } = await cacheGroupThread();

    await pressButton('More options');
    await pressButton(/Leave group/);
    await pressButton('Leave group');

    await screen.findByTestId('screen-Home');
    await waitFor(() => expect(readCache()).not.toContain(group.id));
  });
});
