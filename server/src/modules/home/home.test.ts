import { DAY_MS, homeSchema, HOUR_MS } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import {
  insertAssignment,
  insertAttendanceSession,
  submitFile,
} from '../../testing/courseworkFactories';
import { insertStudyGroup, inviteToGroup } from '../../testing/discussionFactories';
import {
  getCampusDate,
  getTimestamp,
  insertActivity,
  insertEnrollment,
  insertMember,
  insertRegistration,
  insertSection,
  insertTerm,
} from '../../testing/factories';
import { createSectionServer } from '../../testing/sectionServer';
import { createTestServer } from '../../testing/testServer';

async function getHome(member) {
  return homeSchema.parse((await member.api.get('/home')).body);
}

it('returns empty lists in an institution with no term', async () => {
  const { campus } = await createTestServer();

  const home = await getHome(await insertMember(campus, { role: 'admin' }));

  expect(home).toMatchObject({ activeTerm: null, sections: [], pendingAssignments: [] });
});

describe('sections', () => {
  it('omits a dropped section and a section of another term', async () => {
    const { campus, student, section } = await createSectionServer();
    const pastTerm = await insertTerm(campus, { isActive: false });
    const pastSection = await insertSection(campus, { termId: pastTerm.id });
    const droppedSection = await insertSection(campus);
    await insertEnrollment(campus, { sectionId: pastSection.id, studentId: student.id });
    await insertEnrollment(campus, {
      sectionId: droppedSection.id,
      studentId: student.id,
      status: 'dropped',
    });

    const { sections } = await getHome(student);

    expect(sections).toMatchObject([{ id: section.id, isTaught: false }]);
  });

  it('gives the lecturer the date of the latest attendance session', async () => {
    const { campus, lecturer, section } = await createSectionServer();
    await insertAttendanceSession(campus, section, '2027-03-09');
    await insertAttendanceSession(campus, section, '2027-03-02');

    const { sections } = await getHome(lecturer);

    expect(sections).toMatchObject([{ isTaught: true, lastAttendanceDate: '2027-03-09' }]);
  });

  it("reports today's attendance session although a later date has one", async () => {
    const { campus, lecturer, section } = await createSectionServer();
    const { date } = await insertAttendanceSession(campus, section);
    await insertAttendanceSession(campus, section, getCampusDate(campus, 7));

    const { sections } = await getHome(lecturer);

    expect(sections).toMatchObject([{ lastAttendanceDate: date }]);
  });
});

describe('pendingAssignments', () => {
  it("lists only a student's unsubmitted assignments", async () => {
    const { campus, student, section } = await createSectionServer();
    const unsubmitted = await insertAssignment(campus, { sectionId: section.id });
    await submitFile(student, (await insertAssignment(campus, { sectionId: section.id })).id);

    const { pendingAssignments } = await getHome(student);

    expect(pendingAssignments).toMatchObject([{ id: unsubmitted.id, unscoredCount: null }]);
  });

  it("counts the unscored submissions of a lecturer's active students", async () => {
    const { campus, lecturer, student, section } = await createSectionServer();
    const admin = await insertMember(campus, { role: 'admin' });
    const droppedStudent = await insertMember(campus);
    const enrollment = await insertEnrollment(campus, {
      sectionId: section.id,
      studentId: droppedStudent.id,
    });
    const assignment = await insertAssignment(campus, { sectionId: section.id });
    await submitFile(student, assignment.id);
    await submitFile(droppedStudent, assignment.id);
    await admin.api.delete(`/enrollments/${enrollment.id}`);

    const { pendingAssignments } = await getHome(lecturer);

    expect(pendingAssignments).toMatchObject([{ id: assignment.id, unscoredCount: 1 }]);
  });
});

describe('upcomingActivities', () => {
  it('lists the next three, soonest first', async () => {
    const { campus, student } = await createSectionServer();
    for (const dayCount of [4, 2, 1, 3]) {
      await insertActivity(campus, {
        title: `Day ${dayCount}`,
        startAt: getTimestamp(campus, dayCount * DAY_MS),
      });
    }

    const { upcomingActivities } = await getHome(student);

    expect(upcomingActivities.map(({ title }) => title)).toEqual(['Day 1', 'Day 2', 'Day 3']);
  });

  it('omits draft, cancelled and started activities', async () => {
    const { campus, student } = await createSectionServer();
    await insertActivity(campus, { status: 'draft', organizerId: student.id });
    await insertActivity(campus, { status: 'cancelled' });
    await insertActivity(campus, { startAt: getTimestamp(campus, -HOUR_MS) });

    expect((await getHome(student)).upcomingActivities).toEqual([]);
  });
});

it('lists a group invitation with the inviter', async () => {
  const { campus } = await createTestServer();
  const { owner, nonMember, group } = await insertStudyGroup(campus);
  await inviteToGroup(owner, group.id, nonMember);

  const { groupInvitations } = await getHome(nonMember);

  expect(groupInvitations).toEqual([
    { groupId: group.id, groupName: group.name, inviterName: owner.fullName },
  ]);
});

it('omits an announcement once it has been read', async () => {
  const { lecturer, student, section } = await createSectionServer();
  const announcement = { scope: 'section', scopeId: section.id, body: 'Bawa laptop.' };
  const { body: read } = await lecturer.api.post('/announcements', {
    ...announcement,
    title: 'Read',
  });
  await lecturer.api.post('/announcements', { ...announcement, title: 'Unread' });
  await student.api.post(`/announcements/${read.id}/read`);

  expect((await getHome(student)).unreadAnnouncements).toMatchObject([{ title: 'Unread' }]);
});

it('counts unread notifications', async () => {
  const { campus, lecturer, student } = await createSectionServer();
  const activity = await insertActivity(campus, { organizerId: lecturer.id });
  await insertRegistration(campus, { activityId: activity.id, memberId: student.id });
  await lecturer.api.patch(`/activities/${activity.id}/status`, { status: 'cancelled' });

  expect((await getHome(student)).unreadNotificationCount).toBe(1);
});
