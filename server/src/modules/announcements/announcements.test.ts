import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import { createInstitutionContext } from '../../context';
import { postAnnouncement } from '../../testing/announcementFactories';
import {
  insertEnrollment,
  insertGroup,
  insertMember,
  insertTaughtSection,
} from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';
import { listRecentUnreadAnnouncements } from './service';

const campusInput = { scope: 'campus', title: 'Libur', body: 'Kampus tutup.' };

async function createFixture() {
  const server = await createTestServer();
  const { campus } = server;
  const { lecturer, student, section } = await insertTaughtSection(campus);
  const owner = await insertMember(campus);
  const group = await insertGroup(campus, { ownerId: owner.id, memberIds: [student.id] });
  return {
    ...server,
    lecturer,
    student,
    owner,
    admin: await insertMember(campus, { role: 'admin' }),
    sectionScope: { scope: 'section', scopeId: section.id },
    groupScope: { scope: 'group', scopeId: group.id },
  };
}

async function listIds(member, query = {}) {
  const { body } = await member.api.get(`/announcements?${new URLSearchParams(query)}`);
  return body.items.map(({ id }) => id);
}

describe('GET /announcements', () => {
  it('merges the campus, sections and groups, newest first', async () => {
    const { admin, lecturer, owner, student, sectionScope, groupScope } = await createFixture();
    await postAnnouncement(lecturer, sectionScope);
    await postAnnouncement(admin);
    await postAnnouncement(owner, groupScope);

    const { body } = await student.api.get('/announcements');

    expect(body.items.map(item => item.scopeTitle)).toEqual([
      'Kelompok Belajar',
      null,
      'Basis Data A',
    ]);
  });

  it('continues after nextCursor across scopes', async () => {
    const { admin, lecturer, student, sectionScope } = await createFixture();
    const oldest = await postAnnouncement(admin);
    await postAnnouncement(lecturer, sectionScope);
    await postAnnouncement(admin);
    const firstPage = await student.api.get('/announcements?limit=2');

    expect(await listIds(student, { cursor: firstPage.body.nextCursor })).toEqual([oldest.id]);
  });

  it('omits the section of a dropped enrollment', async () => {
    const { campus, lecturer, sectionScope } = await createFixture();
    const member = await insertMember(campus);
    await insertEnrollment(campus, {
      sectionId: sectionScope.scopeId,
      studentId: member.id,
      status: 'dropped',
    });
    await postAnnouncement(lecturer, sectionScope);

    expect(await listIds(member)).toEqual([]);
  });

  it("omits a section whose id equals that of the caller's group", async () => {
    const { campus, lecturer, owner, sectionScope } = await createFixture();
    await insertGroup(campus, { id: sectionScope.scopeId, ownerId: owner.id });
    await postAnnouncement(lecturer, sectionScope);

    expect(await listIds(owner)).toEqual([]);
  });

  it('filters by scope', async () => {
    const { admin, student, groupScope } = await createFixture();
    await postAnnouncement(admin);
    const { id } = await postAnnouncement(student, groupScope);

    expect(await listIds(student, groupScope)).toEqual([id]);
  });

  it('omits read announcements when status is unread', async () => {
    const { admin, student } = await createFixture();
    const unread = await postAnnouncement(admin);
    const read = await postAnnouncement(admin);
    await student.api.post(`/announcements/${read.id}/read`);

    expect(await listIds(student, { status: 'unread' })).toEqual([unread.id]);
  });
});

it('omits an announcement older than 30 days from the recent unread ones', async () => {
  const { admin, student, campus, clock, dependencies } = await createFixture();
  await postAnnouncement(admin);
  clock.advanceTime(20 * DAY_MS);
  const recent = await postAnnouncement(admin);
  clock.advanceTime(11 * DAY_MS);
  const context = {
    ...createInstitutionContext(dependencies, campus.institution.id),
    actor: student,
  };

  expect(await listRecentUnreadAnnouncements(context, 3)).toMatchObject([{ id: recent.id }]);
});

describe('POST /announcements', () => {
  it('posts once when requests repeat an id concurrently', async () => {
    const { admin } = await createFixture();
    const input = { id: randomUUID(), sendEmail: true };

    await Promise.all([1, 2, 3].map(() => postAnnouncement(admin, input)));

    expect(await listIds(admin)).toEqual([input.id]);
  });

  it('emails once when requests repeat an id concurrently', async () => {
    const { admin, runDueJobs, sentMessages } = await createFixture();
    const input = { id: randomUUID(), sendEmail: true };

    await Promise.all([1, 2, 3].map(() => postAnnouncement(admin, input)));
    await runDueJobs();

    expect(sentMessages.filter(({ to }) => to.address === admin.email)).toHaveLength(1);
  });

  it("refuses the id of another member's announcement", async () => {
    const { admin, student, groupScope } = await createFixture();
    const { id } = await postAnnouncement(student, groupScope);

    const response = await admin.api.post('/announcements', { ...campusInput, id });

    expect(response.body.code).toBe('duplicate_value');
  });

  it('does not restore a withdrawn announcement when its id is replayed', async () => {
    const { admin } = await createFixture();
    const { id } = await postAnnouncement(admin);
    await admin.api.delete(`/announcements/${id}`);

    await admin.api.post('/announcements', { ...campusInput, id });

    expect(await listIds(admin)).toEqual([]);
  });

  it('returns 403 for a group that the caller is not in', async () => {
    const { lecturer, groupScope } = await createFixture();

    const response = await lecturer.api.post('/announcements', { ...campusInput, ...groupScope });

    expect(response.status).toBe(403);
  });

  it.each([
    ['scopeId', { scope: 'section' }],
    ['scopeId', { scopeId: randomUUID() }],
    ['sendEmail', { scope: 'group', scopeId: randomUUID(), sendEmail: true }],
  ])('refuses a %s that does not fit the scope', async (expectedField, overrides) => {
    const { admin } = await createFixture();

    const response = await admin.api.post('/announcements', { ...campusInput, ...overrides });

    expect(Object.keys(response.body.details.fields)).toEqual([expectedField]);
  });
});

describe('read receipts', () => {
  it('keeps the first readAt', async () => {
    const { admin, student } = await createFixture();
    const { id } = await postAnnouncement(admin);
    const firstResponse = await student.api.post(`/announcements/${id}/read`);

    const response = await student.api.post(`/announcements/${id}/read`);

    expect(response.body.readAt).toBe(firstResponse.body.readAt);
  });

  it('marks the whole feed read for the caller alone', async () => {
    const { admin, lecturer, student, sectionScope } = await createFixture();
    await postAnnouncement(admin);
    await postAnnouncement(admin, sectionScope);

    await student.api.post('/announcements/read');

    expect(await listIds(student, { status: 'unread' })).toEqual([]);
    expect(await listIds(lecturer, { status: 'unread' })).toHaveLength(2);
  });
});

describe('PATCH /announcements/:id', () => {
  it('changes only the sent field and sets editedAt', async () => {
    const { student, groupScope } = await createFixture();
    const { id, body } = await postAnnouncement(student, groupScope);

    const response = await student.api.patch(`/announcements/${id}`, { title: 'Ralat' });

    expect(response.body).toMatchObject({ title: 'Ralat', body, editedAt: expect.any(String) });
  });

  it('returns 403 to a group owner who is not the author', async () => {
    const { owner, student, groupScope } = await createFixture();
    const { id } = await postAnnouncement(student, groupScope);

    const response = await owner.api.patch(`/announcements/${id}`, { title: 'Ralat' });

    expect(response.status).toBe(403);
  });
});

describe('DELETE /announcements/:id', () => {
  it("lets a group owner withdraw a member's announcement", async () => {
    const { owner, student, groupScope } = await createFixture();
    const { id } = await postAnnouncement(student, groupScope);

    await owner.api.delete(`/announcements/${id}`);

    expect((await student.api.get(`/announcements/${id}`)).status).toBe(404);
  });

  it('returns 403 to a group member who is not the author', async () => {
    const { owner, student, groupScope } = await createFixture();
    const { id } = await postAnnouncement(owner, groupScope);

    const response = await student.api.delete(`/announcements/${id}`);

    expect(response.status).toBe(403);
  });
});
