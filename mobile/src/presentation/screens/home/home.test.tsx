import { getWeekday } from '@sivitas/contract';
import { insertAssignment } from '@sivitas/server/testing/courseworkFactories';
import { inviteToGroup } from '@sivitas/server/testing/discussionFactories';
import {
  getCampusDate,
  insertActivity,
  insertGroup,
  insertTaughtSection,
} from '@sivitas/server/testing/factories';
import { screen, waitFor, within } from '@testing-library/react-native';
import { pressButton } from '@testing/interactions';
import {
  createTestCampus,
  renderApp,
  restartApp,
  setOnline,
  testStack,
  waitUntilStored,
} from '@testing/renderApp';

async function createBusyStudent() {
  const campus = await createTestCampus();
  const weekday = getWeekday(getCampusDate(campus, 2));
  const { student, lecturer, section } = await insertTaughtSection(campus, {
    meetings: [{ weekday, start: '08:00', end: '09:40', room: 'Gedung B 204' }],
  });
  await insertAssignment(campus, { sectionId: section.id, title: 'Normalisasi skema' });
  await insertActivity(campus, { title: 'Festival Budaya' });
  const group = await insertGroup(campus, { ownerId: lecturer.id, name: 'Tim Riset' });
  await inviteToGroup(lecturer, group.id, student);
  await lecturer.api.post('/announcements', {
    scope: 'section',
    scopeId: section.id,
    title: 'Kuis diundur',
    body: 'Kuis pindah ke pekan depan.',
  });
  return student;
}

it.each([
  [/Gedung B 204/, 'CourseDetail'],
  [/Normalisasi skema/, 'AssignmentDetail'],
  [/Tim Riset/, 'GroupDetail'],
  [/Festival Budaya/, 'ActivityDetail'],
  [/Kuis diundur/, 'AnnouncementDetail'],
  ['Notifications, 1 unread', 'Notifications'],
])('the card %s opens %s', async (cardName, routeName) => {
  await renderApp({ member: await createBusyStudent() });

  await pressButton(cardName);

  await waitFor(() => expect(screen.getByTestId(`screen-${routeName}`)).toBeOnTheScreen());
});

it('renders the cached Home before any response', async () => {
  const student = await createBusyStudent();
  const device = await renderApp({ member: student });
  await waitUntilStored(device, 'Normalisasi skema');
  await testStack.injectFault(student, { action: 'delay', delayMs: 5000 });

  await restartApp(device);

  expect(screen.getByText('Normalisasi skema')).toBeOnTheScreen();
});

describe('offline, after a visit to Home alone', () => {
  async function restartOffline(member, cachedTexts) {
    const device = await renderApp({ member });
    for (const text of cachedTexts) await waitUntilStored(device, text);
    await setOnline(device, false);
    await restartApp(device);
  }

  it('opens the course of the next class', async () => {
    await restartOffline(await createBusyStudent(), ['ownSections']);

    await pressButton(/Gedung B 204/);

    await waitFor(() => expect(screen.getByRole('tab', { name: 'Overview' })).toBeOnTheScreen());
  });

  it('opens the announcement feed', async () => {
    await restartOffline(await createBusyStudent(), ['pageParams']);

    await pressButton('See all: Unread announcements');

    const feed = await screen.findByTestId('screen-Announcements');
    expect(within(feed).getByText('Kuis diundur')).toBeOnTheScreen();
  });

  it("has the roster for today's attendance", async () => {
    const campus = await createTestCampus();
    const weekday = getWeekday(getCampusDate(campus, 0));
    const { lecturer, student } = await insertTaughtSection(campus, {
      meetings: [{ weekday, start: '08:00', end: '09:40', room: 'Gedung B 204' }],
    });
    await restartOffline(lecturer, ['ownSections', 'attendanceSessions', student.fullName]);
    await pressButton(/Take attendance/);

    await pressButton('Take attendance today');

    await waitFor(() => expect(screen.getByText(student.fullName)).toBeOnTheScreen());
  });
});
