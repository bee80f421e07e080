import {
  insertEnrollment,
  insertMember,
  insertTaughtSection,
} from '@sivitas/server/testing/factories';
import { insertGradedSection } from '@sivitas/server/testing/gradeFactories';
import { getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a lecturer sets up, scores and publishes, and the student sees the grade', async ({
  page,
  campus,
}) => {
  const { lecturer, student, section } = await insertTaughtSection(campus);
  const link = `courses/${section.id}?tab=grades`;
  const scores = { Assignments: '88', Quizzes: '84', Midterm: '80', 'Final exam': '90' };
  await openApp(page, { member: lecturer, link });

  await pressButton(page, 'Set up components');
  await pressButton(page, 'Save components');
  await pressButton(page, 'Enter scores');
  for (const [name, score] of Object.entries(scores)) {
    await page.getByRole('radio', { name }).click();
    await page.getByLabel(`${name} score of Ayu Lestari`).fill(score);
  }
  await pressButton(page, 'Save (4)');
  await page.getByText('4 scores saved').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish grades');
  await page.getByText('Grades published').waitFor();
  await openApp(page, { member: student, link });

  await expect(getVisibleText(page, /^86$/)).toBeVisible();
});

test('Next leads down a roster that is longer than the screen', async ({ page, campus }) => {
  const { lecturer, section, components } = await insertGradedSection(campus);
  const scores = Array.from({ length: 30 }, (_value, index) => 60 + index);
  for (const score of scores.slice(1)) {
    const classmate = await insertMember(campus, { fullName: `Mahasiswa ${score}` });
    await insertEnrollment(campus, { sectionId: section.id, studentId: classmate.id });
  }
  await openApp(page, { member: lecturer, link: `courses/${section.id}/grades/edit` });

  await page.getByLabel('UTS score of Ayu Lestari').click();
  for (const score of scores) {
    await page.keyboard.insertText(String(score));
    await pressButton(page, 'Next');
  }
  await pressButton(page, 'Save (30)');
  await page.getByText('30 scores saved').waitFor();

  const { body } = await lecturer.api.get(`/sections/${section.id}/grades`);
  expect(body.students.map(student => student.scoreByComponentId[components[0].id])).toEqual(
    scores,
  );
});
