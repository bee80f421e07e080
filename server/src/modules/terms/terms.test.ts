import { describe, expect, it } from 'vitest';
import { createAdminServer } from '../../testing/adminServer';
import { insertTerm } from '../../testing/factories';

const termInput = { name: '2027/2028 Ganjil', startDate: '2027-08-30', endDate: '2027-12-19' };

async function listActiveTermIds(admin) {
  const { body } = await admin.api.get('/terms');
  return body.items.filter(term => term.isActive).map(term => term.id);
}

describe('POST /terms', () => {
  it("makes the institution's first term active", async () => {
    const { admin } = await createAdminServer();

    const response = await admin.api.post('/terms', termInput);

    expect(response.body).toMatchObject({ ...termInput, isActive: true });
  });

  it('leaves a later term inactive', async () => {
    const { campus, admin } = await createAdminServer();
    await insertTerm(campus);

    const response = await admin.api.post('/terms', termInput);

    expect(response.body.isActive).toBe(false);
  });

  it('returns 409 duplicate_value on name when the name differs only in case', async () => {
    const { campus, admin } = await createAdminServer();
    await insertTerm(campus, { name: '2027/2028 GANJIL' });

    const response = await admin.api.post('/terms', termInput);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'duplicate_value', details: { fields: { name: { reason: 'duplicate' } } } },
    });
  });
});

describe('PATCH /terms/:id', () => {
  it('refuses an endDate before the stored startDate', async () => {
    const { campus, admin } = await createAdminServer();
    const term = await insertTerm(campus, termInput);

    const response = await admin.api.patch(`/terms/${term.id}`, { endDate: '2027-08-29' });

    expect(response.body.details.fields).toEqual({ endDate: { reason: 'end_before_start' } });
  });
});

describe('POST /terms/:id/activate', () => {
  it('deactivates the previous term', async () => {
    const { campus, admin } = await createAdminServer();
    await insertTerm(campus);
    const nextTerm = await insertTerm(campus, { isActive: false });

    await admin.api.post(`/terms/${nextTerm.id}/activate`);

    expect(await listActiveTermIds(admin)).toEqual([nextTerm.id]);
  });

  it('accepts concurrent activations and leaves one term active', async () => {
    const { campus, admin } = await createAdminServer();
    const terms = await Promise.all(
      Array.from({ length: 8 }, () => insertTerm(campus, { isActive: false })),
    );

    const responses = await Promise.all(
      terms.map(({ id }) => admin.api.post(`/terms/${id}/activate`)),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(await listActiveTermIds(admin)).toHaveLength(1);
  });
});

describe('GET /terms', () => {
  it('continues after nextCursor, latest first', async () => {
    const { campus, admin } = await createAdminServer();
    const earlierTerm = await insertTerm(campus);
    await insertTerm(campus, { ...termInput, isActive: false });
    const firstPage = await admin.api.get('/terms?limit=1');

    const response = await admin.api.get(`/terms?limit=1&cursor=${firstPage.body.nextCursor}`);

    expect(response.body).toEqual({ items: [earlierTerm], nextCursor: null });
  });
});
