import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createUploadBody } from '../testing/apiClient';
import { uploadMaterial } from '../testing/courseworkFactories';
import { getCampusDate, getTimestamp, insertGroup } from '../testing/factories';
import { createPdfFile } from '../testing/files';
import { createSectionServer } from '../testing/sectionServer';

async function createFixture() {
  const server = await createSectionServer();
  const group = await insertGroup(server.campus, { ownerId: server.lecturer.id });
  return { ...server, group, id: randomUUID() };
}

const createRecordByPath = {
  '/announcements': ({ lecturer, section, id }) =>
    lecturer.api.post('/announcements', {
      id,
      scope: 'section',
      scopeId: section.id,
      title: 'Kuis',
      body: 'Senin depan.',
    }),
  '/assignments': ({ campus, lecturer, section, id }) =>
    lecturer.api.post(`/sections/${section.id}/assignments`, {
      id,
      title: 'Kuis',
      description: '',
      dueAt: getTimestamp(campus),
    }),
  '/attendance/sessions': ({ campus, lecturer, section, id }) =>
    lecturer.api.post('/attendance/sessions', {
      id,
      sectionId: section.id,
      date: getCampusDate(campus),
    }),
  '/group-files': ({ lecturer, group, id }) =>
    lecturer.api.post(`/groups/${group.id}/files`, createUploadBody(createPdfFile(), { id })),
  '/groups': ({ lecturer, id }) => lecturer.api.post('/groups', { id, name: 'Tim Riset' }),
  '/materials': ({ lecturer, section, id }) => uploadMaterial(lecturer, section.id, { id }),
  '/threads': ({ lecturer, section, id }) =>
    lecturer.api.post('/threads', { id, scope: 'section', scopeId: section.id, title: 'Kuis' }),
};

it.each(Object.entries(createRecordByPath))(
  'returns 404 when an id is replayed after DELETE %s/:id',
  async (path, createRecord) => {
    const fixture = await createFixture();
    await createRecord(fixture);
    await fixture.lecturer.api.delete(`${path}/${fixture.id}`);

    const replay = await createRecord(fixture);

    expect(replay).toMatchObject({
      status: 404,
      body: { message: expect.stringContaining(fixture.id) },
    });
  },
);

it("keeps no file when a deleted material's id is replayed", async () => {
  const { lecturer, section, id, listStoredFileIds } = await createFixture();
  await uploadMaterial(lecturer, section.id, { id });
  await lecturer.api.delete(`/materials/${id}`);

  await uploadMaterial(lecturer, section.id, { id });

  expect(await listStoredFileIds()).toEqual([]);
});
