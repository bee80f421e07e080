import { applyPendingMarks, numberSessions } from './attendance';

const sectionId = 'section';
const createdAt = '2027-03-09T02:00:00.000Z';
const savedSession = { id: 'saved', date: '2027-03-09', createdAt };

function createSessionWrite(id, date) {
  return { id, kind: 'openAttendanceSession', payload: { sectionId, date }, createdAt };
}

function createMarkWrite(status, refusalCode = null) {
  return {
    kind: 'markAttendance',
    payload: { marks: [{ studentId: 'ayu', status }] },
    refusalCode,
  };
}

describe('numberSessions', () => {
  it('numbers a queued session by its date among the saved ones', () => {
    const sessions = numberSessions(
      sectionId,
      [savedSession],
      [createSessionWrite('queued', '2027-03-04')],
    );

    expect(sessions).toMatchObject([
      { id: 'saved', number: 2 },
      { id: 'queued', number: 1 },
    ]);
  });

  it('lists a session once when it is both saved and queued', () => {
    const sessions = numberSessions(
      sectionId,
      [savedSession],
      [createSessionWrite('saved', savedSession.date)],
    );

    expect(sessions).toMatchObject([{ id: 'saved', isOnServer: true }]);
  });
});

describe('applyPendingMarks', () => {
  it("shows a student's last queued mark", () => {
    const writes = [createMarkWrite('present'), createMarkWrite('late')];

    expect(applyPendingMarks({ ayu: 'absent' }, writes)).toEqual({ ayu: 'late' });
  });

  it('shows the saved mark when the queued one was refused', () => {
    const writes = [createMarkWrite('present', 'attendance_locked')];

    expect(applyPendingMarks({ ayu: 'absent' }, writes)).toEqual({ ayu: 'absent' });
  });
});
