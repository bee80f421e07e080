import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, HOUR_MS, toCampusTime } from '@sivitas/contract';
import type { Institution, Meeting, Role, Term } from '@sivitas/contract';
import type { Clock } from '../context';
import type { Database } from '../infrastructure/database/database';
import { generateToken, hashToken } from '../infrastructure/secrets';
import type { SsoSettings } from '../infrastructure/sso/settings';
import { insertInstitution } from '../modules/institutions/repository';
import { ApiClient, type SendRequest } from './apiClient';

/** A running server as a test sees it, in the same process or over HTTP. */
export interface ServerConnection {
  database: Database;
  clock: Clock;
  sendRequest: SendRequest;
  ssoSettings: SsoSettings;
}

/** One institution on that server. */
export interface Campus extends ServerConnection {
  institution: Institution;
}

/** Column values by camelCase name. */
type Columns = Record<string, unknown>;

function createUniqueSuffix(): string {
  return randomUUID().slice(0, 8);
}

/** Inserts `columns` and returns them. Arrays become jsonb. */
export async function insertRow<Row extends Columns>(
  campus: Campus,
  table: string,
  columns: Row,
): Promise<Row> {
  const entries = Object.entries({ institutionId: campus.institution.id, ...columns });
  const names = entries.map(([name]) => name.replace(/[A-Z]/g, '_$&').toLowerCase());
  await campus.database.queryUnprepared(
    `INSERT INTO ${table} (${names}) VALUES (${names.map((_name, index) => `$${index + 1}`)})`,
    entries.map(([, value]) => (Array.isArray(value) ? JSON.stringify(value) : value)),
  );
  return columns;
}

export function getCampusDate(campus: Campus, dayOffset = 0): string {
  return addDays(toCampusTime(campus.clock.getTime(), campus.institution.timezone).date, dayOffset);
}

export function getTimestamp(campus: Campus, offsetMs = 0): string {
  return new Date(campus.clock.getTime().getTime() + offsetMs).toISOString();
}

export async function insertCampus(
  connection: ServerConnection,
  overrides: Partial<Omit<Institution, 'id'>> = {},
): Promise<Campus> {
  const { ssoSettings, ...institution } = await insertInstitution(connection.database, {
    name: 'Universitas Nusantara',
    ssoDomain: `kampus-${createUniqueSuffix()}.example`,
    timezone: 'Asia/Jakarta',
    ssoSettings: connection.ssoSettings,
    ...overrides,
  });
  return { ...connection, institution };
}

export interface TestMember {
  id: string;
  memberNumber: string;
  fullName: string;
  email: string;
  role: Role;
  unit: string;
  campus: Campus;
  token: string;
  api: ApiClient;
}

/** Inserts a student, unless `overrides.role` differs, together with a session. */
export async function insertMember(
  campus: Campus,
  overrides: Columns & { role?: Role } = {},
): Promise<TestMember> {
  const suffix = createUniqueSuffix();
  const now = getTimestamp(campus);
  const member = await insertRow(campus, 'members', {
    id: randomUUID(),
    memberNumber: suffix,
    fullName: `Member ${suffix}`,
    email: `${suffix}@${campus.institution.ssoDomain}`,
    role: 'student' as Role,
    unit: 'Teknik Informatika',
    createdAt: now,
    ...overrides,
  });
  const token = generateToken();
  await insertRow(campus, 'sessions', {
    tokenHash: hashToken(token),
    memberId: member.id,
    deviceName: 'Test phone',
    appVersion: '1.0.0',
    createdAt: now,
    lastUsedAt: now,
  });
  return { ...member, campus, token, api: new ApiClient(campus.sendRequest, token) };
}

/** Inserts the active term, in its sixth week, unless `overrides` differ. */
export function insertTerm(campus: Campus, overrides: Partial<Term> = {}): Promise<Term> {
  return insertRow(campus, 'terms', {
    id: randomUUID(),
    name: `Semester ${createUniqueSuffix()}`,
    startDate: getCampusDate(campus, -35),
    endDate: getCampusDate(campus, 76),
    isActive: true,
    ...overrides,
  });
}

export function insertCourse(campus: Campus, overrides: Columns = {}) {
  return insertRow(campus, 'courses', {
    id: randomUUID() as string,
    code: `IF-${createUniqueSuffix()}`,
    title: 'Basis Data',
    credits: 3,
    unit: 'Teknik Informatika',
    ...overrides,
  });
}

async function findOrInsertActiveTerm(campus: Campus): Promise<{ id: string }> {
  const term = await campus.database.queryFirstRow<{ id: string }>(
    'SELECT id FROM terms WHERE institution_id = $1 AND is_active',
    [campus.institution.id],
  );
  return term ?? insertTerm(campus);
}

/** Inserts a section in the active term, and whichever of its course and lecturer is not given. */
export async function insertSection(
  campus: Campus,
  overrides: Columns & { courseId?: string; termId?: string; lecturerId?: string } = {},
) {
  return insertRow(campus, 'sections', {
    id: randomUUID() as string,
    name: 'A',
    capacity: 60,
    meetings: [] as Meeting[],
    ...overrides,
    courseId: overrides.courseId ?? (await insertCourse(campus)).id,
    termId: overrides.termId ?? (await findOrInsertActiveTerm(campus)).id,
    lecturerId: overrides.lecturerId ?? (await insertMember(campus, { role: 'lecturer' })).id,
  });
}

export async function insertEnrollment(
  campus: Campus,
  columns: { sectionId: string; studentId: string; status?: 'active' | 'dropped' },
) {
  const enrollment = await insertRow(campus, 'enrollments', {
    id: randomUUID() as string,
    status: 'active',
    createdAt: getTimestamp(campus),
    ...columns,
  });
  if (enrollment.status === 'active') {
    await campus.database.execute(
      'UPDATE sections SET enrollment_count = enrollment_count + 1 WHERE institution_id = $1 AND id = $2',
      [campus.institution.id, columns.sectionId],
    );
  }
  return enrollment;
}

/** Inserts a section of "Basis Data" with its lecturer and one enrolled student. */
export async function insertTaughtSection(campus: Campus, sectionOverrides: Columns = {}) {
  const lecturer = await insertMember(campus, { role: 'lecturer', fullName: 'Dr. Sri Rahayu' });
  const student = await insertMember(campus, { fullName: 'Ayu Lestari' });
  const section = await insertSection(campus, { lecturerId: lecturer.id, ...sectionOverrides });
  const enrollment = await insertEnrollment(campus, {
    sectionId: section.id,
    studentId: student.id,
  });
  return { lecturer, student, section, enrollment };
}

/** Inserts an open activity that starts in three days, unless `overrides` differ. */
export async function insertActivity(
  campus: Campus,
  overrides: Columns & { organizerId?: string; startAt?: string; status?: string } = {},
) {
  const startAt = overrides.startAt ?? getTimestamp(campus, 3 * DAY_MS);
  return insertRow(campus, 'activities', {
    id: randomUUID() as string,
    title: 'Seminar Nasional AI',
    description: 'Tiga praktisi membahas masa depan kerja.',
    category: 'seminar',
    place: 'Aula Barat',
    startAt,
    endAt: new Date(Date.parse(startAt) + 3 * HOUR_MS).toISOString(),
    capacity: null,
    status: 'open',
    publishedAt: overrides.status === 'draft' ? null : getTimestamp(campus),
    createdAt: getTimestamp(campus),
    ...overrides,
    organizerId: overrides.organizerId ?? (await insertMember(campus, { canOrganize: true })).id,
  });
}

export async function insertRegistration(
  campus: Campus,
  columns: { activityId: string; memberId: string },
): Promise<void> {
  await insertRow(campus, 'activity_registrations', {
    ...columns,
    createdAt: getTimestamp(campus),
  });
  await campus.database.execute(
    'UPDATE activities SET registration_count = registration_count + 1 WHERE institution_id = $1 AND id = $2',
    [campus.institution.id, columns.activityId],
  );
}

/** `memberIds` are the members other than the owner. */
export async function insertGroup(
  campus: Campus,
  { memberIds = [], ...overrides }: Columns & { ownerId: string; memberIds?: string[] },
) {
  const group = await insertRow(campus, 'groups', {
    id: randomUUID() as string,
    name: 'Kelompok Belajar',
    createdAt: getTimestamp(campus),
    ...overrides,
  });
  for (const memberId of [overrides.ownerId, ...memberIds]) {
    await insertRow(campus, 'group_members', { groupId: group.id, memberId });
  }
  return group;
}
