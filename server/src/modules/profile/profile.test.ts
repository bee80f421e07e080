import { describe, expect, it } from 'vitest';
import { createUploadBody } from '../../testing/apiClient';
import { insertMember } from '../../testing/factories';
import { createPdfFile, createPngFile } from '../../testing/files';
import { createTestServer } from '../../testing/testServer';

async function createProfile(columns = {}) {
  const server = await createTestServer();
  const { api } = await insertMember(server.campus, columns);
  const uploadPhoto = (file = createPngFile()) => api.put('/me/photo', createUploadBody(file));
  return { ...server, api, uploadPhoto };
}

describe('PATCH /me', () => {
  it('keeps the phone when only the bio is sent', async () => {
    const { api } = await createProfile({ phone: '0812 3456' });

    const response = await api.patch('/me', { bio: 'Halo' });

    expect(response.body).toMatchObject({ phone: '0812 3456', bio: 'Halo' });
  });

  it.each([null, ''])('clears the phone when it is %j', async phone => {
    const { api } = await createProfile({ phone: '0812 3456' });

    const response = await api.patch('/me', { phone });

    expect(response.body.phone).toBeNull();
  });

  it('ignores the fields that admins manage', async () => {
    const { api } = await createProfile();

    const response = await api.patch('/me', { role: 'admin', canOrganize: true });

    expect(response.body).toMatchObject({ role: 'student', canOrganize: false });
  });
});

describe('PUT /me/photo', () => {
  it('returns a photoUrl that serves the uploaded bytes', async () => {
    const { anonymousApi, uploadPhoto } = await createProfile();

    const response = await uploadPhoto();

    expect((await anonymousApi.get(response.body.photoUrl)).body).toEqual(createPngFile().bytes);
  });

  it('keeps only the current photo after concurrent uploads', async () => {
    const { api, uploadPhoto, listStoredFileIds } = await createProfile();

    await Promise.all(Array.from({ length: 5 }, () => uploadPhoto()));

    const { pathname } = new URL((await api.get('/me')).body.photoUrl);
    expect(await listStoredFileIds()).toEqual([pathname.split('/').at(-1)]);
  });

  it('returns unsupported_file_type for a PDF', async () => {
    const { uploadPhoto } = await createProfile();

    const response = await uploadPhoto(createPdfFile({ name: 'photo.png' }));

    expect(response.body.code).toBe('unsupported_file_type');
  });
});

describe('DELETE /me/photo', () => {
  it('clears photoUrl', async () => {
    const { api, uploadPhoto } = await createProfile();
    await uploadPhoto();

    const response = await api.delete('/me/photo');

    expect(response.body.photoUrl).toBeNull();
  });

  it('deletes the file', async () => {
    const { api, uploadPhoto, listStoredFileIds } = await createProfile();
    await uploadPhoto();

    await api.delete('/me/photo');

    expect(await listStoredFileIds()).toEqual([]);
  });
});
