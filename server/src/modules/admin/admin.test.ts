import { describe, expect, it } from 'vitest';
import {
  insertMember,
  insertSection,
  insertTaughtSection,
  insertTerm,
} from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

async function createOverviewReader() {
  const { campus } = await createTestServer();
  const admin = await insertMember(campus, { role: 'admin' });
  return { campus, getOverview: async () => (await admin.api.get('/admin/overview')).body };
}

describe('GET /admin/overview', () => {
  it('reports no completed step for an empty institution', async () => {
    const { getOverview } = await createOverviewReader();

    expect(await getOverview()).toEqual({
      activeTerm: null,
      activeMemberCount: 1,
      sectionCount: 0,
      seatCount: 0,
      enrollmentCount: 0,
      isCompleteBySetupStep: {
        term: false,
        members: false,
        course: false,
        section: false,
        enrollment: false,
      },
    });
  });

  it('reports every step as completed once a student is enrolled', async () => {
    const { campus, getOverview } = await createOverviewReader();
    await insertTaughtSection(campus);

    const { isCompleteBySetupStep } = await getOverview();

    expect(Object.values(isCompleteBySetupStep)).toEqual([true, true, true, true, true]);
  });

  it('counts the sections, seats and enrollments of only the active term', async () => {
    const { campus, getOverview } = await createOverviewReader();
    const activeTerm = await insertTerm(campus);
    await insertTaughtSection(campus, { capacity: 40 });
    await insertSection(campus, { capacity: 25 });
    await insertTaughtSection(campus, {
      termId: (await insertTerm(campus, { isActive: false })).id,
    });

    expect(await getOverview()).toMatchObject({
      activeTerm,
      sectionCount: 2,
      seatCount: 65,
      enrollmentCount: 1,
    });
  });

  it('omits deactivated members from activeMemberCount', async () => {
    const { campus, getOverview } = await createOverviewReader();
    await insertMember(campus, { active: false });

    expect(await getOverview()).toMatchObject({ activeMemberCount: 1 });
  });
});
