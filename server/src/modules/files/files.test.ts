import { buffer } from 'node:stream/consumers';
import { ATTACHMENT_MIME_TYPES, DAY_MS, HOUR_MS, MAX_FILE_SIZE_BYTES } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { runInTransaction } from '../../context';
import { createUploadBody } from '../../testing/apiClient';
import { insertMember } from '../../testing/factories';
import { createPdfFile, createPngFile } from '../../testing/files';
import { createTestServer } from '../../testing/testServer';
import { authenticateToken } from '../auth/sessionService';
import { signImageUrl } from './imageUrls';
import { deleteFileRows } from './repository';
import { deleteFiles, openDownload, storeUpload } from './service';

function createUploadRequest(file) {
  return new Request('http://localhost', { method: 'POST', body: createUploadBody(file) });
}

async function createUploader() {
  const server = await createTestServer();
  const { token } = await insertMember(server.campus);
  const context = await authenticateToken(server.dependencies, token);
  function storeRequest(request, saveRecord = async (_transaction, file) => file) {
    const options = { request, mimeTypes: ATTACHMENT_MIME_TYPES, fieldsSchema: z.object({}) };
    return storeUpload(context, options, saveRecord);
  }
  return { ...server, context, storeRequest };
}

describe('storeUpload', () => {
  it('keeps the bytes and the original file name', async () => {
    const { context, storeRequest } = await createUploader();
    const pdf = createPdfFile({ name: 'Laporan Renée 🎓.pdf' });

    const file = await storeRequest(createUploadRequest(pdf));

    const download = await openDownload(context, file.id);
    expect({ name: download.fileName, bytes: await buffer(download.content) }).toEqual(pdf);
  });

  it('reads the type from the bytes and not from the name', async () => {
    const { storeRequest } = await createUploader();

    const file = await storeRequest(createUploadRequest(createPngFile({ name: 'scan.pdf' })));

    expect(file.mimeType).toBe('image/png');
  });

  it('accepts a file of exactly 20 MB', async () => {
    const { storeRequest } = await createUploader();
    const pdf = createPdfFile({ sizeBytes: MAX_FILE_SIZE_BYTES });

    const file = await storeRequest(createUploadRequest(pdf));

    expect(file.sizeBytes).toBe(20_971_520);
  });

  it.each([
    [
      '20 MB and one byte',
      'file_too_large',
      () => createPdfFile({ sizeBytes: MAX_FILE_SIZE_BYTES + 1 }),
    ],
    ['25 MB', 'file_too_large', () => createPdfFile({ sizeBytes: 25 * 1024 * 1024 })],
    [
      'text named .pdf',
      'unsupported_file_type',
      () => ({ name: 'a.pdf', bytes: Buffer.from('text') }),
    ],
    ['an empty file', 'validation_failed', () => ({ name: 'a.pdf', bytes: Buffer.alloc(0) })],
  ])('refuses %s with %s and stores nothing', async (_description, code, createFile) => {
    const { storeRequest, listStoredFileIds } = await createUploader();

    await expect(storeRequest(createUploadRequest(createFile()))).rejects.toMatchObject({ code });

    expect(await listStoredFileIds()).toEqual([]);
  });

  it('stores nothing when the body ends before its final boundary', async () => {
    const { storeRequest, listStoredFileIds } = await createUploader();
    const completeRequest = createUploadRequest(createPdfFile({ sizeBytes: 200_000 }));
    const body = (await completeRequest.arrayBuffer()).slice(0, 100_000);
    const request = new Request(completeRequest.url, {
      method: 'POST',
      headers: completeRequest.headers,
      body,
    });

    await expect(storeRequest(request)).rejects.toMatchObject({ code: 'validation_failed' });

    expect(await listStoredFileIds()).toEqual([]);
  });

  it('stores nothing when saveRecord rejects', async () => {
    const { storeRequest, listStoredFileIds } = await createUploader();

    const upload = storeRequest(createUploadRequest(createPdfFile()), () =>
      Promise.reject(new Error('refused')),
    );

    await expect(upload).rejects.toThrow('refused');
    expect(await listStoredFileIds()).toEqual([]);
  });
});

describe('deleteFiles', () => {
  it('deletes the bytes when the transaction commits', async () => {
    const { context, storeRequest, listStoredFileIds } = await createUploader();
    const file = await storeRequest(createUploadRequest(createPdfFile()));

    await runInTransaction(context, transaction => deleteFiles(transaction, [file.id]));

    expect(await listStoredFileIds()).toEqual([]);
  });

  it('keeps the bytes when the transaction rolls back', async () => {
    const { context, storeRequest, listStoredFileIds } = await createUploader();
    const file = await storeRequest(createUploadRequest(createPdfFile()));

    const deletion = runInTransaction(context, async transaction => {
      await deleteFiles(transaction, [file.id]);
      throw new Error('rolled back');
    });

    await expect(deletion).rejects.toThrow('rolled back');
    expect(await listStoredFileIds()).toEqual([file.id]);
  });
});

it('the cleanup job deletes only the bytes that have no row', async () => {
  const { context, clock, storeRequest, runDueJobs, listStoredFileIds } = await createUploader();
  const keptFile = await storeRequest(createUploadRequest(createPdfFile()));
  const orphanedFile = await storeRequest(createUploadRequest(createPdfFile()));
  await deleteFileRows(context, [orphanedFile.id]);
  clock.advanceTime(HOUR_MS);

  await runDueJobs();

  expect(await listStoredFileIds()).toEqual([keptFile.id]);
});

describe('a signed image URL', () => {
  async function createSignedImage() {
    const uploader = await createUploader();
    const file = await uploader.storeRequest(createUploadRequest(createPngFile()));
    return { ...uploader, url: signImageUrl(uploader.context, file.id) };
  }

  it('serves the image without a token', async () => {
    const { anonymousApi, url } = await createSignedImage();

    expect((await anonymousApi.get(url)).body).toEqual(createPngFile().bytes);
  });

  it('is refused after two days', async () => {
    const { anonymousApi, clock, url } = await createSignedImage();
    clock.advanceTime(2 * DAY_MS);

    expect((await anonymousApi.get(url)).status).toBe(403);
  });

  it('is refused with an altered expiry', async () => {
    const { anonymousApi, url } = await createSignedImage();

    expect((await anonymousApi.get(url.replace('expires=1', 'expires=2'))).status).toBe(403);
  });
});
