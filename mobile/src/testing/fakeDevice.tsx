import { APP_SIGN_IN_REDIRECT_URI } from '@sivitas/contract';
import { createUploadBody, type TestFile } from '@sivitas/server/testing/apiClient';
import { Platform, TextInput } from 'react-native';
import type {
  DateTimePickerProps,
  DeviceServices,
  FileTransfer,
  LocalFile,
  PickResult,
} from '@core/deviceServices';

function FakeDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  return <TextInput testID={`${mode}-picker`} value={value} onChangeText={onChange} />;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** An in-memory phone. `services` goes to the app; tests use the other members. */
export class FakeDevice {
  readonly storage = new Map<string, string>();
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedFiles: TestFile[] = [];
  readonly savedFiles: TestFile[] = [];
  locale = 'en-US';
  initialUrl: string | null = null;
  /** What the next document or image picker returns. */
  nextPick: TestFile | 'cancelled' | 'permissionDenied' | 'failed' = 'cancelled';

  private isOnline = true;
  private readonly filesByUri = new Map<string, TestFile>();
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();
  private readonly linkListeners = new Set<(url: string) => void>();

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach(listener => listener(isOnline));
  }

  receiveLink(url: string) {
    this.linkListeners.forEach(listener => listener(url));
  }

  private addFile(file: TestFile, mimeType: string): LocalFile {
    const uri = `file:///cache/${this.filesByUri.size}`;
    this.filesByUri.set(uri, file);
    return { uri, mimeType, name: file.name, sizeBytes: file.bytes.length };
  }

  private readonly pickFile = async (): Promise<PickResult> => {
    const pick = this.nextPick;
    if (typeof pick === 'string') return { status: pick };
    const mimeType = pick.name.endsWith('.png') ? 'image/png' : 'application/pdf';
    return { status: 'picked', file: this.addFile(pick, mimeType) };
  };

  private readonly fileTransfer: FileTransfer = {
    uploadFile: async ({ url, method, headers, signal, fields, file }) => {
      const body = createUploadBody(this.filesByUri.get(file.uri), fields);
      const response = await fetch(url, { method, headers, signal, body });
      return { status: response.status, headers: {}, body: await response.text() };
    },
    downloadFile: async ({ url, headers, signal, fileName, mimeType }) => {
      const response = await fetch(url, { headers, signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: response.ok ? '' : bytes.toString(),
        file: response.ok ? this.addFile({ name: fileName, bytes }, mimeType) : null,
      };
    },
  };

  readonly services: DeviceServices = {
    openStorage: async () => ({
      getString: key => this.storage.get(key),
      set: (key, value) => void this.storage.set(key, value),
      remove: key => void this.storage.delete(key),
    }),
    hideSplash: async () => undefined,
    setNativeTheme: () => undefined,
    connectivity: {
      subscribe: listener => {
        listener(this.isOnline);
        return addListener(this.connectivityListeners, listener);
      },
    },
    pickers: { pickDocument: this.pickFile, pickImage: this.pickFile },
    fileTransfer: this.fileTransfer,
    localFiles: {
      openFile: async ({ uri }) => {
        this.openedFiles.push(this.filesByUri.get(uri));
        return 'opened';
      },
      saveFile: async ({ uri }) => {
        this.savedFiles.push(this.filesByUri.get(uri));
        return 'saved';
      },
      deleteAllFiles: async () => this.filesByUri.clear(),
    },
    deviceInfo: {
      getDeviceName: async () => 'Test phone',
      getAppVersion: () => '1.0.0',
      getLocale: () => this.locale,
    },
    links: {
      signInRedirectUri: APP_SIGN_IN_REDIRECT_URI,
      getInitialUrl: async () => this.initialUrl,
      subscribe: listener => addListener(this.linkListeners, listener),
      openUrl: async url => void this.openedUrls.push(url),
      openSettings: async () => void this.openedUrls.push('app-settings:'),
      shareText: async text => void this.sharedTexts.push(text),
    },
    dateTimePicker: {
      presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
      Component: FakeDateTimePicker,
    },
  };
}
