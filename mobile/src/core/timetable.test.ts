import { abbreviateRoom, buildTimetableWeek, findTermOfWeek, getHourRange } from './timetable';

const MONDAY = '2027-03-08';
const term = { startDate: '2027-02-01', endDate: '2027-05-23', isActive: true };

function createMeeting(weekday, start = '08:00', end = '09:40') {
  return { weekday, start, end, room: '' };
}

function listMondayLanes(...meetings) {
  const [monday] = buildTimetableWeek([{ meetings }], term, MONDAY);
  return monday.entries.map(entry => `${entry.laneIndex + 1} of ${entry.laneCount}`);
}

describe('buildTimetableWeek', () => {
  it('gives adjacent meetings the full width', () => {
    const lanes = listMondayLanes(createMeeting(1), createMeeting(1, '09:40', '11:20'));

    expect(lanes).toEqual(['1 of 1', '1 of 1']);
  });

  it('puts overlapping meetings side by side, in as few lanes as possible', () => {
    const lanes = listMondayLanes(
      createMeeting(1),
      createMeeting(1, '09:00', '11:00'),
      createMeeting(1, '10:00', '12:00'),
    );

    expect(lanes).toEqual(['1 of 2', '2 of 2', '1 of 2']);
  });

  it.each([
    { weekday: 1, expectedDayCount: 5 },
    { weekday: 6, expectedDayCount: 6 },
    { weekday: 7, expectedDayCount: 7 },
  ])(
    'has $expectedDayCount days for a meeting on weekday $weekday',
    ({ weekday, expectedDayCount }) => {
      const days = buildTimetableWeek([{ meetings: [createMeeting(weekday)] }], term, MONDAY);

      expect(days).toHaveLength(expectedDayCount);
    },
  );

  it("omits meetings outside the term's dates", () => {
    const meetings = [1, 2, 3, 4, 5].map(weekday => createMeeting(weekday));
    const shortTerm = { startDate: '2027-03-09', endDate: '2027-03-11' };

    const days = buildTimetableWeek([{ meetings }], shortTerm, MONDAY);

    expect(days.map(day => day.entries.length)).toEqual([0, 1, 1, 1, 0]);
  });
});

it('extends the hour range to an evening meeting', () => {
  const range = getHourRange([createMeeting(6), createMeeting(5, '18:30', '21:10')]);

  expect(range).toEqual({ startHour: 8, endHour: 22 });
});

it('prefers the active term among those of a week', () => {
  expect(findTermOfWeek([{ ...term, isActive: false }, term], MONDAY)).toBe(term);
});

describe('abbreviateRoom', () => {
  it.each([
    ['Gedung B 204', 'B 204'],
    ['Lab Komputasi 2', 'Lab 2'],
    ['Ruang 204', 'Ruang 204'],
    ['Aula Barat', 'Aula Barat'],
  ])('shows %s as %s', (room, expected) => {
    expect(abbreviateRoom(room)).toBe(expected);
  });
});
