import { describe, expect, it } from 'vitest';
import { uploadMaterial } from '../../testing/courseworkFactories';
import { insertTaughtSection } from '../../testing/factories';
import { createPdfFile } from '../../testing/files';
import { createSectionServer } from '../../testing/sectionServer';

describe('POST /sections/:id/materials', () => {
  it('stores a file that an enrolled student can download', async () => {
    const { lecturer, student, section } = await createSectionServer();
    const file = createPdfFile();

    const { body: material } = await uploadMaterial(lecturer, section.id, { file });

    expect((await student.api.get(material.fileUrl)).body).toEqual(file.bytes);
  });

  it('returns 413 file_too_large for 25 MB', async () => {
    const { lecturer, section } = await createSectionServer();
    const file = createPdfFile({ sizeBytes: 25 * 1024 * 1024 });

    const response = await uploadMaterial(lecturer, section.id, { file });

    expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
  });

  it('returns the first material when id is replayed', async () => {
    const { lecturer, section } = await createSectionServer();
    const { body: first } = await uploadMaterial(lecturer, section.id);

    const replay = await uploadMaterial(lecturer, section.id, { id: first.id, title: 'Ulang' });

    expect(replay.body).toEqual(first);
  });

  it('stores no second file when id is replayed', async () => {
    const { lecturer, section, listStoredFileIds } = await createSectionServer();
    const { body: first } = await uploadMaterial(lecturer, section.id);

    await uploadMaterial(lecturer, section.id, { id: first.id, title: 'Ulang' });

    expect(await listStoredFileIds()).toHaveLength(1);
  });

  it("returns duplicate_value for the id of another section's material", async () => {
    const { campus, lecturer, section } = await createSectionServer();
    const other = await insertTaughtSection(campus);
    const { body: material } = await uploadMaterial(other.lecturer, other.section.id);

    const response = await uploadMaterial(lecturer, section.id, { id: material.id });

    expect(response.body.code).toBe('duplicate_value');
  });
});

it('GET /sections/:id/materials continues from the cursor with older materials', async () => {
  const { lecturer, section } = await createSectionServer();
  for (const title of ['Bab 1', 'Bab 2', 'Bab 3']) {
    await uploadMaterial(lecturer, section.id, { title });
  }
  const path = `/sections/${section.id}/materials?limit=2`;
  const { body: firstPage } = await lecturer.api.get(path);

  const response = await lecturer.api.get(`${path}&cursor=${firstPage.nextCursor}`);

  expect(response.body).toMatchObject({ items: [{ title: 'Bab 1' }], nextCursor: null });
});

it('DELETE /materials/:id deletes the stored file', async () => {
  const { lecturer, section, listStoredFileIds } = await createSectionServer();
  const { body: material } = await uploadMaterial(lecturer, section.id);

  await lecturer.api.delete(`/materials/${material.id}`);

  expect(await listStoredFileIds()).toEqual([]);
});
