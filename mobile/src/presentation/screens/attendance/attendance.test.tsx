import {
  insertAttendanceHistory,
  insertAttendanceSession,
  insertClassmate,
} from '@sivitas/server/testing/courseworkFactories';
import { getCampusDate, insertTaughtSection } from '@sivitas/server/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '@testing/interactions';
import {
  createTestCampus,
  renderApp,
  restartApp,
  setOnline,
  testStack,
  waitUntilStored,
} from '@testing/renderApp';

/** A section with Ayu Lestari and Bagas Saputra. */
async function createClass() {
  const campus = await createTestCampus();
  const { lecturer, student, section } = await insertTaughtSection(campus, { capacity: 300 });
  await insertClassmate(campus, section.id);
  return { campus, lecturer, student, section, link: `courses/${section.id}?tab=attendance` };
}

async function openSavedSession({ campus, lecturer, section }, dayOffset = 0) {
  const { id } = await insertAttendanceSession(campus, section, getCampusDate(campus, dayOffset));
  await renderApp({ member: lecturer, link: `courses/${section.id}/attendance/${id}` });
  await screen.findByText('Ayu Lestari');
}

/** Opens the course's overview, then restarts the app offline on the Attendance tab. */
async function restartOffline({ lecturer, section, link }, cachedText = 'attendanceSessions') {
  const device = await renderApp({ member: lecturer, link: `courses/${section.id}` });
  await waitUntilStored(device, 'Bagas Saputra');
  await waitUntilStored(device, cachedText);
  await setOnline(device, false);
  await restartApp(device, { link });
  return device;
}

function waitUntilSynced() {
  return waitFor(() => expect(screen.queryAllByText('pending')).toHaveLength(0));
}

function countIdempotencyKeys(sessionId) {
  return testStack.database.execute('SELECT FROM attendance_mark_keys WHERE session_id = $1', [
    sessionId,
  ]);
}

describe('offline', () => {
  it('marks made offline arrive exactly once after a restart and lost responses', async () => {
    const { lecturer, section, link } = await createClass();
    const device = await restartOffline({ lecturer, section, link });
    await pressButton('Take attendance today');
    await pressControl('radio', 'Bagas Saputra: Late');
    await pressButton('Mark the last one present');
    await waitUntilStored(device, 'Ayu Lestari\\",\\"status');
    await restartApp(device, { link });
    await screen.findByText('pending');
    for (const requestPattern of ['POST .*/sessions$', 'POST .*/marks$']) {
      await testStack.injectFault(lecturer, {
        action: 'loseResponse',
        requestPattern,
        requestCount: 1,
      });
    }

    await setOnline(device, true);

    await waitUntilSynced();
    const { body } = await lecturer.api.get(`/sections/${section.id}/attendance/sessions`);
    expect(body.items).toMatchObject([{ counts: { present: 1, late: 1, excused: 0, absent: 0 } }]);
    expect(await countIdempotencyKeys(body.items[0].id)).toBe(2);
  });

  it("shows a recent session's marks although only the course was opened", async () => {
    const taughtClass = await createClass();
    await insertAttendanceHistory(taughtClass.student, taughtClass.section, ['excused']);
    await restartOffline(taughtClass, 'attendanceMarks');

    await pressButton(/Meeting 1/);

    await waitFor(() =>
      expect(screen.getByRole('radio', { name: 'Ayu Lestari: Excused' })).toBeChecked(),
    );
  });
});

describe('a session', () => {
  /** A name's `Text` builds a new style array on each render, so its identity shows a render. */
  function getStyleByStudentName() {
    const names = screen.getAllByText(/^(Ayu Lestari|Bagas Saputra|Student \d+)$/);
    return new Map(names.map(({ props }) => [props.children, props.style]));
  }

  it('renders only the marked row and the totals again in a class of 300', async () => {
    const taughtClass = await createClass();
    for (let index = 2; index < 300; index++) {
      await insertClassmate(taughtClass.campus, taughtClass.section.id, `Student ${index}`);
    }
    await openSavedSession(taughtClass);
    await screen.findByText('Student 101');
    const stylesBefore = getStyleByStudentName();

    await pressControl('radio', 'Bagas Saputra: Absent');

    await waitUntilSynced();
    const stylesAfter = getStyleByStudentName();
    const renderedNames = [...stylesBefore.keys()].filter(
      name => stylesBefore.get(name) !== stylesAfter.get(name),
    );
    expect(renderedNames).toEqual(['Bagas Saputra']);
    expect(screen.getByLabelText('Absent: 1')).toBeOnTheScreen();
  });

  it('keeps a sent mark on screen without reloading', async () => {
    const taughtClass = await createClass();
    await openSavedSession(taughtClass);
    await testStack.injectFault(taughtClass.lecturer, { action: 'fail', requestPattern: '^GET' });

    await pressControl('radio', 'Ayu Lestari: Late');

    await waitUntilSynced();
    expect(screen.getByRole('radio', { name: 'Ayu Lestari: Late' })).toBeChecked();
  });

  it('shows why the server refused a mark', async () => {
    const taughtClass = await createClass();
    await openSavedSession(taughtClass);
    await testStack.injectFault(taughtClass.lecturer, {
      action: 'refuse',
      code: 'attendance_locked',
      requestPattern: '^POST',
    });

    await pressControl('radio', 'Ayu Lestari: Late');

    await waitFor(() =>
      expect(screen.getByText(/only an admin can change attendance/)).toBeOnTheScreen(),
    );
  });

  it('is read-only for the lecturer after 7 days', async () => {
    await openSavedSession(await createClass(), -8);

    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('is offered first when its date is opened again', async () => {
    const { campus, lecturer, section, link } = await createClass();
    await insertAttendanceSession(campus, section);
    await renderApp({ member: lecturer, link });

    await pressButton('Take attendance today');

    await waitFor(() => expect(screen.getByText('Continue meeting 1')).toBeOnTheScreen());
  });
});

describe('a rate under 75%', () => {
  async function createLowRate() {
    const taughtClass = await createClass();
    const { student, section } = taughtClass;
    await insertAttendanceHistory(student, section, ['present', 'late', 'absent']);
    return taughtClass;
  }

  it('warns the student', async () => {
    const { student, link } = await createLowRate();

    await renderApp({ member: student, link });

    await waitFor(() => expect(screen.getByText(/Your attendance is under 75%/)).toBeOnTheScreen());
  });

  it("appears in the lecturer's report", async () => {
    const { lecturer, link } = await createLowRate();
    await renderApp({ member: lecturer, link });
    await pressButton(/Class attendance/);

    await pressControl('radio', 'Under 75% (1)');

    await waitFor(() => expect(screen.getByText('Ayu Lestari')).toBeOnTheScreen());
    expect(screen.queryByText('Bagas Saputra')).toBeNull();
  });
});

it('saves the report as a workbook', async () => {
  const { lecturer, section } = await createClass();
  const link = `courses/${section.id}/attendance/report`;
  const device = await renderApp({ member: lecturer, link });

  await pressButton('Export to Excel');

  await screen.findByText('File saved');
  expect(device.savedFiles.map(file => file.name)).toEqual(['Attendance Basis Data A.xlsx']);
});
