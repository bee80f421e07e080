import { addPost, insertSectionThread } from '@sivitas/server/testing/discussionFactories';
import {
  getCampusDate,
  insertCourse,
  insertEnrollment,
  insertMember,
  insertSection,
  insertTaughtSection,
} from '@sivitas/server/testing/factories';
import { insertGradedSection } from '@sivitas/server/testing/gradeFactories';
import { screen, waitFor } from '@testing-library/react-native';
import { FakeDevice } from '@testing/fakeDevice';
import { fillField, pickDateTime, pressButton } from '@testing/interactions';
import { createTestCampus, renderApp, restartApp } from '@testing/renderApp';

const meetings = [{ weekday: 1, start: '08:00', end: '09:40', room: 'B 204' }];

async function openAsAdmin(campus, link) {
  await renderApp({ member: await insertMember(campus, { role: 'admin' }), link });
}

async function submitNewCourse({ credits = '3' } = {}) {
  await pressButton('New course');
  await fillField('Title', 'Struktur Data');
  await fillField('Code', 'IF2110');
  await fillField('Credits (SKS)', credits);
  await pressButton('Create course');
}

async function submitNewTerm(campus) {
  await pressButton('New term');
  await fillField('Name', 'Ganjil');
  await pickDateTime('First day', { date: getCampusDate(campus) });
  await pickDateTime('Last day', { date: getCampusDate(campus, 111) });
  await pressButton('Create term');
}

async function requestSectionDeletion() {
  await pressButton(/^More options/);
  await pressButton(/Delete section/);
  await pressButton('Delete section');
}

it("acceptance check 2: the first section appears in its lecturer's course list", async () => {
  const campus = await createTestCampus();
  const lecturer = await insertMember(campus, { role: 'lecturer', fullName: 'Sri Rahayu' });
  await openAsAdmin(campus, 'admin/courses');

  await submitNewCourse();
  await pressButton('New section');
  await submitNewTerm(campus);
  await fillField('Section name', 'A');
  await fillField('Capacity', '40');
  await pressButton(/^Lecturer:/);
  await pressButton(/Sri Rahayu/);
  await pressButton('Create section');
  await screen.findByText('Section created');

  await restartApp(new FakeDevice(), { member: lecturer, link: 'courses' });
  await waitFor(() => expect(screen.getByText('IF2110 · Class A · 3 SKS')).toBeOnTheScreen());
});

describe('a course', () => {
  it('shows an error for 7 credits and keeps the form', async () => {
    await openAsAdmin(await createTestCampus(), 'admin/courses');

    await submitNewCourse({ credits: '7' });

    await waitFor(() => expect(screen.getByText('Enter 6 or less.')).toBeOnTheScreen());
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Struktur Data');
  });

  it('says why it cannot be deleted while it has sections', async () => {
    const campus = await createTestCampus();
    const { courseId } = await insertSection(campus);
    await openAsAdmin(campus, `admin/courses/${courseId}/sections`);
    await screen.findByText(/^Class A/);

    await pressButton('Delete course');

    await waitFor(() =>
      expect(screen.getByText('A course with sections cannot be deleted.')).toBeOnTheScreen(),
    );
  });
});

describe('a section', () => {
  it('shows an error when a meeting ends before it starts', async () => {
    const campus = await createTestCampus();
    const section = await insertSection(campus, { meetings });
    await openAsAdmin(campus, `admin/sections/form?sectionId=${section.id}`);

    await pickDateTime('Ends', { time: '07:00' });
    await pressButton('Save changes');

    await waitFor(() =>
      expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen(),
    );
  });

  it('saves a conflicting meeting once the warning is overridden', async () => {
    const campus = await createTestCampus();
    const { student } = await insertTaughtSection(campus, { meetings });
    const section = await insertSection(campus);
    await insertEnrollment(campus, { sectionId: section.id, studentId: student.id });
    await openAsAdmin(campus, `admin/sections/form?sectionId=${section.id}`);
    await pressButton('Add meeting');
    await pressButton('Save changes');

    await pressButton('Save anyway');

    await waitFor(() => expect(screen.getByText('Changes saved')).toBeOnTheScreen());
  });

  it('is deleted after a second confirmation that counts its posts', async () => {
    const { campus, student, section, thread } = await insertSectionThread(
      await createTestCampus(),
    );
    await addPost(student, thread.id, 'Mengapa?');
    await openAsAdmin(campus, `admin/courses/${section.courseId}/sections`);
    await requestSectionDeletion();
    await screen.findByText('1 post');

    await pressButton('Delete everything');

    await waitFor(() => expect(screen.getByText('No sections yet')).toBeOnTheScreen());
  });

  it('says why it cannot be deleted once it has grades', async () => {
    const campus = await createTestCampus();
    const { section } = await insertGradedSection(campus, { scores: [80] });
    await openAsAdmin(campus, `courses/${section.id}`);

    await requestSectionDeletion();

    await waitFor(() =>
      expect(screen.getByText(/A section with grades cannot be deleted/)).toBeOnTheScreen(),
    );
  });
});

describe('enrollments', () => {
  it('acceptance check 3: a third student is refused with "section full"', async () => {
    const campus = await createTestCampus();
    const { section } = await insertTaughtSection(campus, { capacity: 2 });
    const { id: studentId } = await insertMember(campus);
    await insertEnrollment(campus, { sectionId: section.id, studentId });
    await insertMember(campus, { fullName: 'Sutarno' });
    await openAsAdmin(campus, 'admin/enrollments');
    await pressButton(/Basis Data/);
    await pressButton('Add students');

    await pressButton(/Sutarno/);

    await waitFor(() => expect(screen.getByText(/section full/)).toBeOnTheScreen());
  });

  it('enrolls a student once the warning that names the other section is overridden', async () => {
    const campus = await createTestCampus();
    await insertTaughtSection(campus, { meetings });
    const { id: courseId } = await insertCourse(campus, { title: 'Kalkulus II' });
    const section = await insertSection(campus, { courseId, meetings });
    await openAsAdmin(campus, `courses/${section.id}/roster`);
    await pressButton('Add students');
    await pressButton(/Ayu Lestari/);
    await screen.findByText('Basis Data A');

    await pressButton('Enroll anyway');

    await waitFor(() => expect(screen.getByText('Enrolled')).toBeOnTheScreen());
  });

  it('removes a student after confirmation', async () => {
    const campus = await createTestCampus();
    const { section } = await insertTaughtSection(campus);
    await openAsAdmin(campus, `courses/${section.id}/roster`);
    await pressButton('Remove Ayu Lestari');

    await pressButton('Remove from section');

    await waitFor(() => expect(screen.getByText('No students yet')).toBeOnTheScreen());
  });
});
