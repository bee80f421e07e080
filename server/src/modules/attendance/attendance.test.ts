import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@sivitas/contract';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import {
  createMarkInput,
  insertAttendanceHistory,
  insertAttendanceSession,
  insertClassmate,
} from '../../testing/courseworkFactories';
import {
  getCampusDate,
  getTimestamp,
  insertEnrollment,
  insertMember,
} from '../../testing/factories';
import { createSectionServer } from '../../testing/sectionServer';

/** The session's date is 9 March 2027. */
async function createAttendanceFixture() {
  const server = await createSectionServer();
  const session = await insertAttendanceSession(server.campus, server.section);
  const path = `/attendance/sessions/${session.id}/marks`;
  return {
    ...server,
    session,
    sendMarks: (marks, member = server.lecturer) => member.api.post(path, { marks }),
    async listStatuses(member = server.lecturer) {
      return (await member.api.get(path)).body.items.map(mark => mark.status);
    },
  };
}

describe('POST /attendance/sessions', () => {
  it('allows a second session on the same date', async () => {
    const { lecturer, session } = await createAttendanceFixture();
    const input = { id: randomUUID(), sectionId: session.sectionId, date: session.date };

    const response = await lecturer.api.post('/attendance/sessions', input);

    expect(response).toMatchObject({ status: 201, body: { ...input, openedBy: lecturer.id } });
  });

  it('returns attendance_locked for a date 8 days ago', async () => {
    const { campus, lecturer, section } = await createSectionServer();
    const input = { id: randomUUID(), sectionId: section.id, date: getCampusDate(campus, -8) };

    const response = await lecturer.api.post('/attendance/sessions', input);

    expect(response.body.code).toBe('attendance_locked');
  });

  it('returns the first session when id is replayed after the edit window', async () => {
    const { clock, lecturer, session } = await createAttendanceFixture();
    clock.advanceTime(10 * DAY_MS);

    const replay = await lecturer.api.post('/attendance/sessions', session);

    expect(replay).toMatchObject({ status: 201, body: session });
  });
});

describe('POST /attendance/sessions/:id/marks', () => {
  it("replaces a student's mark with a later one", async () => {
    const { student, sendMarks, listStatuses } = await createAttendanceFixture();
    await sendMarks([createMarkInput(student, 'absent')]);

    await sendMarks([createMarkInput(student, 'late')]);

    expect(await listStatuses()).toEqual(['late']);
  });

  it('answers with the later mark when an earlier one arrives after it', async () => {
    const { campus, student, sendMarks } = await createAttendanceFixture();
    const earlierMark = createMarkInput(student, 'absent', getTimestamp(campus, -MINUTE_MS));
    await sendMarks([createMarkInput(student, 'late')]);

    const response = await sendMarks([earlierMark]);

    expect(response.body.items).toMatchObject([{ status: 'late' }]);
  });

  it('keeps the latest of two marks for one student in one request', async () => {
    const { campus, student, sendMarks, listStatuses } = await createAttendanceFixture();
    const earlierMark = createMarkInput(student, 'absent', getTimestamp(campus, -MINUTE_MS));

    await sendMarks([createMarkInput(student, 'late'), earlierMark]);

    expect(await listStatuses()).toEqual(['late']);
  });

  it("caps markedAt at the server's time, so that a fast clock cannot block a correction", async () => {
    const { campus, student, sendMarks, listStatuses } = await createAttendanceFixture();
    await sendMarks([createMarkInput(student, 'absent', getTimestamp(campus, DAY_MS))]);

    await sendMarks([createMarkInput(student, 'excused')]);

    expect(await listStatuses()).toEqual(['excused']);
  });

  it('ignores a replayed idempotencyKey whose markedAt is in the future', async () => {
    const { campus, student, sendMarks, listStatuses } = await createAttendanceFixture();
    const futureMark = createMarkInput(student, 'absent', getTimestamp(campus, DAY_MS));
    await sendMarks([futureMark]);
    await sendMarks([createMarkInput(student, 'excused')]);

    await sendMarks([futureMark]);

    expect(await listStatuses()).toEqual(['excused']);
  });

  it('refuses a student who was never enrolled', async () => {
    const { campus, sendMarks } = await createAttendanceFixture();

    const response = await sendMarks([createMarkInput(await insertMember(campus), 'present')]);

    expect(response.body.details.fields).toEqual({
      'marks.0.studentId': { reason: 'not_enrolled' },
    });
  });

  it('saves the class when one of its students has since been dropped', async () => {
    const { campus, section, student, sendMarks, listStatuses } = await createAttendanceFixture();
    const dropped = await insertMember(campus);
    await insertEnrollment(campus, {
      sectionId: section.id,
      studentId: dropped.id,
      status: 'dropped',
    });

    await sendMarks([createMarkInput(student, 'present'), createMarkInput(dropped, 'absent')]);

    expect(await listStatuses()).toEqual(['present']);
  });
});

describe('the edit window', () => {
  it.each([
    ['2027-03-16T23:59:00+07:00', 200],
    ['2027-03-17T00:00:00+07:00', 409],
  ])("answers a lecturer's mark at %s with %s", async (time, expectedStatus) => {
    const { clock, student, sendMarks } = await createAttendanceFixture();
    clock.setTime(time);

    const response = await sendMarks([createMarkInput(student, 'present')]);

    expect(response.status).toBe(expectedStatus);
  });

  it('does not apply to an admin', async () => {
    const { campus, clock, student, sendMarks, listStatuses } = await createAttendanceFixture();
    const admin = await insertMember(campus, { role: 'admin' });
    clock.advanceTime(10 * DAY_MS);

    await sendMarks([createMarkInput(student, 'excused')], admin);

    expect(await listStatuses()).toEqual(['excused']);
  });

  it('does not apply to a replay of saved marks', async () => {
    const { clock, student, sendMarks } = await createAttendanceFixture();
    const marks = [createMarkInput(student, 'present')];
    const first = await sendMarks(marks);
    clock.advanceTime(10 * DAY_MS);

    const replay = await sendMarks(marks);

    expect(replay.body).toEqual(first.body);
  });

  it('applies to deleting the session', async () => {
    const { clock, lecturer, session } = await createAttendanceFixture();
    clock.advanceTime(10 * DAY_MS);

    const response = await lecturer.api.delete(`/attendance/sessions/${session.id}`);

    expect(response.body.code).toBe('attendance_locked');
  });
});

describe("a student's view", () => {
  async function createMarkedSectionFixture() {
    const server = await createAttendanceFixture();
    const classmate = await insertClassmate(server.campus, server.section.id);
    await server.sendMarks([
      createMarkInput(server.student, 'late'),
      createMarkInput(classmate, 'absent'),
    ]);
    return server;
  }

  it("has only that student's mark", async () => {
    const { student, listStatuses } = await createMarkedSectionFixture();

    expect(await listStatuses(student)).toEqual(['late']);
  });

  it.each(['sessions', 'totals'])("counts only that student's marks in %s", async list => {
    const { student, section } = await createMarkedSectionFixture();

    const { body } = await student.api.get(`/sections/${section.id}/attendance/${list}`);

    expect(body.items).toMatchObject([{ counts: { present: 0, late: 1, excused: 0, absent: 0 } }]);
  });
});

describe('reports', () => {
  /** Three marked sessions, then today's, in which the student has no mark. */
  async function createHistory() {
    const server = await createAttendanceFixture();
    await insertAttendanceHistory(server.student, server.section, ['present', 'late', 'excused']);
    return { ...server, path: `/sections/${server.section.id}/attendance` };
  }

  it("calculates the rate over the student's own marks, not over all sessions", async () => {
    const { lecturer, path } = await createHistory();

    const { body } = await lecturer.api.get(`${path}/totals`);

    expect(body.items).toMatchObject([{ ratePct: 66 }]);
  });

  it('continues the session list from the cursor with earlier dates', async () => {
    const { lecturer, path } = await createHistory();
    const { body: firstPage } = await lecturer.api.get(`${path}/sessions?limit=2`);

    const { body } = await lecturer.api.get(`${path}/sessions?cursor=${firstPage.nextCursor}`);

    expect(body.items.map(session => session.date)).toEqual(['2027-03-07', '2027-03-06']);
  });

  it("exports each student's marks, totals and rate", async () => {
    const { lecturer, student, path } = await createHistory();

    const { body } = await lecturer.api.get(`${path}/export`);

    const [, [memberNumber, fullName, ...cells]] = await readSheet(body);
    expect(student).toMatchObject({ memberNumber, fullName });
    expect(cells).toEqual(['Hadir', 'Terlambat', 'Izin', null, 1, 1, 1, 0, 66]);
  });
});
