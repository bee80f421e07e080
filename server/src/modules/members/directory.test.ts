import { describe, expect, it } from 'vitest';
import { insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

async function createDirectory() {
  const { campus } = await createTestServer();
  const ayu = await insertMember(campus, { fullName: 'Ayu Lestari', memberNumber: '13525014' });
  const siti = await insertMember(campus, {
    fullName: "Siti Nur'aini",
    memberNumber: '00123',
    unit: 'Farmasi',
  });
  await insertMember(campus, {
    fullName: 'Renée Tampubolon',
    memberNumber: 'A11.2022.10001',
    role: 'lecturer',
  });
  return { campus, ayu, siti };
}

function getNames(response) {
  return response.body.items.map(member => member.fullName);
}

describe('GET /members', () => {
  it.each([
    ['nuraini', ["Siti Nur'aini"]],
    ['Nur’aini', ["Siti Nur'aini"]],
    ['RENEE', ['Renée Tampubolon']],
    ['a11.2022', ['Renée Tampubolon']],
    ['farmasi siti', ["Siti Nur'aini"]],
    ['ta', ['Renée Tampubolon']],
    ['a_u', []],
  ])('finds for query %s the members %j', async (query, expectedNames) => {
    const { ayu } = await createDirectory();

    const response = await ayu.api.get(`/members?${new URLSearchParams({ query })}`);

    expect(getNames(response)).toEqual(expectedNames);
  });

  it('continues after nextCursor in name order', async () => {
    const { ayu } = await createDirectory();
    const firstPage = await ayu.api.get('/members?limit=2');

    const response = await ayu.api.get(`/members?cursor=${firstPage.body.nextCursor}`);

    expect(getNames(response)).toEqual(["Siti Nur'aini"]);
  });

  it('orders and pages by name without its leading titles', async () => {
    const { campus, ayu } = await createDirectory();
    await insertMember(campus, { fullName: 'Prof. Dr. Rudi Wijaya' });
    const firstPage = await ayu.api.get('/members?limit=3');

    const response = await ayu.api.get(`/members?cursor=${firstPage.body.nextCursor}`);

    expect([getNames(firstPage), getNames(response)]).toEqual([
      ['Ayu Lestari', 'Renée Tampubolon', 'Prof. Dr. Rudi Wijaya'],
      ["Siti Nur'aini"],
    ]);
  });

  it('hides deactivated members from a student who asks for them', async () => {
    const { campus, ayu } = await createDirectory();
    await insertMember(campus, { fullName: 'Dimas Hakim', active: false });

    const response = await ayu.api.get('/members?status=inactive&query=dimas');

    expect(getNames(response)).toEqual([]);
  });
});

describe('GET /members/:id', () => {
  it('gives a student only the public fields of another member', async () => {
    const { ayu, siti } = await createDirectory();

    const response = await ayu.api.get(`/members/${siti.id}`);

    expect(response.body).toEqual({
      id: siti.id,
      memberNumber: '00123',
      fullName: "Siti Nur'aini",
      role: 'student',
      unit: 'Farmasi',
      photoUrl: null,
      bio: '',
      active: true,
    });
  });

  it("gives an admin the member's email", async () => {
    const { campus, siti } = await createDirectory();
    const admin = await insertMember(campus, { role: 'admin' });

    const response = await admin.api.get(`/members/${siti.id}`);

    expect(response.body.email).toBe(siti.email);
  });
});
