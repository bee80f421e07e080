import { randomUUID } from 'node:crypto';
import { DAY_MS, type AttendanceMarkInput, type AttendanceStatus } from '@sivitas/contract';
import { createUploadBody } from './apiClient';
import {
  getCampusDate,
  getTimestamp,
  insertEnrollment,
  insertMember,
  insertRow,
  type Campus,
  type TestMember,
} from './factories';
import { createPdfFile } from './files';

export async function insertClassmate(
  campus: Campus,
  sectionId: string,
  fullName = 'Bagas Saputra',
) {
  const student = await insertMember(campus, { fullName });
  await insertEnrollment(campus, { sectionId, studentId: student.id });
  return student;
}

export function uploadMaterial(
  lecturer: TestMember,
  sectionId: string,
  { file = createPdfFile(), title = 'Model relasional', id = randomUUID() as string } = {},
) {
  return lecturer.api.post(
    `/sections/${sectionId}/materials`,
    createUploadBody(file, { id, title }),
  );
}

/** Inserts an assignment that is due in one day, unless `overrides` differ. */
export function insertAssignment(
  campus: Campus,
  overrides: { sectionId: string; title?: string; description?: string; dueAt?: string },
) {
  return insertRow(campus, 'assignments', {
    id: randomUUID() as string,
    title: 'Normalisasi skema',
    description: 'Normalisasikan tabel hingga 3NF.',
    dueAt: getTimestamp(campus, DAY_MS),
    ...overrides,
  });
}

export function submitFile(
  student: TestMember,
  assignmentId: string,
  { file = createPdfFile(), id = randomUUID() as string } = {},
) {
  return student.api.post(
    `/assignments/${assignmentId}/submissions`,
    createUploadBody(file, { id }),
  );
}

/** Inserts a session of `section`, opened by its lecturer. */
export function insertAttendanceSession(
  campus: Campus,
  section: { id: string; lecturerId: string },
  date = getCampusDate(campus),
) {
  return insertRow(campus, 'attendance_sessions', {
    id: randomUUID() as string,
    sectionId: section.id,
    date,
    openedBy: section.lecturerId,
    createdAt: getTimestamp(campus),
  });
}

export function createMarkInput(
  student: TestMember,
  status: AttendanceStatus,
  markedAt = getTimestamp(student.campus),
): AttendanceMarkInput {
  return { idempotencyKey: randomUUID(), studentId: student.id, status, markedAt };
}

/** Inserts one session for each of `statuses`, on the days before today, with `student`'s mark. */
export async function insertAttendanceHistory(
  student: TestMember,
  section: { id: string; lecturerId: string },
  statuses: AttendanceStatus[],
) {
  const { campus } = student;
  for (const [index, status] of statuses.entries()) {
    const date = getCampusDate(campus, index - statuses.length);
    const { id: sessionId } = await insertAttendanceSession(campus, section, date);
    await insertRow(campus, 'attendance_marks', { sessionId, ...createMarkInput(student, status) });
  }
}
