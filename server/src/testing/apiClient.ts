export type SendRequest = (path: string, init: RequestInit) => Response | Promise<Response>;

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: ReturnType<typeof JSON.parse>;
}

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

export class ApiClient {
  constructor(
    private readonly sendRequest: SendRequest,
    private readonly token?: string,
  ) {}

  /** Sends a FormData or string `body` as it is, and any other as JSON. */
  async request(method: string, pathOrUrl: string, body?: unknown): Promise<ApiResponse> {
    const headers = new Headers();
    if (this.token) headers.set('Authorization', `Bearer ${this.token}`);
    if (body !== undefined && !(body instanceof FormData)) {
      headers.set('Content-Type', 'application/json');
    }
    const response = await this.sendRequest(pathOrUrl, {
      method,
      headers,
      body: body instanceof FormData || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(await response.text()) : Buffer.from(await response.arrayBuffer()),
    };
  }

  get(path: string): Promise<ApiResponse> {
    return this.request('GET', path);
  }

  post(path: string, body?: unknown): Promise<ApiResponse> {
    return this.request('POST', path, body);
  }

  put(path: string, body?: unknown): Promise<ApiResponse> {
    return this.request('PUT', path, body);
  }

  patch(path: string, body?: unknown): Promise<ApiResponse> {
    return this.request('PATCH', path, body);
  }

  delete(path: string): Promise<ApiResponse> {
    return this.request('DELETE', path);
  }
}

export function createUploadBody(file: TestFile, fields: Record<string, string> = {}): FormData {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  body.set('file', new File([new Uint8Array(file.bytes)], file.name));
  return body;
}
