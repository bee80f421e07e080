import axios from 'axios';
import type { FileTransfer, LocalFile, UploadRequest } from '@core/deviceServices';
import { ApiError, createResponseError, getFailureCode } from '@core/apiError';
import { runWithTimeout } from './timeout';

type QueryParameters = Record<string, string | number | boolean | undefined>;
type Headers = Record<string, string>;
type TransferOptions = Pick<UploadRequest, 'url' | 'headers' | 'signal' | 'onProgress'>;

export type SessionEndReason = 'unauthenticated' | 'inactive';

export interface TransferControls {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

interface Upload extends TransferControls {
  method?: UploadRequest['method'];
  fields?: UploadRequest['fields'];
  file: LocalFile;
}

export interface RemoteFile {
  /** A path on the API. */
  fileUrl: string;
  fileName: string;
  mimeType: string;
}

interface HttpClientOptions {
  baseUrl: string;
  fileTransfer: FileTransfer;
  getToken(): string | undefined;
  onUnauthorized(reason: SessionEndReason): void;
  onReachabilityChange(isReachable: boolean): void;
}

/** Every method rejects with an `ApiError`. */
export interface HttpClient {
  get<Result>(path: string, query?: QueryParameters): Promise<Result>;
  post<Result>(path: string, body?: object): Promise<Result>;
  put<Result>(path: string, body?: object): Promise<Result>;
  patch<Result>(path: string, body?: object): Promise<Result>;
  delete<Result>(path: string, query?: QueryParameters): Promise<Result>;
  uploadFile<Result>(path: string, upload: Upload): Promise<Result>;
  downloadFile(file: RemoteFile, controls: TransferControls): Promise<LocalFile>;
}

function parseJson(text: string): ReturnType<typeof JSON.parse> {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readResponse<Result>(status: number, text: string): Result {
  const body = parseJson(text);
  if (status === 204 || (status < 300 && body !== undefined)) return body;
  throw createResponseError(status, body);
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { baseUrl, fileTransfer, getToken, onUnauthorized, onReachabilityChange } = options;
  const jsonClient = axios.create({ baseURL: baseUrl, responseType: 'text', validateStatus: null });

  /** Adds the token, and reports what the outcome says about the connection and the session. */
  async function sendAuthorized<Result>(
    sendRequest: (headers: Headers) => Promise<Result>,
  ): Promise<Result> {
    const token = getToken();
    try {
      const result = await sendRequest(token ? { Authorization: `Bearer ${token}` } : {});
      onReachabilityChange(true);
      return result;
    } catch (error) {
      const code = getFailureCode(error);
      if (code === 'offline') onReachabilityChange(false);
      // A late answer to an earlier session's request must not end the current session.
      const isCurrentSession = token !== undefined && token === getToken();
      if (isCurrentSession && (code === 'unauthenticated' || code === 'inactive')) {
        onUnauthorized(code);
      }
      throw error;
    }
  }

  function sendJson<Result>(
    method: string,
    url: string,
    content: { params?: QueryParameters; data?: object },
  ): Promise<Result> {
    return sendAuthorized(async headers => {
      const response = await runWithTimeout(signal =>
        jsonClient.request<string>({ method, url, headers, signal, ...content }),
      );
      return readResponse(response.status, response.data);
    });
  }

  function runTransfer<Response>(
    { path, headers, controls }: { path: string; headers: Headers; controls: TransferControls },
    startTransfer: (transferOptions: TransferOptions) => Promise<Response>,
  ): Promise<Response> {
    return runWithTimeout(
      (signal, restartTimer) =>
        startTransfer({
          url: baseUrl + path,
          headers,
          signal,
          onProgress: fraction => {
            restartTimer();
            controls.onProgress(fraction);
          },
        }),
      controls.signal,
    );
  }

  return {
    get: (path, params) => sendJson('GET', path, { params }),
    post: (path, data) => sendJson('POST', path, { data }),
    put: (path, data) => sendJson('PUT', path, { data }),
    patch: (path, data) => sendJson('PATCH', path, { data }),
    delete: (path, params) => sendJson('DELETE', path, { params }),

    uploadFile: (path, { method = 'POST', fields, file, ...controls }) =>
      sendAuthorized(async headers => {
        const parts = { method, file, fields: { ...fields, fileName: file.name } };
        const response = await runTransfer({ path, headers, controls }, transferOptions =>
          fileTransfer.uploadFile({ ...transferOptions, ...parts }),
        );
        return readResponse(response.status, response.body);
      }),

    downloadFile: ({ fileUrl, fileName, mimeType }, controls) =>
      sendAuthorized(async headers => {
        const response = await runTransfer({ path: fileUrl, headers, controls }, transferOptions =>
          fileTransfer.downloadFile({ ...transferOptions, fileName, mimeType }),
        );
        if (!response.file) throw createResponseError(response.status, parseJson(response.body));
        // A Wi-Fi login page also answers 200.
        if (response.headers['content-type']?.startsWith('text/html')) {
          throw new ApiError('offline', `expected Content-Type ${mimeType}, received text/html`);
        }
        return response.file;
      }),
  };
}
