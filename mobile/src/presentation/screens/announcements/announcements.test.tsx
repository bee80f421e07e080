import {
  insertNotification,
  postAnnouncement,
} from '@sivitas/server/testing/announcementFactories';
import {
  insertActivity,
  insertMember,
  insertTaughtSection,
} from '@sivitas/server/testing/factories';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '@testing/interactions';
import {
  createTestCampus,
  renderApp,
  restartApp,
  setOnline,
  waitUntilStored,
} from '@testing/renderApp';

async function createMembers() {
  const campus = await createTestCampus();
  return {
    campus,
    admin: await insertMember(campus, { role: 'admin' }),
    ...(await insertTaughtSection(campus)),
  };
}

async function fillAnnouncement() {
  await pressButton('New announcement');
  await fillField('Title', 'Libur nasional');
  await fillField('Message', 'Kuliah ditiadakan.');
}

async function restartFeedOffline(member) {
  const device = await renderApp({ member, link: 'announcements' });
  await waitUntilStored(device, 'pageParams');
  await setOnline(device, false);
  await restartApp(device, { link: 'announcements' });
}

async function findUnreadMark(title) {
  return within(await screen.findByRole('button', { name: title })).queryByLabelText('Unread');
}

describe('announcements', () => {
  it('acceptance check 10: a campus announcement with email is unread for members and emailed', async () => {
    const { admin, lecturer, student } = await createMembers();
    await renderApp({ member: admin, link: 'announcements' });
    await fillAnnouncement();
    await fireEvent(screen.getByLabelText('Also send by email'), 'valueChange', true);

    await pressButton('Post announcement');

    await waitFor(() => expect(screen.getByText('Emailed')).toBeOnTheScreen(), { timeout: 30_000 });
    for (const member of [lecturer, student]) {
      await waitFor(async () => {
        const { body } = await member.api.get('/announcements');
        expect(body.items).toMatchObject([
          { title: 'Libur nasional', readAt: null, emailed: true },
        ]);
      });
    }
  });

  it('removes the unread mark of an opened announcement', async () => {
    const { admin, student } = await createMembers();
    await postAnnouncement(admin);
    await renderApp({ member: student, link: 'announcements' });
    expect(await findUnreadMark(/Jadwal UTS/)).toBeOnTheScreen();

    await pressButton(/Jadwal UTS/);
    await screen.findByTestId('screen-AnnouncementDetail');
    await pressButton('Back');

    await waitFor(async () => expect(await findUnreadMark(/Jadwal UTS/)).toBeNull());
  });

  it('empties the unread filter after marking all as read', async () => {
    const { admin, student } = await createMembers();
    await postAnnouncement(admin);
    await renderApp({ member: student, link: 'announcements' });
    await pressControl('radio', 'Unread');

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.getByText('You’re all caught up')).toBeOnTheScreen());
  });

  it("shows the feed's load time after an offline restart", async () => {
    const { admin, student } = await createMembers();
    await postAnnouncement(admin);

    await restartFeedOffline(student);

    await waitFor(() => expect(screen.getByText(/^Last loaded: /)).toBeOnTheScreen());
  });

  it('opens an announcement from the cached feed after an offline restart', async () => {
    const { admin, student } = await createMembers();
    const { body } = await postAnnouncement(admin);
    await restartFeedOffline(student);

    await pressButton(/Jadwal UTS/);

    const detail = await screen.findByTestId('screen-AnnouncementDetail');
    expect(within(detail).getByText(body)).toBeOnTheScreen();
  });

  it('marks an announcement that was opened offline as read after a restart online', async () => {
    const { admin, student } = await createMembers();
    const { id, body } = await postAnnouncement(admin);
    const device = await renderApp({ member: student, link: 'announcements' });
    await screen.findByText(body);
    await setOnline(device, false);
    await pressButton(/Jadwal UTS/);
    await waitUntilStored(device, 'isSent');
    await restartApp(device);

    await setOnline(device, true);

    await waitFor(async () => {
      const response = await student.api.get(`/announcements/${id}`);
      expect(response.body.readAt).toEqual(expect.any(String));
    });
  });

  it("posts to a section from the course's tab", async () => {
    const { lecturer, section } = await createMembers();
    await renderApp({ member: lecturer, link: `courses/${section.id}?tab=announcements` });
    await fillAnnouncement();

    await pressButton('Post announcement');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Basis Data A.*Open course/ })).toBeOnTheScreen(),
    );
  });

  it('shows a correction as edited', async () => {
    const { admin } = await createMembers();
    const { id } = await postAnnouncement(admin);
    await renderApp({ member: admin, link: `announcements/${id}` });
    await pressButton('More options');
    await pressButton(/Edit announcement/);
    await fillField('Message', 'Ujian dimulai Selasa.');

    await pressButton('Save changes');

    await waitFor(() => expect(screen.getByText(/^Edited: /)).toBeOnTheScreen());
    expect(screen.getByText('Ujian dimulai Selasa.')).toBeOnTheScreen();
  });

  it('removes a withdrawn announcement from the feed', async () => {
    const { admin } = await createMembers();
    await postAnnouncement(admin);
    await renderApp({ member: admin, link: 'announcements' });
    await pressButton(/Jadwal UTS/);
    await pressButton('More options');
    await pressButton(/Withdraw announcement/);

    await pressButton('Withdraw announcement');

    await waitFor(() => expect(screen.getByText('No announcements yet')).toBeOnTheScreen());
  });

  it('denies the campus form to a student who follows its link', async () => {
    const { student } = await createMembers();

    await renderApp({ member: student, link: 'announcements/campus/form' });

    await waitFor(() => expect(screen.getByText('Access denied')).toBeOnTheScreen());
  });
});

describe('notifications', () => {
  it('shows the previous value of only the changed field', async () => {
    const { campus, student } = await createMembers();
    const { id, title, startAt, endAt } = await insertActivity(campus);
    await insertNotification(student, {
      type: 'activity_changed',
      activityId: id,
      activityTitle: title,
      before: { startAt, endAt, place: 'Aula Timur' },
      after: { startAt, endAt, place: 'Aula Barat' },
    });

    await renderApp({ member: student, link: 'notifications' });

    await waitFor(() => expect(screen.getByText(/^Was: /)).toHaveTextContent('Was: Aula Timur'));
    expect(screen.getByText('Aula Barat')).toBeOnTheScreen();
  });

  it("opens the course's Grades tab from published grades", async () => {
    const { student, section } = await createMembers();
    await insertNotification(student, {
      type: 'grades_published',
      sectionId: section.id,
      courseTitle: 'Basis Data',
    });
    await renderApp({ member: student, link: 'notifications' });

    await pressButton(/Grades published/);

    await waitFor(() =>
      expect(screen.getByRole('tab', { name: 'Grades', selected: true })).toBeOnTheScreen(),
    );
  });

  it('marks a pressed notification read', async () => {
    const { student } = await createMembers();
    await insertNotification(student);
    await renderApp({ member: student, link: 'notifications' });

    await pressButton(/Activity cancelled/);

    await waitFor(async () => {
      const { body } = await student.api.get('/notifications');
      expect(body.items).toMatchObject([{ readAt: expect.any(String) }]);
    });
  });
});
