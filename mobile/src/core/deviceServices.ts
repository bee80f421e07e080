import type { ComponentType } from 'react';

type Unsubscribe = () => void;

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface Connectivity {
  /** Reports the current state and every change. An unknown state is reported as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** A file in the app's own cache directory. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export type PickResult =
  { status: 'picked'; file: LocalFile } | { status: 'cancelled' | 'permissionDenied' | 'failed' };

export interface Pickers {
  pickDocument(mimeTypes: readonly string[]): Promise<PickResult>;
  /** Requests the permission if needed, and scales the image down to `maxDimensionPx`. */
  pickImage(source: 'library' | 'camera', maxDimensionPx: number): Promise<PickResult>;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called whenever bytes move. `fraction` is 0 to 1, and 0 while the total size is unknown. */
  onProgress(fraction: number): void;
}

export interface UploadRequest extends TransferRequest {
  method: 'POST' | 'PUT';
  /** Text parts, sent before the part named `file`. */
  fields: Record<string, string>;
  file: LocalFile;
}

export interface DownloadRequest extends TransferRequest {
  fileName: string;
  mimeType: string;
}

export interface TransferResponse {
  status: number;
  /** Header names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

/** `file` is set and `body` is empty for a 2xx status; otherwise `file` is null. */
export interface DownloadResponse extends TransferResponse {
  file: LocalFile | null;
}

/** A transfer resolves for every HTTP status, and rejects on a network error or an abort. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  downloadFile(request: DownloadRequest): Promise<DownloadResponse>;
}

export interface LocalFiles {
  /** Opens the file in the system's viewer for its type. */
  openFile(file: LocalFile): Promise<'opened' | 'noViewer'>;
  /** Lets the member choose a destination in the system's file dialog. */
  saveFile(file: LocalFile): Promise<'saved' | 'cancelled'>;
  /** Deletes every picked and downloaded copy. */
  deleteAllFiles(): Promise<void>;
}

export interface DeviceInfo {
  getDeviceName(): Promise<string>;
  getAppVersion(): string;
  /** A BCP 47 tag such as `id-ID`. */
  getLocale(): string;
}

export interface Links {
  /** The address to which the server sends the one-time sign-in code. */
  signInRedirectUri: string;
  /** The `sivitas://` link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Values are wall-clock text with no timezone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  locale: string;
  isDark: boolean;
  accessibilityLabel: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * `dialog`: mounting opens a system dialog, which calls `onChange` or `onDismiss` once.
   * `inline`: a control for the app's own sheet, which calls `onChange` for every adjustment.
   */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
}

/** Everything that the app needs from the phone. The entry point passes it to `App`. */
export interface DeviceServices {
  /** Opens the encrypted storage. Rejects when the encryption key cannot be read. */
  openStorage(): Promise<KeyValueStorage>;
  hideSplash(): Promise<void>;
  /** Makes system dialogs and pickers follow the app's theme. */
  setNativeTheme(theme: 'light' | 'dark' | 'system'): void;
  connectivity: Connectivity;
  pickers: Pickers;
  fileTransfer: FileTransfer;
  localFiles: LocalFiles;
  deviceInfo: DeviceInfo;
  links: Links;
  dateTimePicker: DateTimePicker;
}
