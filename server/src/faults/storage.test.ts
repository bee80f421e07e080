import { mkdir, rm, writeFile } from 'node:fs/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startHttpListener } from '../http/listen';
import { ApiClient } from '../testing/apiClient';
import { uploadMaterial } from '../testing/courseworkFactories';
import { createPdfFile } from '../testing/files';
import { createSectionServer } from '../testing/sectionServer';

const STORAGE_ERROR = {
  status: 503,
  body: { code: 'unavailable', message: 'file storage is unavailable' },
};

/** Uploads use HTTP, because the error must reach a client that is still sending its body. */
async function createUploadServer() {
  const server = await createSectionServer();
  const { port, close } = await startHttpListener(server.app.fetch, { port: 0, host: '127.0.0.1' });
  onTestFinished(close);
  const sendRequest = (path, init) => fetch(`http://127.0.0.1:${port}${path}`, init);
  const lecturer = { ...server.lecturer, api: new ApiClient(sendRequest, server.lecturer.token) };
  const { storageDirectory } = server.dependencies.config;
  const file = createPdfFile({ sizeBytes: 2_000_000 });

  return {
    ...server,
    uploadFile: () => uploadMaterial(lecturer, server.section.id, { file }),
    countRows: () =>
      server.campus.database.execute('SELECT id FROM files UNION ALL SELECT id FROM materials'),
    /** Replaces the directory with a file, because permissions would not stop the root user. */
    async breakStorage() {
      await rm(storageDirectory, { recursive: true });
      await writeFile(storageDirectory, '');
    },
    async restoreStorage() {
      await rm(storageDirectory);
      await mkdir(storageDirectory);
    },
  };
}

async function* failAfterFirstChunk(content: AsyncIterable<Uint8Array>) {
  for await (const chunk of content) {
    yield chunk;
    throw new Error('ENOSPC: no space left on device');
  }
}

it('refuses an upload with 503 and stores no row while storage is unavailable', async () => {
  const { breakStorage, uploadFile, countRows } = await createUploadServer();
  await breakStorage();

  const response = await uploadFile();

  expect(response).toMatchObject(STORAGE_ERROR);
  expect(await countRows()).toBe(0);
});

it('keeps neither a row nor a partial file when a write fails midway', async () => {
  const { dependencies, uploadFile, countRows, listStoredFileIds } = await createUploadServer();
  const { fileStorage } = dependencies;
  const writeContent = fileStorage.writeFile.bind(fileStorage);
  vi.spyOn(fileStorage, 'writeFile').mockImplementation((fileId, content) =>
    writeContent(fileId, failAfterFirstChunk(content)),
  );

  const response = await uploadFile();

  expect(response).toMatchObject(STORAGE_ERROR);
  expect(await countRows()).toBe(0);
  expect(await listStoredFileIds()).toEqual([]);
});

it('returns 503 for a download while storage is unavailable', async () => {
  const { breakStorage, uploadFile, student } = await createUploadServer();
  const { body: material } = await uploadFile();
  await breakStorage();

  const response = await student.api.get(material.fileUrl);

  expect(response).toMatchObject(STORAGE_ERROR);
});

it('accepts uploads again once storage is restored', async () => {
  const { breakStorage, restoreStorage, uploadFile } = await createUploadServer();
  await breakStorage();
  await uploadFile();
  await restoreStorage();

  const response = await uploadFile();

  expect(response.status).toBe(201);
});
