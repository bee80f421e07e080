import nativeViewMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { insertAssignment, submitFile } from '@sivitas/server/testing/courseworkFactories';
import { insertEnrollment, insertMember } from '@sivitas/server/testing/factories';
import { insertGradedSection } from '@sivitas/server/testing/gradeFactories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '@testing/interactions';
import {
  createTestCampus,
  renderApp,
  restartApp,
  setOnline,
  waitUntilStored,
} from '@testing/renderApp';

const SCORE_LABEL = 'UTS score of Ayu Lestari';

async function arrangeSection(options = {}) {
  return insertGradedSection(await createTestCampus(), options);
}

async function insertClassmate({ campus, section }, fullName) {
  const classmate = await insertMember(campus, { fullName });
  await insertEnrollment(campus, { sectionId: section.id, studentId: classmate.id });
  return classmate;
}

function openGradesTab(member, section) {
  return renderApp({ member, link: `courses/${section.id}?tab=grades` });
}

async function restartGradesOffline({ student, section }) {
  const device = await openGradesTab(student, section);
  await waitUntilStored(device, 'isSuperseded');
  await setOnline(device, false);
  await restartApp(device, { link: `courses/${section.id}?tab=grades` });
}

function getEditorLink(section) {
  return `courses/${section.id}/grades/edit`;
}

function openEditor({ lecturer, section }) {
  return renderApp({ member: lecturer, link: getEditorLink(section) });
}

async function listSavedScores({ lecturer, section, components }) {
  const { body } = await lecturer.api.get(`/sections/${section.id}/grades`);
  return components.map(({ id }) => body.students[0].scoreByComponentId[id] ?? null);
}

describe('publishing', () => {
  it('acceptance check 4: blocks publishing when the weights are 40 and 50', async () => {
    const { lecturer, section } = await arrangeSection({ weights: { UTS: 40, UAS: 50 } });
    await openGradesTab(lecturer, section);

    await pressButton('Publish');

    await waitFor(() => expect(screen.getByText(/weights must total 100%/)).toBeOnTheScreen());
  });

  it('acceptance check 5: shows the student 86 and A once 80 and 90 are published', async () => {
    const { lecturer, student, section } = await arrangeSection({ scores: [80, 90] });
    await openGradesTab(lecturer, section);

    await pressButton('Publish');
    await pressButton('Publish grades');
    await screen.findByText('Grades published');
    await screen.unmount();
    await openGradesTab(student, section);

    await waitFor(() => expect(screen.getByText('86')).toBeOnTheScreen());
    expect(screen.getByText('A')).toBeOnTheScreen();
  });

  it('states the number of blank scores', async () => {
    const { lecturer, section } = await arrangeSection({ scores: [80] });
    await openGradesTab(lecturer, section);

    await pressButton('Publish');

    await waitFor(() =>
      expect(screen.getByText('1 score is blank and will count as 0.')).toBeOnTheScreen(),
    );
  });

  it('is blocked by an unsaved score', async () => {
    const { lecturer, section } = await arrangeSection();
    await openGradesTab(lecturer, section);
    await pressButton('Enter scores');
    await fillField(SCORE_LABEL, '75');
    await pressButton('Back');

    await pressButton('Publish');

    await waitFor(() => expect(screen.getByText('Save your scores first')).toBeOnTheScreen());
  });
});

describe('the components form', () => {
  it('keeps the scores of a component whose weight changes', async () => {
    const fixture = await arrangeSection({ scores: [80, 90] });
    await openGradesTab(fixture.lecturer, fixture.section);
    await pressButton('Edit: Components');

    await fillField('Weight of component 1', '33,3');
    await pressButton('Save components');
    await screen.findByText('Components saved');

    await waitFor(() => expect(screen.getByText('Total 93.3%')).toBeOnTheScreen());
    expect(await listSavedScores(fixture)).toEqual([80, 90]);
  });
});

describe('the grade editor', () => {
  it('acceptance check 9: denies a student who opens its deep link', async () => {
    const { student, section } = await arrangeSection();

    await renderApp({ member: student, link: getEditorLink(section) });

    await waitFor(() => expect(screen.getByText('Access denied')).toBeOnTheScreen());
  });

  it('saves 85,5 as 85.5 and leaves a score that changed elsewhere', async () => {
    const fixture = await arrangeSection({ scores: [80, 90] });
    const { lecturer, student, components } = fixture;
    await openEditor(fixture);
    await fillField(SCORE_LABEL, '85,5');
    const entry = { componentId: components[1].id, studentId: student.id, score: 95 };
    await lecturer.api.put('/grades', { entries: [entry] });

    await pressButton('Save (1)');
    await screen.findByText('1 score saved');

    expect(await listSavedScores(fixture)).toEqual([85.5, 95]);
  });

  it('lists only the students who match a search', async () => {
    const fixture = await arrangeSection();
    await insertClassmate(fixture, 'Sutarno');
    await openEditor(fixture);
    await pressButton('Find a student');

    await fillField('Name or member number', 'sutarno');

    await waitFor(() => expect(screen.queryByText('Ayu Lestari')).not.toBeOnTheScreen());
    expect(screen.getByText('Sutarno')).toBeOnTheScreen();
  });

  it('clears a score whose text is deleted', async () => {
    const fixture = await arrangeSection({ scores: [80, 90] });
    await openEditor(fixture);
    await fillField(SCORE_LABEL, '');

    await pressButton('Save (1)');
    await screen.findByRole('button', { name: 'Save', disabled: true });

    expect(await listSavedScores(fixture)).toEqual([null, 90]);
  });

  it('names a score over 100 instead of saving it', async () => {
    await openEditor(await arrangeSection());
    await fillField(SCORE_LABEL, '855');

    await pressButton('Save (1)');

    await waitFor(() => expect(screen.getByText('Ayu Lestari · UTS')).toBeOnTheScreen());
  });

  it('keeps a score typed offline, marked unsaved, after a restart', async () => {
    const fixture = await arrangeSection();
    const device = await openEditor(fixture);
    await waitUntilStored(device, 'scoreByComponentId');
    await setOnline(device, false);
    await fillField(SCORE_LABEL, '77,25');
    await waitUntilStored(device, '77,25');

    await restartApp(device, { link: getEditorLink(fixture.section) });

    await waitFor(() => expect(screen.getByLabelText(SCORE_LABEL)).toHaveDisplayValue('77,25'));
    expect(screen.getByText('Unsaved')).toBeOnTheScreen();
  });

  it('moves the focus to the next student on Next', async () => {
    const fixture = await arrangeSection();
    await insertClassmate(fixture, 'Bagas Saputra');
    await openEditor(fixture);
    await fireEvent(await screen.findByLabelText(SCORE_LABEL), 'focus');

    await pressButton('Next');

    const focusedInput = nativeViewMethods.focus.mock.contexts.at(-1);
    expect(focusedInput.props['aria-label']).toBe('UTS score of Bagas Saputra');
  });

  it("copies an assignment's scores, and clears nothing for an unscored submission", async () => {
    const fixture = await arrangeSection({ scores: [80] });
    const { campus, lecturer, student, section } = fixture;
    const classmate = await insertClassmate(fixture, 'Bagas Saputra');
    const assignment = await insertAssignment(campus, { sectionId: section.id, title: 'Esai' });
    await submitFile(student, assignment.id);
    const { body: submission } = await submitFile(classmate, assignment.id);
    await lecturer.api.patch(`/submissions/${submission.id}`, { score: 92.5 });
    await openEditor(fixture);

    await pressButton('More options');
    await pressButton(/Copy from an assignment/);
    await pressButton(/Esai/);
    await screen.findByText(/1 score copied/);

    await waitFor(() =>
      expect(screen.getByLabelText('UTS score of Bagas Saputra')).toHaveDisplayValue('92.5'),
    );
    expect(screen.getByLabelText(SCORE_LABEL)).toHaveDisplayValue('80');
  });

  it('re-renders only one row and the totals when one of 300 students is scored', async () => {
    const fixture = await arrangeSection({ capacity: 300 });
    await Promise.all(
      Array.from({ length: 299 }, (_value, index) =>
        insertClassmate(fixture, `Mahasiswa ${index}`),
      ),
    );
    await openEditor(fixture);
    await screen.findByLabelText('UTS score of Mahasiswa 100');
    // Each render of a row gives its input a new onSubmitEditing function.
    const inputs = screen.getAllByLabelText(/^UTS score of/);
    const initialHandlers = inputs.map(input => input.props.onSubmitEditing);

    await fillField(SCORE_LABEL, '90');

    const renderedInputs = inputs.filter(
      input => !initialHandlers.includes(input.props.onSubmitEditing),
    );
    expect(renderedInputs.map(input => input.props['aria-label'])).toEqual([SCORE_LABEL]);
    expect(screen.getByText('1/300 scored')).toBeOnTheScreen();
  });
});

describe("a student's grades", () => {
  it('say that they are not published yet', async () => {
    const { student, section } = await arrangeSection({ scores: [80, 90] });

    await openGradesTab(student, section);

    await waitFor(() => expect(screen.getByText('Grades are not published yet')).toBeOnTheScreen());
  });

  it('show their load time after an offline restart', async () => {
    const fixture = await arrangeSection({ scores: [80, 80], isPublished: true });

    await restartGradesOffline(fixture);

    await waitFor(() => expect(screen.getByText(/^Last loaded: /)).toBeOnTheScreen());
  });

  it('open offline after a restart, together with the transcript', async () => {
    await restartGradesOffline(await arrangeSection({ scores: [80, 80], isPublished: true }));

    await pressButton(/Transcript/);

    await waitFor(() => expect(screen.getByText('IPS 3.50')).toBeOnTheScreen());
  });
});
