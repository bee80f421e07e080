import { countAttendanceByUnit, getCheckedInAt, indexCheckInWrites } from './checkIns';

const TAP_TIME = '2027-03-12T01:41:00.000Z';

function createRegistrant(memberId, unit = 'Farmasi') {
  return { memberId, checkedInAt: null, member: { unit } };
}

function createWrite(payload = {}, refusalCode = null) {
  return {
    kind: 'checkIn',
    createdAt: TAP_TIME,
    refusalCode,
    payload: { activityId: 'seminar', memberId: 'ayu', checkedIn: true, ...payload },
  };
}

it("indexes a member's latest write", () => {
  const undo = createWrite({ checkedIn: false });

  expect(indexCheckInWrites([createWrite(), undo], 'seminar').get('ayu')).toBe(undo);
});

it("does not index another activity's writes", () => {
  expect(indexCheckInWrites([createWrite()], 'festival').size).toBe(0);
});

it('does not apply a refused write', () => {
  expect(getCheckedInAt(createRegistrant('ayu'), createWrite({}, 'check_in_closed'))).toBeNull();
});

it('counts queued check-ins by unit, largest unit first', () => {
  const registrants = [
    createRegistrant('made', 'Hukum'),
    createRegistrant('ayu'),
    createRegistrant('bagas'),
  ];

  const units = countAttendanceByUnit(registrants, indexCheckInWrites([createWrite()], 'seminar'));

  expect(units).toEqual([
    { unit: 'Farmasi', registrationCount: 2, checkInCount: 1 },
    { unit: 'Hukum', registrationCount: 1, checkInCount: 0 },
  ]);
});
