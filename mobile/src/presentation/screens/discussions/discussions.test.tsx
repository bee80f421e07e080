import { addPost, insertSectionThread } from '@sivitas/server/testing/discussionFactories';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '@testing/interactions';
import { createTestCampus, renderApp } from '@testing/renderApp';

async function createThreadFixture() {
  const fixture = await insertSectionThread(await createTestCampus());
  await addPost(fixture.student, fixture.thread.id, 'Kenapa perlu dipecah?');
  return { ...fixture, link: `discussions/section/${fixture.section.id}/${fixture.thread.id}` };
}

async function createLongThreadFixture() {
  const fixture = await createThreadFixture();
  for (let replyNumber = 1; replyNumber <= 32; replyNumber++) {
    await addPost(fixture.lecturer, fixture.thread.id, `Balasan ${replyNumber}`);
  }
  return fixture;
}

it("saves a new thread with its first post from the course's tab", async () => {
  const { student, section, scope } = await createThreadFixture();
  await renderApp({ member: student, link: `courses/${section.id}?tab=discussion` });

  await pressButton('New thread');
  await fillField('Title', 'Jadwal kuis');
  await fillField('Message', 'Kuis jadi hari Kamis?');
  await pressButton('Start thread');

  await waitFor(async () => {
    const { body } = await student.api.get(`/threads?${new URLSearchParams(scope)}`);
    expect(body.items[0]).toMatchObject({ title: 'Jadwal kuis', excerpt: 'Kuis jadi hari Kamis?' });
  });
});

it('shows a reply that arrives while the thread is open', async () => {
  const { student, lecturer, thread, link } = await createThreadFixture();
  await renderApp({ member: student, link });
  await screen.findByText('Kenapa perlu dipecah?');

  await addPost(lecturer, thread.id, 'Periksa determinannya.');

  await waitFor(() => expect(screen.getByText('Periksa determinannya.')).toBeOnTheScreen());
});

it('marks a post as edited after its author changes it', async () => {
  const { student, link } = await createThreadFixture();
  await renderApp({ member: student, link });

  await pressButton('Options for the post by Ayu Lestari');
  await pressButton(/Edit post/);
  await fillField('Message', 'Kapan perlu dipecah?');
  await pressButton('Save changes');

  await waitFor(() => expect(screen.getByText(/· edited$/)).toBeOnTheScreen());
  expect(screen.getByText('Kapan perlu dipecah?')).toBeOnTheScreen();
});

it('shows "post removed" after the lecturer deletes a post', async () => {
  const { lecturer, link } = await createThreadFixture();
  await renderApp({ member: lecturer, link });

  await pressButton('Options for the post by Ayu Lestari');
  await pressButton(/Delete post/);
  await pressButton('Delete post');

  await waitFor(() => expect(screen.getByText('post removed')).toBeOnTheScreen());
});

it('replaces the composer with a notice after the lecturer locks the thread', async () => {
  const { lecturer, link } = await createThreadFixture();
  await renderApp({ member: lecturer, link });

  await pressButton('More options');
  await pressButton(/Lock thread/);

  await waitFor(() =>
    expect(screen.getByText('Locked. No new replies can be added.')).toBeOnTheScreen(),
  );
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});

it('shows "(former member)" after the name of a deactivated author', async () => {
  const { campus, student, lecturer, link } = await createThreadFixture();
  await campus.database.execute('UPDATE members SET active = false WHERE id = $1', [student.id]);

  await renderApp({ member: lecturer, link });

  await waitFor(() => expect(screen.getByText('Ayu Lestari (former member)')).toBeOnTheScreen());
});

it('links a web address in a post, and no other scheme', async () => {
  const { student, thread, link } = await createThreadFixture();
  await addPost(student, thread.id, 'Lihat https://kampus.example/bcnf, bukan file:///catatan.');
  const device = await renderApp({ member: student, link });

  await pressControl('link', /./);

  expect(device.openedUrls).toEqual(['https://kampus.example/bcnf']);
});

it('disables Send and states the limit for a reply of 5,001 characters', async () => {
  const { student, link } = await createThreadFixture();
  await renderApp({ member: student, link });

  await fillField('Write a reply', 'a'.repeat(5001));

  await waitFor(() => expect(screen.getByText('Use 5,000 characters or fewer.')).toBeOnTheScreen());
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('loads the earlier replies of a long thread on request', async () => {
  const { student, link } = await createLongThreadFixture();
  await renderApp({ member: student, link });

  await pressButton('2 earlier replies');

  await waitFor(() => expect(screen.getByText('Balasan 1')).toBeOnTheScreen());
});
