import { HOUR_MS } from '@sivitas/contract';
import {
  insertAssignment,
  insertClassmate,
  submitFile,
} from '@sivitas/server/testing/courseworkFactories';
import { getTimestamp, insertTaughtSection } from '@sivitas/server/testing/factories';
import { createPdfFile } from '@sivitas/server/testing/files';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pickDateTime, pressButton, pressControl } from '@testing/interactions';
import { createTestCampus, renderApp } from '@testing/renderApp';

async function createAssignment({ dueOffsetMs = HOUR_MS } = {}) {
  const campus = await createTestCampus();
  const { section, student, lecturer } = await insertTaughtSection(campus);
  const classmate = await insertClassmate(campus, section.id);
  const dueAt = getTimestamp(campus, dueOffsetMs);
  const { id } = await insertAssignment(campus, { sectionId: section.id, dueAt });
  return {
    id,
    section,
    student,
    classmate,
    lecturer,
    link: `courses/${section.id}/assignments/${id}`,
  };
}

async function attachPdf(device, buttonName, fileName) {
  device.nextPick = createPdfFile({ name: fileName });
  await pressButton(buttonName);
  await pressButton(/Choose a file/);
}

describe('a student', () => {
  it('acceptance check 6: a PDF uploaded an hour after the due date is saved as late', async () => {
    const { student, link } = await createAssignment({ dueOffsetMs: -HOUR_MS });
    const device = await renderApp({ member: student, link });

    await attachPdf(device, 'Submit a file', 'jawaban.pdf');
    await pressButton('Submit');

    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: /jawaban\.pdf.*Submitted late/ }),
      ).toBeOnTheScreen(),
    );
  });

  it('replaces the file before the due date', async () => {
    const { id, student, link } = await createAssignment();
    await submitFile(student, id);
    const device = await renderApp({ member: student, link });

    await attachPdf(device, 'Replace file', 'revisi.pdf');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /revisi\.pdf/ })).toBeOnTheScreen(),
    );
  });

  it('is not offered a replacement after the due date', async () => {
    const { id, student, link } = await createAssignment({ dueOffsetMs: -HOUR_MS });
    await submitFile(student, id);

    await renderApp({ member: student, link });

    await waitFor(() => expect(screen.getByText(/can no longer be replaced/)).toBeOnTheScreen());
    expect(screen.queryByRole('button', { name: 'Replace file' })).toBeNull();
  });

  it('is denied the scoring screen', async () => {
    const { id, student, link } = await createAssignment();
    await submitFile(student, id);

    await renderApp({ member: student, link: `${link}/students/${student.id}` });

    await waitFor(() => expect(screen.getByText('Access denied')).toBeOnTheScreen());
  });
});

describe('a lecturer', () => {
  it('creates an assignment whose due date is in campus time', async () => {
    const { lecturer, section } = await insertTaughtSection(await createTestCampus());
    await renderApp({ member: lecturer, link: `courses/${section.id}?tab=assignments` });

    await pressButton('New assignment');
    await fillField('Title', 'Kueri agregasi');
    await pickDateTime('Due date', { date: '2099-03-12', time: '17:00' });
    await pressButton('Create assignment');

    await waitFor(() => expect(screen.getByText('Due: 12 Mar 2099, 17.00 WIB')).toBeOnTheScreen());
  });

  it('deletes an assignment without submissions', async () => {
    const { lecturer, section } = await createAssignment();
    await renderApp({ member: lecturer, link: `courses/${section.id}?tab=assignments` });
    await pressButton(/Normalisasi skema/);

    await pressButton('More options');
    await pressButton(/Delete assignment/);
    await pressButton('Delete');

    await waitFor(() => expect(screen.getByText('No assignments yet')).toBeOnTheScreen());
  });

  it('lists only the students who have not submitted', async () => {
    const { id, student, lecturer, link } = await createAssignment();
    await submitFile(student, id);
    await renderApp({ member: lecturer, link });

    await pressControl('radio', 'Not submitted (1)');

    await waitFor(() => expect(screen.getByText('Bagas Saputra')).toBeOnTheScreen());
    expect(screen.queryByText('Ayu Lestari')).toBeNull();
  });

  it('scores one submission after another', async () => {
    const { id, student, classmate, lecturer, link } = await createAssignment();
    await submitFile(student, id);
    await submitFile(classmate, id);
    await renderApp({ member: lecturer, link });

    await pressButton(/Ayu Lestari/);
    await fillField('Score', '85,5');
    await pressButton('Save and go to next');
    await screen.findByRole('button', { name: 'Save score' });
    await fillField('Score', '70');
    await pressButton('Save score');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Ayu Lestari.*85\.5$/ })).toBeOnTheScreen(),
    );
    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Bagas Saputra.*70$/ })).toBeOnTheScreen(),
    );
  });
});
