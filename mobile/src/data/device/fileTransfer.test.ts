import type { DownloadRequest, UploadRequest } from '@core/deviceServices';
import { fileTransfer } from './fileTransfer';
import { fakeBlobUtil, fakeFiles } from './testing/fakeBlobUtil';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./testing/fakeBlobUtil').fakeBlobUtil,
);

interface TaskScript {
  status?: number;
  headers?: Record<string, string>;
  body?: string;
  progressBytes?: [transferred: number, total: number];
  error?: Error;
}

const url = 'https://kampus.example/files/1';
const requestHeaders = { Authorization: 'Bearer token' };

/** Reports progress once and then settles. As in the library, `cancel` rejects the task. */
function createTask(script: TaskScript, progressMethod: 'progress' | 'uploadProgress') {
  const { status = 200, headers, body = '', progressBytes = [1, 1], error } = script;
  let onProgress: (transferred: number, total: number) => void;
  let rejectTask: (reason: Error) => void;
  const task = new Promise((resolve, reject) => {
    rejectTask = reject;
    queueMicrotask(() => {
      onProgress(...progressBytes);
      return error
        ? reject(error)
        : resolve({ info: () => ({ status, headers }), text: () => body });
    });
  });
  return Object.assign(task, {
    cancel: () => rejectTask(new Error('canceled')),
    [progressMethod](listener: typeof onProgress) {
      onProgress = listener;
      return task;
    },
  });
}

function createRequestBase() {
  return {
    url,
    headers: requestHeaders,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

function runUpload(script: TaskScript, overrides: Partial<UploadRequest> = {}) {
  fakeBlobUtil.fetch.mockImplementation(() => createTask(script, 'uploadProgress'));
  const name = 'Bab "1".pdf';
  return fileTransfer.uploadFile({
    ...createRequestBase(),
    method: 'POST',
    fields: { fileName: name },
    file: { uri: 'file:///cache/Bab%201.pdf', name, mimeType: 'application/pdf', sizeBytes: 8 },
    ...overrides,
  });
}

function runDownload(script: TaskScript, overrides: Partial<DownloadRequest> = {}) {
  fakeBlobUtil.fetch.mockImplementation(() => createTask(script, 'progress'));
  fakeBlobUtil.config.mockImplementation(({ path }) => {
    fakeFiles.set(path, script.body ?? '');
    return fakeBlobUtil;
  });
  return fileTransfer.downloadFile({
    ...createRequestBase(),
    fileName: 'KHS 2026/2027.pdf',
    mimeType: 'application/pdf',
    ...overrides,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  fakeFiles.clear();
});

describe.each([
  ['uploadFile', runUpload],
  ['downloadFile', runDownload],
])('%s', (_name, runTransfer) => {
  it('resolves with the body of an error status', async () => {
    const response = { status: 403, body: '{"code":"forbidden"}' };

    await expect(runTransfer(response)).resolves.toMatchObject(response);
  });

  it('converts header names to lower case', async () => {
    const { headers } = await runTransfer({ headers: { 'X-Request-Id': 'A1' } });

    expect(headers).toEqual({ 'x-request-id': 'A1' });
  });

  it.each([
    [50, 200, 0.25],
    [50, -1, 0],
  ])('reports %d of %d bytes as the fraction %d', async (transferred, total, expectedFraction) => {
    const onProgress = jest.fn();

    await runTransfer({ progressBytes: [transferred, total] }, { onProgress });

    expect(onProgress).toHaveBeenCalledWith(expectedFraction);
  });

  it('rejects on a network error', async () => {
    await expect(runTransfer({ error: new Error('Connection reset') })).rejects.toThrow(
      'Connection reset',
    );
  });

  it('cancels the task when the signal aborts', async () => {
    const controller = new AbortController();

    const transfer = runTransfer(
      {},
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    await expect(transfer).rejects.toThrow('canceled');
  });

  it('sends nothing when the signal is already aborted', async () => {
    await expect(runTransfer({}, { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
    expect(fakeBlobUtil.fetch).not.toHaveBeenCalled();
  });
});

it('uploads the text parts before a file part with a fixed filename', async () => {
  await runUpload({});

  expect(fakeBlobUtil.fetch).toHaveBeenCalledWith('POST', url, requestHeaders, [
    { name: 'fileName', data: 'Bab "1".pdf' },
    {
      name: 'file',
      filename: 'upload',
      type: 'application/pdf',
      data: 'ReactNativeBlobUtil-file:///cache/Bab 1.pdf',
    },
  ]);
});

it('sends the request headers with a download', async () => {
  await runDownload({});

  expect(fakeBlobUtil.fetch).toHaveBeenCalledWith('GET', url, requestHeaders);
});

it('returns a successful download as a cached file', async () => {
  await expect(runDownload({ body: '%PDF-1.7' })).resolves.toMatchObject({
    body: '',
    file: {
      uri: expect.stringMatching(/^file:\/\/\/cache\/files\/[\w-]+\/KHS%202026_2027\.pdf$/),
      name: 'KHS 2026/2027.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 8,
    },
  });
});

it('keeps no file for a download with an error status', async () => {
  const { file } = await runDownload({ status: 404, body: '{}' });

  expect(file).toBeNull();
  expect(fakeFiles.size).toBe(0);
});
