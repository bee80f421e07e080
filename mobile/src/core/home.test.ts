import { toCampusTime } from '@sivitas/contract';
import { listPendingTasks, listUpcomingClasses } from './home';

const MONDAY = '2026-09-07';

const section = {
  id: 'section',
  isTaught: false,
  lastAttendanceDate: null,
  meetings: [
    { weekday: 3, start: '10:00', end: '11:40' },
    { weekday: 1, start: '08:00', end: '09:40' },
  ],
};

const home = {
  activeTerm: { startDate: '2026-08-31', endDate: '2026-12-20' },
  sections: [section],
  pendingAssignments: [],
  groupInvitations: [],
};

describe('listUpcomingClasses', () => {
  it("lists Monday's classes at 2026-09-06T23:30Z for a Jakarta campus", () => {
    const campusTime = toCampusTime('2026-09-06T23:30:00Z', 'Asia/Jakarta');

    expect(listUpcomingClasses(home, campusTime)).toMatchObject([{ date: MONDAY, start: '08:00' }]);
  });

  it.each([
    ['09:39', MONDAY],
    ['09:40', '2026-09-09'],
  ])('at %s on Monday starts with the class of %s', (time, expectedDate) => {
    expect(listUpcomingClasses(home, { date: MONDAY, time })[0].date).toBe(expectedDate);
  });

  it('lists nothing after the last class of the term', () => {
    expect(listUpcomingClasses(home, { date: '2026-12-17', time: '07:00' })).toEqual([]);
  });
});

describe('listPendingTasks', () => {
  const moment = { now: new Date('2026-09-07T02:00:00Z'), today: MONDAY, writes: [] };
  const taughtSection = { ...section, isTaught: true };

  it("asks the lecturer for the attendance of today's meeting", () => {
    const tasks = listPendingTasks({ ...home, sections: [taughtSection] }, moment);

    expect(tasks).toMatchObject([{ type: 'attendance', start: '08:00' }]);
  });

  it('omits attendance once today has a session', () => {
    const sections = [{ ...taughtSection, lastAttendanceDate: MONDAY }];

    expect(listPendingTasks({ ...home, sections }, moment)).toEqual([]);
  });

  it("omits attendance while today's session is in the pending queue", () => {
    const writes = [
      { kind: 'openAttendanceSession', payload: { sectionId: section.id, date: MONDAY } },
    ];

    expect(listPendingTasks({ ...home, sections: [taughtSection] }, { ...moment, writes })).toEqual(
      [],
    );
  });

  it('puts the nearest deadline first and overdue work last', () => {
    const pendingAssignments = [
      { id: 'overdue', sectionId: section.id, dueAt: '2026-09-01T00:00:00.000Z' },
      { id: 'later', sectionId: section.id, dueAt: '2026-09-20T00:00:00.000Z' },
      { id: 'soon', sectionId: section.id, dueAt: '2026-09-08T00:00:00.000Z' },
    ];

    const tasks = listPendingTasks({ ...home, pendingAssignments }, moment);

    expect(tasks.map(task => task.key)).toEqual(['soon', 'later', 'overdue']);
  });
});
