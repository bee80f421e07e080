import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { localFiles } from './localFiles';
import { fakeBlobUtil, fakeFiles } from './testing/fakeBlobUtil';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./testing/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));

const filePath = '/cache/files/1/Bab 1.pdf';
const file = {
  uri: 'file:///cache/files/1/Bab%201.pdf',
  name: 'Bab 1.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 8,
};

describe('openFile', () => {
  const openViewer =
    Platform.OS === 'ios' ? fakeBlobUtil.ios.openDocument : fakeBlobUtil.android.actionViewIntent;

  it("passes the decoded path to the platform's viewer", async () => {
    await expect(localFiles.openFile(file)).resolves.toBe('opened');
    expect(openViewer.mock.lastCall).toEqual(
      Platform.select({ ios: [filePath], android: [filePath, 'application/pdf'] }),
    );
  });

  it('returns noViewer when no app supports the type', async () => {
    openViewer.mockRejectedValueOnce({
      code: Platform.select({ ios: 'EINVAL', android: 'ENOAPP' }),
    });

    await expect(localFiles.openFile(file)).resolves.toBe('noViewer');
  });

  it('rejects for any other error', async () => {
    openViewer.mockRejectedValueOnce({ code: 'EUNSPECIFIED' });

    await expect(localFiles.openFile(file)).rejects.toEqual({ code: 'EUNSPECIFIED' });
  });
});

describe('saveFile', () => {
  const savedDocument = { uri: 'content://9', name: file.name, error: null };

  it('saves a copy under the original name', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([savedDocument]);

    await expect(localFiles.saveFile(file)).resolves.toBe('saved');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: [file.uri],
      fileName: 'Bab 1.pdf',
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  it('returns cancelled when the dialog is dismissed', async () => {
    jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(localFiles.saveFile(file)).resolves.toBe('cancelled');
  });

  it('rejects when saveDocuments resolves with an error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ ...savedDocument, error: 'No output stream' }]);

    await expect(localFiles.saveFile(file)).rejects.toThrow('No output stream');
  });
});

describe('deleteAllFiles', () => {
  beforeEach(() => fakeFiles.clear());

  it('deletes only picked and downloaded files', async () => {
    fakeFiles.set(filePath, '%PDF').set('/cache/http-cache/journal', '');

    await localFiles.deleteAllFiles();

    expect([...fakeFiles.keys()]).toEqual(['/cache/http-cache/journal']);
  });

  it('resolves when no file was ever cached', async () => {
    await expect(localFiles.deleteAllFiles()).resolves.toBeUndefined();
  });
});
