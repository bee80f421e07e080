import { createUploadBody } from '@sivitas/server/testing/apiClient';
import { insertMember } from '@sivitas/server/testing/factories';
import { createPngFile } from '@sivitas/server/testing/files';
import { screen, waitFor } from '@testing-library/react-native';
import { FakeDevice } from '@testing/fakeDevice';
import { fillField, pressButton, pressControl } from '@testing/interactions';
import { createTestCampus, renderApp, waitUntilStored } from '@testing/renderApp';

async function openProfile() {
  const member = await insertMember(await createTestCampus());
  return { member, device: await renderApp({ member, link: 'profile' }) };
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out of Sivitas?');
  await pressButton('Sign out');
}

it('shows a bio after it is saved', async () => {
  await openProfile();

  await pressButton('Edit profile');
  await fillField('Bio', 'Suka bulu tangkis.');
  await pressButton('Save changes');

  await waitFor(() => expect(screen.getByText('Suka bulu tangkis.')).toBeOnTheScreen());
});

it('shows an error for a phone that is not a number', async () => {
  await openProfile();

  await pressButton('Edit profile');
  await fillField('Phone', 'tidak ada');
  await pressButton('Save changes');

  await waitFor(() => expect(screen.getByText('Check this value.')).toBeOnTheScreen());
});

it('uploads a photo from the library', async () => {
  const { member, device } = await openProfile();
  device.nextPick = createPngFile();

  await pressButton('Change photo');
  await pressButton(/Photo library/);

  await screen.findByText('Photo saved');
  expect((await member.api.get('/me')).body.photoUrl).toContain('/images/');
});

it('removes the photo after confirmation', async () => {
  const member = await insertMember(await createTestCampus());
  await member.api.put('/me/photo', createUploadBody(createPngFile()));
  await renderApp({ member, link: 'profile' });

  await pressButton('Change photo');
  await pressButton(/Remove photo/);
  await pressButton('Remove');

  await screen.findByText('Photo removed');
  expect((await member.api.get('/me')).body.photoUrl).toBeNull();
});

it('opens Settings from the message for a denied camera permission', async () => {
  const { device } = await openProfile();
  device.nextPick = 'permissionDenied';
  await pressButton('Change photo');
  await pressButton(/Take a photo/);
  await screen.findByText('Camera access is off');

  await pressButton('Open Settings');

  expect(device.openedUrls).toEqual(['app-settings:']);
});

it('switches the language', async () => {
  await openProfile();

  await pressControl('radio', 'Indonesia');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Keluar' })).toBeOnTheScreen());
});

it('ends the session on the phone and the server at sign-out', async () => {
  const { member } = await openProfile();

  await signOut();

  await waitFor(() => expect(screen.getByLabelText('Institution domain')).toBeOnTheScreen());
  await waitFor(async () => expect((await member.api.get('/me')).status).toBe(401));
});

describe('with an unsent write', () => {
  async function openOfflineProfile() {
    const member = await insertMember(await createTestCampus());
    const write = {
      id: 'write-1',
      kind: 'createThread',
      payload: { scope: 'group', scopeId: 'group-1', title: 'Jadwal belajar' },
      contextLabel: 'Kelompok Belajar',
      parentId: null,
      memberId: member.id,
      createdAt: new Date().toISOString(),
      refusalCode: null,
    };
    const device = new FakeDevice();
    device.setOnline(false);
    device.storage.set(
      'persist:pendingWrites',
      JSON.stringify({ writes: JSON.stringify([write]) }),
    );
    await renderApp({ member, device, link: 'profile' });
    return device;
  }

  it('warns before signing out', async () => {
    await openOfflineProfile();

    await pressButton('Sign out');

    await waitFor(() => expect(screen.getByText('1 change has not been sent')).toBeOnTheScreen());
  });

  it('keeps the write on the phone after signing out', async () => {
    const device = await openOfflineProfile();

    await signOut();

    await waitUntilStored(device, '"current":"null"');
    expect(device.storage.get('persist:pendingWrites')).toContain('Jadwal belajar');
  });
});
