import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sivitas/contract';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { insertSeminar } from '../../testing/checkInFactories';
import { insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

async function createSeminar(options) {
  return insertSeminar((await createTestServer()).campus, options);
}

async function listNotifications(member) {
  return (await member.api.get('/notifications')).body.items;
}

describe('GET /activities/:id/registrations', () => {
  it('continues after nextCursor, in order of registration', async () => {
    const { organizer, path, insertRegistrant } = await createSeminar();
    const laterRegistrant = await insertRegistrant();
    const { nextCursor } = (await organizer.api.get(`${path}/registrations?limit=1`)).body;

    const { body } = await organizer.api.get(`${path}/registrations?cursor=${nextCursor}`);

    expect(body).toMatchObject({ items: [{ memberId: laterRegistrant.id }], nextCursor: null });
  });

  it("omits the registrant's email", async () => {
    const { organizer, registrant, path } = await createSeminar();

    const { body } = await organizer.api.get(`${path}/registrations`);

    expect(JSON.stringify(body.items[0])).not.toContain(registrant.email);
  });
});

describe('GET /activities/:id/waitlist', () => {
  it('continues waitlistPosition on the next page', async () => {
    const { campus, organizer, path } = await createSeminar({
      startsInMs: DAY_MS,
      activityColumns: { capacity: 1 },
    });
    const members = [await insertMember(campus), await insertMember(campus)];
    for (const member of members) await member.api.post(`${path}/waitlist`);
    const { nextCursor } = (await organizer.api.get(`${path}/waitlist?limit=1`)).body;

    const { body } = await organizer.api.get(`${path}/waitlist?cursor=${nextCursor}`);

    expect(body.items).toMatchObject([{ memberId: members[1].id, waitlistPosition: 2 }]);
  });
});

describe('GET /activities/:id/registrations/export', () => {
  it('writes a registrant in one row, in campus time', async () => {
    const { organizer, path, markCheckIn } = await createSeminar({
      registrantColumns: { memberNumber: '26001', fullName: 'Made' },
    });
    await markCheckIn({ markedAt: '2027-03-09T02:05:00Z' });

    const { body } = await organizer.api.get(`${path}/registrations/export?language=en`);

    expect((await readSheet(body))[1]).toEqual([
      '26001',
      'Made',
      'Teknik Informatika',
      '2027-03-09 09:41',
      'Yes',
      '2027-03-09 09:05',
    ]);
  });

  it('writes the member number and name as text', async () => {
    const { organizer, path } = await createSeminar({
      registrantColumns: { memberNumber: '00123', fullName: '=1+1' },
    });

    const { body } = await organizer.api.get(`${path}/registrations/export`);

    expect((await readSheet(body))[1].slice(0, 2)).toEqual(['00123', '=1+1']);
  });
});

describe('POST /activities/:id/messages', () => {
  it('notifies a registrant once when the request is repeated concurrently', async () => {
    const { organizer, registrant, path } = await createSeminar();
    const input = { id: randomUUID(), body: 'Bawa KTM.' };

    await Promise.all([1, 2, 3].map(() => organizer.api.post(`${path}/messages`, input)));

    expect(await listNotifications(registrant)).toMatchObject([
      { type: 'activity_message', senderName: 'Raka Pratama', body: 'Bawa KTM.' },
    ]);
  });

  it('returns the first result to a replay', async () => {
    const { organizer, path } = await createSeminar();
    const { body: message } = await organizer.api.post(`${path}/messages`, { body: 'Bawa KTM.' });

    const response = await organizer.api.post(`${path}/messages`, { id: message.id, body: 'Lain' });

    expect(response.body).toEqual(message);
  });

  it("returns 409 duplicate_value for the id of another sender's message", async () => {
    const { campus, organizer, path } = await createSeminar();
    const admin = await insertMember(campus, { role: 'admin' });
    const { body: message } = await organizer.api.post(`${path}/messages`, { body: 'Bawa KTM.' });

    const response = await admin.api.post(`${path}/messages`, { id: message.id, body: 'Lain' });

    expect(response.body.code).toBe('duplicate_value');
  });

  it('skips deactivated registrants', async () => {
    const { organizer, path, insertRegistrant } = await createSeminar();
    await insertRegistrant({ active: false });

    const response = await organizer.api.post(`${path}/messages`, { body: 'Bawa KTM.' });

    expect(response.body.recipientCount).toBe(1);
  });
});
