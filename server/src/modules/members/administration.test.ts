import { describe, expect, it } from 'vitest';
import {
  getCampusDate,
  insertActivity,
  insertCampus,
  insertEnrollment,
  insertMember,
  insertRegistration,
  insertSection,
  insertTaughtSection,
  insertTerm,
} from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

const NEW_MEMBER = {
  memberNumber: 'A11.2022.10001',
  fullName: "Siti Nur'aini",
  email: 'siti@kampus.example',
  role: 'student',
  unit: 'Farmasi',
};

async function createAdministrationFixture({ memberField = 'email' } = {}) {
  const server = await createTestServer();
  const ssoSettings = { ...server.campus.ssoSettings, memberField };
  const campus = await insertCampus({ ...server.campus, ssoSettings });
  return { campus, admin: await insertMember(campus, { role: 'admin' }) };
}

describe('POST /members', () => {
  it('creates an active member who cannot organize', async () => {
    const { admin } = await createAdministrationFixture();

    const response = await admin.api.post('/members', NEW_MEMBER);

    expect(response).toMatchObject({
      status: 201,
      body: { ...NEW_MEMBER, active: true, canOrganize: false },
    });
  });

  it.each(['00123', '22/123456/TK/54321'])(
    'stores memberNumber %s as typed',
    async memberNumber => {
      const { admin } = await createAdministrationFixture();

      const response = await admin.api.post('/members', { ...NEW_MEMBER, memberNumber });

      expect(response.body.memberNumber).toBe(memberNumber);
    },
  );

  it.each([
    ['memberNumber', 'a11.2022.10001'],
    ['email', 'SITI@kampus.example'],
  ])('returns duplicate_value on %s when it differs only in case', async (field, existingValue) => {
    const { campus, admin } = await createAdministrationFixture();
    await insertMember(campus, { [field]: existingValue });

    const response = await admin.api.post('/members', NEW_MEMBER);

    expect(response.body).toMatchObject({
      code: 'duplicate_value',
      details: { fields: { [field]: { reason: 'duplicate' } } },
    });
  });

  it('accepts the memberNumber and email of a member of another institution', async () => {
    const { campus, admin } = await createAdministrationFixture();
    await insertMember(await insertCampus(campus), NEW_MEMBER);

    const response = await admin.api.post('/members', NEW_MEMBER);

    expect(response.status).toBe(201);
  });
});

describe('PATCH /members/:id', () => {
  it('keeps the fields that are not sent', async () => {
    const { campus, admin } = await createAdministrationFixture();
    const fields = { ...NEW_MEMBER, active: false, canOrganize: true };
    const { id } = await insertMember(campus, fields);

    await admin.api.patch(`/members/${id}`, { unit: 'Arsitektur' });

    expect((await admin.api.get(`/members/${id}`)).body).toMatchObject({
      ...fields,
      unit: 'Arsitektur',
    });
  });

  it("applies a deactivation to the member's next request", async () => {
    const { campus, admin } = await createAdministrationFixture();
    const student = await insertMember(campus);

    await admin.api.patch(`/members/${student.id}`, { active: false });

    expect((await student.api.get('/me')).body.code).toBe('inactive');
  });

  it("frees a deactivated member's seat in a future activity", async () => {
    const { campus, admin } = await createAdministrationFixture();
    const student = await insertMember(campus);
    const activity = await insertActivity(campus);
    await insertRegistration(campus, { activityId: activity.id, memberId: student.id });

    await admin.api.patch(`/members/${student.id}`, { active: false });

    expect((await admin.api.get(`/activities/${activity.id}`)).body.registrationCount).toBe(0);
  });

  it("applies a demotion to the member's next request", async () => {
    const { campus, admin } = await createAdministrationFixture();
    const otherAdmin = await insertMember(campus, { role: 'admin' });

    await admin.api.patch(`/members/${otherAdmin.id}`, { role: 'lecturer' });

    expect((await otherAdmin.api.get('/admin/overview')).body.code).toBe('forbidden');
  });
});

describe('the last active admin', () => {
  it.each([{ active: false }, { role: 'lecturer' }])('cannot be changed by %j', async update => {
    const { campus, admin } = await createAdministrationFixture();
    await insertMember(campus, { role: 'admin', active: false });

    const response = await admin.api.patch(`/members/${admin.id}`, update);

    expect(response.body.code).toBe('active_admin_required');
  });

  it('can be renamed', async () => {
    const { admin } = await createAdministrationFixture();

    const response = await admin.api.patch(`/members/${admin.id}`, { fullName: 'Dewi' });

    expect(response.body.fullName).toBe('Dewi');
  });

  it('remains when every admin deactivates themselves concurrently', async () => {
    const { campus } = await createTestServer();
    const admins = await Promise.all(
      Array.from({ length: 8 }, () => insertMember(campus, { role: 'admin' })),
    );

    const responses = await Promise.all(
      admins.map(admin => admin.api.patch(`/members/${admin.id}`, { active: false })),
    );

    expect(responses.flatMap(response => response.body.code ?? [])).toEqual([
      'active_admin_required',
    ]);
  });
});

describe('a role change', () => {
  it.each([
    ['student', 'lecturer'],
    ['student', 'admin'],
    ['lecturer', 'student'],
  ])("returns role_in_use from a current section's %s to %s", async (currentRole, role) => {
    const { campus, admin } = await createAdministrationFixture();
    const member = (await insertTaughtSection(campus))[currentRole];

    const response = await admin.api.patch(`/members/${member.id}`, { role });

    expect(response.body.code).toBe('role_in_use');
  });

  it("makes a current section's lecturer an admin", async () => {
    const { campus, admin } = await createAdministrationFixture();
    const { lecturer } = await insertTaughtSection(campus);

    const response = await admin.api.patch(`/members/${lecturer.id}`, { role: 'admin' });

    expect(response.body.role).toBe('admin');
  });

  it.each([
    { endDayOffset: -1, isActive: false, expectedStatus: 200 },
    { endDayOffset: 0, isActive: false, expectedStatus: 409 },
    { endDayOffset: -1, isActive: true, expectedStatus: 409 },
  ])(
    'returns $expectedStatus when the term ends on day $endDayOffset and isActive is $isActive',
    async ({ endDayOffset, isActive, expectedStatus }) => {
      const { campus, admin } = await createAdministrationFixture();
      const term = await insertTerm(campus, {
        isActive,
        endDate: getCampusDate(campus, endDayOffset),
      });
      const { student } = await insertTaughtSection(campus, { termId: term.id });

      const response = await admin.api.patch(`/members/${student.id}`, { role: 'lecturer' });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('ignores a dropped enrollment', async () => {
    const { campus, admin } = await createAdministrationFixture();
    const student = await insertMember(campus);
    const section = await insertSection(campus);
    await insertEnrollment(campus, {
      sectionId: section.id,
      studentId: student.id,
      status: 'dropped',
    });

    const response = await admin.api.patch(`/members/${student.id}`, { role: 'lecturer' });

    expect(response.body.role).toBe('lecturer');
  });
});

describe('ssoSubject', () => {
  async function getSignInState(admin, member) {
    return {
      hasSsoSubject: (await admin.api.get(`/members/${member.id}`)).body.hasSsoSubject,
      hasSession: (await member.api.get('/me')).status === 200,
    };
  }

  it.each([
    ['email', { email: 'baru@kampus.example' }],
    ['memberNumber', { memberNumber: '00123' }],
  ])('is cleared with the sessions when the matched %s changes', async (memberField, update) => {
    const { campus, admin } = await createAdministrationFixture({ memberField });
    const member = await insertMember(campus, { ssoSubject: 'subject-1' });

    await admin.api.patch(`/members/${member.id}`, update);

    expect(await getSignInState(admin, member)).toEqual({
      hasSsoSubject: false,
      hasSession: false,
    });
  });

  it.each([
    ['email', { memberNumber: '00123' }],
    ['memberNumber', { email: 'baru@kampus.example' }],
    ['memberNumber', { memberNumber: 'a11.2022.10001' }],
  ])('is kept when %s is matched and the update is %j', async (memberField, update) => {
    const { campus, admin } = await createAdministrationFixture({ memberField });
    const member = await insertMember(campus, { ...NEW_MEMBER, ssoSubject: 'subject-1' });

    await admin.api.patch(`/members/${member.id}`, update);

    expect(await getSignInState(admin, member)).toEqual({ hasSsoSubject: true, hasSession: true });
  });

  it("is cleared with the sessions by an admin's reset", async () => {
    const { campus, admin } = await createAdministrationFixture();
    const member = await insertMember(campus, { ssoSubject: 'subject-1' });

    await admin.api.delete(`/members/${member.id}/sso-subject`);

    expect(await getSignInState(admin, member)).toEqual({
      hasSsoSubject: false,
      hasSession: false,
    });
  });
});
