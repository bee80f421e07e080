import { describe, expect, it } from 'vitest';
import {
  activityInput,
  insertFullActivity,
  insertOrganizedActivity,
} from '../../testing/activityFactories';
import { createUploadBody } from '../../testing/apiClient';
import { insertMember } from '../../testing/factories';
import { createPdfFile, createPngFile } from '../../testing/files';
import { createTestServer } from '../../testing/testServer';

function uploadPoster({ organizer, path }, file = createPngFile()) {
  return organizer.api.put(`${path}/poster`, createUploadBody(file));
}

function addCoOrganizer({ organizer, member, path }) {
  return organizer.api.post(`${path}/co-organizers`, { memberId: member.id });
}

function duplicateActivity({ organizer, activity }) {
  return organizer.api.post('/activities', { ...activityInput, sourceActivityId: activity.id });
}

describe('a poster', () => {
  it('is served at posterUrl', async () => {
    const { campus, anonymousApi } = await createTestServer();

    const { body } = await uploadPoster(await insertOrganizedActivity(campus));

    expect((await anonymousApi.get(body.posterUrl)).body).toEqual(createPngFile().bytes);
  });

  it('must be an image', async () => {
    const { campus } = await createTestServer();

    const response = await uploadPoster(await insertOrganizedActivity(campus), createPdfFile());

    expect(response.status).toBe(415);
  });

  it('leaves storage when it is replaced', async () => {
    const { campus, listStoredFileIds } = await createTestServer();
    const fixture = await insertOrganizedActivity(campus);
    await uploadPoster(fixture);

    await uploadPoster(fixture);

    expect(await listStoredFileIds()).toHaveLength(1);
  });
});

describe('a co-organizer', () => {
  it('can publish the draft', async () => {
    const { campus } = await createTestServer();
    const fixture = await insertOrganizedActivity(campus, { status: 'draft' });
    await addCoOrganizer(fixture);

    const response = await fixture.member.api.patch(`${fixture.path}/status`, { status: 'open' });

    expect(response.body.status).toBe('open');
  });

  it('cannot edit after being removed', async () => {
    const { campus } = await createTestServer();
    const { organizer, member, path } = await insertOrganizedActivity(campus);
    await addCoOrganizer({ organizer, member, path });
    await organizer.api.delete(`${path}/co-organizers/${member.id}`);

    const response = await member.api.patch(path, { place: 'Aula Timur' });

    expect(response.status).toBe(403);
  });

  it('must be an active member', async () => {
    const { campus } = await createTestServer();
    const fixture = await insertOrganizedActivity(campus);
    const member = await insertMember(campus, { active: false });

    const response = await addCoOrganizer({ ...fixture, member });

    expect(response.body.details.fields).toEqual({ memberId: { reason: 'inactive_member' } });
  });
});

describe('a duplicate', () => {
  it("is a draft with the source's co-organizers and none of its registrants", async () => {
    const { campus } = await createTestServer();
    const fixture = await insertFullActivity(campus);
    await addCoOrganizer(fixture);

    const response = await duplicateActivity(fixture);

    expect(response.body).toMatchObject({
      status: 'draft',
      registrationCount: 0,
      coOrganizers: [{ id: fixture.member.id }],
    });
  });

  it('keeps the poster that its source later removes', async () => {
    const { campus, anonymousApi } = await createTestServer();
    const fixture = await insertOrganizedActivity(campus);
    await uploadPoster(fixture);
    const { body: duplicate } = await duplicateActivity(fixture);

    await fixture.organizer.api.delete(`${fixture.path}/poster`);

    expect((await anonymousApi.get(duplicate.posterUrl)).status).toBe(200);
  });

  it('requires the right to manage its source', async () => {
    const { campus } = await createTestServer();
    const { activity } = await insertOrganizedActivity(campus);
    const organizer = await insertMember(campus, { canOrganize: true });

    const response = await duplicateActivity({ organizer, activity });

    expect(response.status).toBe(403);
  });
});
