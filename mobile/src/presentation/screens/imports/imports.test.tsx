import {
  insertCourse,
  insertMember,
  insertSection,
  insertTaughtSection,
  insertTerm,
} from '@sivitas/server/testing/factories';
import { insertGradedSection } from '@sivitas/server/testing/gradeFactories';
import { createCsvFile } from '@sivitas/server/testing/csvFile';
import { screen, waitFor } from '@testing-library/react-native';
import { chooseDropdownOption, pressButton, pressControl } from '@testing/interactions';
import { createTestCampus, renderApp, setOnline } from '@testing/renderApp';

const MEMBER_FILE = createCsvFile('NIM;Nama;Email', '26001;Made Wirawan;made@kampus.example');
const DAMAGED_FILE = createCsvFile(
  'NIM;Nama;Email',
  '1,98503E+17;Made Wirawan;made@kampus.example',
);

async function openAsAdmin(campus, link = 'admin/import') {
  const admin = await insertMember(campus, { role: 'admin' });
  const device = await renderApp({ member: admin, link });
  return { device, listItems: async path => (await admin.api.get(path)).body.items };
}

function chooseFile(device, file, buttonName = 'Choose file') {
  device.nextPick = file;
  return pressButton(buttonName);
}

async function confirmImport(buttonName = 'Import now') {
  await pressButton(buttonName);
  await screen.findByText('Import complete');
}

async function saveDownload(device, buttonName) {
  await pressButton(buttonName);
  await screen.findByText('File saved');
  return device.savedFiles.map(({ name }) => name);
}

describe('import', () => {
  it('previews a file without saving it', async () => {
    const { device, listItems } = await openAsAdmin(await createTestCampus());

    await chooseFile(device, MEMBER_FILE);

    await waitFor(() => expect(screen.getByText('Made Wirawan')).toBeOnTheScreen());
    expect(await listItems('/members?role=student')).toEqual([]);
  });

  it("shows an error's row, column and cause", async () => {
    const { device } = await openAsAdmin(await createTestCampus());

    await chooseFile(device, DAMAGED_FILE);

    await waitFor(() =>
      expect(
        screen.getByText(/Excel damaged this number: it became 1,98503E\+17/),
      ).toBeOnTheScreen(),
    );
    expect(screen.getByText('Row 2')).toBeOnTheScreen();
    expect(screen.getByText('NIM')).toBeOnTheScreen();
  });

  it('imports the corrected file after a refusal', async () => {
    const { device, listItems } = await openAsAdmin(await createTestCampus());
    await chooseFile(device, DAMAGED_FILE);

    await chooseFile(device, MEMBER_FILE, 'Choose corrected file');
    await confirmImport();

    expect(await listItems('/members?role=student')).toMatchObject([{ memberNumber: '26001' }]);
  });

  it('enrolls into the chosen term once its schedule conflict is allowed', async () => {
    const campus = await createTestCampus();
    await insertTerm(campus);
    const term = await insertTerm(campus, { name: '2027 Pendek', isActive: false });
    const schedule = {
      termId: term.id,
      meetings: [{ weekday: 1, start: '08:00', end: '09:40', room: '' }],
    };
    const { student } = await insertTaughtSection(campus, schedule);
    const course = await insertCourse(campus);
    const section = await insertSection(campus, { ...schedule, courseId: course.id });
    const { device, listItems } = await openAsAdmin(campus);
    await pressControl('radio', /Enrollments/);
    await chooseDropdownOption('Term', term.name);
    await chooseFile(
      device,
      createCsvFile('NIM,Kode MK,Kelas', `${student.memberNumber},${course.code},A`),
    );

    await pressButton('Allow schedule conflicts');
    await confirmImport();

    expect(await listItems(`/sections/${section.id}/enrollments`)).toHaveLength(1);
  });

  it('saves the template of the selected kind', async () => {
    const { device } = await openAsAdmin(await createTestCampus());
    await pressControl('radio', /Courses/);

    const fileNames = await saveDownload(device, 'Download template');

    expect(fileNames).toEqual(['Courses template.xlsx']);
  });

  it('disables choosing a file while offline', async () => {
    const { device } = await openAsAdmin(await createTestCampus());

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: /Choose file/ })).toBeDisabled();
  });
});

describe('gradebook spreadsheet', () => {
  async function chooseScoreFile(scores) {
    const graded = await insertGradedSection(await createTestCampus(), { scores: [70] });
    const device = await renderApp({
      member: graded.lecturer,
      link: `courses/${graded.section.id}/grades/spreadsheet`,
    });
    await chooseFile(
      device,
      createCsvFile('NIM;UTS;UAS', `${graded.student.memberNumber};${scores}`),
    );
    return graded;
  }

  it('previews each old and new score', async () => {
    await chooseScoreFile('85,5;90');

    await waitFor(() => expect(screen.getByLabelText('UTS: from 70 to 85.5')).toBeOnTheScreen());
    expect(screen.getByLabelText('UAS: from Blank to 90')).toBeOnTheScreen();
  });

  it('says that an unchanged file has no changes', async () => {
    await chooseScoreFile('70;');

    await waitFor(() => expect(screen.getByText('No changes')).toBeOnTheScreen());
  });

  it('saves the previewed scores', async () => {
    const { lecturer, section } = await chooseScoreFile('88;');

    await confirmImport('Save scores');

    const { body } = await lecturer.api.get(`/sections/${section.id}/grades`);
    expect(Object.values(body.students[0].scoreByComponentId)).toEqual([88]);
  });
});

describe('grade export', () => {
  it("saves the active term's grades", async () => {
    const campus = await createTestCampus();
    await insertTerm(campus, { name: '2026/2027 Genap' });
    await insertGradedSection(campus, { isPublished: true });
    const { device } = await openAsAdmin(campus, 'admin/grade-export');

    const fileNames = await saveDownload(device, 'Download XLSX');

    expect(fileNames).toEqual(['Grades 2026-2027 Genap.xlsx']);
  });

  it('explains a term that has no published grades', async () => {
    const campus = await createTestCampus();
    await insertGradedSection(campus);

    await openAsAdmin(campus, 'admin/grade-export');

    await waitFor(() => expect(screen.getByText('No published grades yet')).toBeOnTheScreen());
  });
});
