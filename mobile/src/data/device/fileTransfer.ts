import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type {
  DownloadRequest,
  DownloadResponse,
  FileTransfer,
  TransferResponse,
  UploadRequest,
} from '@core/deviceServices';
import { createCachePath, describeCachedFile } from './fileCache';
import { convertUriToPath } from './filePaths';

// react-native-blob-util writes the filename into the part header without escaping it. The server
// reads the original name from the `fileName` field.
const FILE_PART_FILENAME = 'upload';

export const fileTransfer: FileTransfer = { uploadFile, downloadFile };

async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const { method, url, headers, fields, file, signal, onProgress } = request;
  // An array body becomes multipart/form-data, and the library sets Content-Type and its boundary.
  const parts = [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    {
      name: 'file',
      filename: FILE_PART_FILENAME,
      type: file.mimeType,
      data: BlobUtil.wrap(convertUriToPath(file.uri)),
    },
  ];

  const response = await runAbortableTask(signal, () =>
    BlobUtil.fetch(method, url, headers, parts).uploadProgress((sentBytes, totalBytes) =>
      onProgress(calculateFraction(sentBytes, totalBytes)),
    ),
  );
  return { ...getStatusAndHeaders(response), body: await response.text() };
}

async function downloadFile(request: DownloadRequest): Promise<DownloadResponse> {
  const { url, headers, fileName, mimeType, signal, onProgress } = request;
  const path = await createCachePath(fileName);

  const response = await runAbortableTask(signal, () =>
    BlobUtil.config({ path })
      .fetch('GET', url, headers)
      .progress((receivedBytes, totalBytes) =>
        onProgress(calculateFraction(receivedBytes, totalBytes)),
      ),
  );

  const result = getStatusAndHeaders(response);
  if (result.status >= 200 && result.status < 300) {
    const file = await describeCachedFile(path, { name: fileName, mimeType });
    return { ...result, body: '', file };
  }

  // The library writes an error response to `path` too.
  const body: string = await BlobUtil.fs.readFile(path, 'utf8');
  await BlobUtil.fs.unlink(path);
  return { ...result, body, file: null };
}

async function runAbortableTask(
  signal: AbortSignal,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('signal was aborted before the transfer started');
  }
  const task = startTask();
  const cancelTask = (): void => {
    task.cancel();
  };
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

/** `totalBytes` is -1 when the response has no Content-Length. */
function calculateFraction(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0;
}

function getStatusAndHeaders(response: FetchBlobResponse): Omit<TransferResponse, 'body'> {
  // On iOS, `headers` is absent when the task completes before its state event is delivered.
  const { status, headers = {} } = response.info();
  const lowerCaseHeaders = Object.fromEntries(
    Object.entries<string>(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
  return { status, headers: lowerCaseHeaders };
}
