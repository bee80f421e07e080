import { IMAGE_MIME_TYPES } from '@sivitas/contract';
import axios, { type AxiosResponse } from 'axios';
import type {
  FileTransfer,
  LocalFile,
  LocalFiles,
  Pickers,
  TransferResponse,
} from '@core/deviceServices';

function toLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
}

function chooseFile(mimeTypes: readonly string[]): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(','),
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function scaleImageDown(file: File, maxDimensionPx: number): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = maxDimensionPx / Math.max(image.width, image.height);
  if (scale >= 1) return file;
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: file.type });
}

export const pickers: Pickers = {
  async pickDocument(mimeTypes) {
    const file = await chooseFile(mimeTypes);
    return file
      ? { status: 'picked', file: toLocalFile(file, file.name) }
      : { status: 'cancelled' };
  },
  async pickImage(_source, maxDimensionPx) {
    const file = await chooseFile(IMAGE_MIME_TYPES);
    if (!file) return { status: 'cancelled' };
    const image = await scaleImageDown(file, maxDimensionPx).catch(() => undefined);
    return image ? { status: 'picked', file: toLocalFile(image, file.name) } : { status: 'failed' };
  },
};

const transferClient = axios.create({ responseType: 'blob', validateStatus: null });

function toTransferResponse({ status, headers }: AxiosResponse, body: string): TransferResponse {
  return { status, headers: { 'content-type': String(headers['content-type']) }, body };
}

export const fileTransfer: FileTransfer = {
  async uploadFile({ fields, file, onProgress, ...request }) {
    const data = new FormData();
    for (const [name, value] of Object.entries(fields)) data.set(name, value);
    data.set('file', await (await fetch(file.uri)).blob(), 'upload');
    const response = await transferClient.request<Blob>({
      ...request,
      data,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return toTransferResponse(response, await response.data.text());
  },
  async downloadFile({ fileName, mimeType, onProgress, ...request }) {
    const response = await transferClient.request<Blob>({
      ...request,
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return response.status < 300
      ? { ...toTransferResponse(response, ''), file: toLocalFile(response.data, fileName) }
      : { ...toTransferResponse(response, await response.data.text()), file: null };
  },
};

function downloadInBrowser({ uri, name }: LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const localFiles: LocalFiles = {
  async openFile(file) {
    downloadInBrowser(file);
    return 'opened';
  },
  async saveFile(file) {
    downloadInBrowser(file);
    return 'saved';
  },
  // Object URLs end with the page.
  deleteAllFiles: async () => undefined,
};
