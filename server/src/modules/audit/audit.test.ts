import { describe, expect, it } from 'vitest';
import { insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

/** The log holds an edit of `student`, followed by the creation of the term "Ganjil". */
async function createAuditLog() {
  const { campus } = await createTestServer();
  const admin = await insertMember(campus, { role: 'admin', fullName: 'Dewi Anggraini' });
  const student = await insertMember(campus, { fullName: 'Ayu Lestari', unit: 'Farmasi' });
  await admin.api.patch(`/members/${student.id}`, { unit: 'Arsitektur' });
  await admin.api.post('/terms', {
    name: 'Ganjil',
    startDate: '2027-08-30',
    endDate: '2027-12-19',
  });
  return { admin, student };
}

async function listLabels(admin, query = {}) {
  const response = await admin.api.get(`/audit-entries?${new URLSearchParams(query)}`);
  return response.body.items.map(entry => entry.entityLabel);
}

describe('GET /audit-entries', () => {
  it('names the actor and only the changed fields', async () => {
    const { admin } = await createAuditLog();

    const response = await admin.api.get('/audit-entries');

    expect(response.body.items).toContainEqual(
      expect.objectContaining({
        actorName: 'Dewi Anggraini',
        action: 'updated',
        changes: { unit: { from: 'Farmasi', to: 'Arsitektur' } },
      }),
    );
  });

  it('continues after nextCursor with older entries', async () => {
    const { admin } = await createAuditLog();
    const firstPage = await admin.api.get('/audit-entries?limit=1');

    expect(await listLabels(admin, { cursor: firstPage.body.nextCursor })).toEqual(['Ayu Lestari']);
  });

  it('filters by entityType', async () => {
    const { admin } = await createAuditLog();

    expect(await listLabels(admin, { entityType: 'term' })).toEqual(['Ganjil']);
  });

  it('filters by entityId', async () => {
    const { admin, student } = await createAuditLog();

    expect(await listLabels(admin, { entityId: student.id })).toEqual(['Ayu Lestari']);
  });

  it('has no entry for an update that changed nothing', async () => {
    const { admin, student } = await createAuditLog();

    await admin.api.patch(`/members/${student.id}`, { unit: 'Arsitektur' });

    expect(await listLabels(admin)).toEqual(['Ganjil', 'Ayu Lestari']);
  });
});
