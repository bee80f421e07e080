import { insertAssignment } from '@sivitas/server/testing/courseworkFactories';
import {
  insertCourse,
  insertEnrollment,
  insertMember,
  insertSection,
  insertTaughtSection,
  insertTerm,
} from '@sivitas/server/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { chooseDropdownOption, pressButton } from '@testing/interactions';
import {
  createTestCampus,
  openLink,
  renderApp,
  restartApp,
  setOnline,
  waitUntilStored,
} from '@testing/renderApp';

const meeting = { weekday: 6, start: '18:30', end: '21:00', room: 'Gedung B 204' };
const MEETING_TIME = 'Saturday, 18.30 – 21.00 WIB';

async function createTaughtSection() {
  const campus = await createTestCampus();
  return { campus, ...(await insertTaughtSection(campus, { meetings: [meeting] })) };
}

/** Loads only the course list, then starts the app offline at `link`. */
async function restartOffline(member, link) {
  const device = await renderApp({ member, link: 'courses' });
  await waitUntilStored(device, 'ownSections');
  await setOnline(device, false);
  await restartApp(device, { link });
}

describe('the course list', () => {
  it('is empty in an institution without terms', async () => {
    const member = await insertMember(await createTestCampus());

    await renderApp({ member, link: 'courses' });

    await waitFor(() => expect(screen.getByText('No courses this term.')).toBeOnTheScreen());
  });

  it('switches to a past term', async () => {
    const { campus, student } = await createTaughtSection();
    const term = await insertTerm(campus, { startDate: '2020-02-03', isActive: false });
    const course = await insertCourse(campus, { title: 'Kalkulus I' });
    const section = await insertSection(campus, { termId: term.id, courseId: course.id });
    await insertEnrollment(campus, { sectionId: section.id, studentId: student.id });
    await renderApp({ member: student, link: 'courses' });

    await chooseDropdownOption('Term', term.name);

    await waitFor(() => expect(screen.getByText('Kalkulus I')).toBeOnTheScreen());
  });

  it('shows its load time offline', async () => {
    const { student } = await createTaughtSection();

    await restartOffline(student, 'courses');

    await waitFor(() => expect(screen.getByText(/^Last loaded: /)).toBeOnTheScreen());
  });

  it('counts the assignments that are due', async () => {
    const { campus, student, section } = await createTaughtSection();
    await insertAssignment(campus, { sectionId: section.id });

    await renderApp({ member: student, link: 'courses' });

    await waitFor(() => expect(screen.getByText('1 due')).toBeOnTheScreen());
  });
});

describe('a course', () => {
  it('opens offline before its first visit', async () => {
    const { student } = await createTaughtSection();
    await restartOffline(student, 'courses');

    await pressButton(/Basis Data/);

    await waitFor(() => expect(screen.getByText(MEETING_TIME)).toBeOnTheScreen());
  });

  it('lists the work that its student has yet to submit', async () => {
    const { campus, student, section } = await createTaughtSection();
    await insertAssignment(campus, { sectionId: section.id, title: 'Diagram ER' });

    await renderApp({ member: student, link: `courses/${section.id}` });

    await waitFor(() => expect(screen.getByText('Diagram ER')).toBeOnTheScreen());
  });

  it('shows the roster to its lecturer', async () => {
    const { lecturer, section } = await createTaughtSection();

    await renderApp({ member: lecturer, link: `courses/${section.id}` });

    await waitFor(() => expect(screen.getByText('Ayu Lestari')).toBeOnTheScreen());
  });

  it('denies its deep link to a student of another section', async () => {
    const { campus, section } = await createTaughtSection();
    const { student } = await insertTaughtSection(campus);

    await renderApp({ member: student, link: `courses/${section.id}` });

    await waitFor(() => expect(screen.getByText('Access denied')).toBeOnTheScreen());
  });

  it('denies its deep link to a dropped student who has it cached', async () => {
    const { campus, student, section, enrollment } = await createTaughtSection();
    const admin = await insertMember(campus, { role: 'admin' });
    const device = await renderApp({ member: student, link: 'courses' });
    await waitUntilStored(device, 'ownSections');
    await admin.api.delete(`/enrollments/${enrollment.id}`);

    await openLink(device, `courses/${section.id}`);

    await waitFor(() => expect(screen.getByText('Access denied')).toBeOnTheScreen());
  });
});

describe('the timetable', () => {
  it('opens the course of a meeting', async () => {
    const { student } = await createTaughtSection();
    await renderApp({ member: student, link: 'timetable' });

    await pressButton(new RegExp(MEETING_TIME));

    await waitFor(() =>
      expect(screen.getByRole('tab', { name: 'Overview', selected: true })).toBeOnTheScreen(),
    );
  });

  it('shows its load time offline', async () => {
    const { student } = await createTaughtSection();

    await restartOffline(student, 'timetable');

    await waitFor(() => expect(screen.getByText(/^Last loaded: /)).toBeOnTheScreen());
  });

  it('opens offline', async () => {
    const { student } = await createTaughtSection();

    await restartOffline(student, 'timetable');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: new RegExp(MEETING_TIME) })).toBeOnTheScreen(),
    );
  });
});
