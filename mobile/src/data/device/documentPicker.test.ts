import { Platform } from 'react-native';
import { pickDocument } from './documentPicker';
import { fakeFiles } from './testing/fakeBlobUtil';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./testing/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isKnownType: ({ value }: { value: string }) => ({
    UTType: value === 'text/csv' ? 'public.comma-separated-values-text' : 'com.adobe.pdf',
  }),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const { keepLocalCopy, pick } = jest.requireMock('@react-native-documents/picker');
const pickedDocument = {
  uri: 'content://7',
  name: 'Bab 1.pdf',
  type: 'application/pdf',
  size: null,
};

beforeEach(() => {
  fakeFiles.clear();
  fakeFiles.set('/cache/copy 1/document', '%PDF-1.7');
  pick.mockResolvedValue([pickedDocument]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/copy%201/document' },
  ]);
});

it('returns a cached copy with its measured size', async () => {
  await expect(pickDocument(['application/pdf'])).resolves.toEqual({
    status: 'picked',
    file: {
      uri: expect.stringMatching(/^file:\/\/\/cache\/files\/[\w-]+\/Bab%201\.pdf$/),
      name: 'Bab 1.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 8,
    },
  });
});

it("filters by the platform's type identifiers", async () => {
  await pickDocument(['application/pdf', 'text/csv']);

  expect(pick).toHaveBeenLastCalledWith({
    type: Platform.select({
      ios: ['com.adobe.pdf', 'public.comma-separated-values-text'],
      android: ['application/pdf', 'text/csv', 'text/comma-separated-values'],
    }),
  });
});

it("reports Android's CSV type as text/csv", async () => {
  pick.mockResolvedValue([{ ...pickedDocument, type: 'text/comma-separated-values' }]);

  await expect(pickDocument(['text/csv'])).resolves.toMatchObject({
    file: { mimeType: 'text/csv' },
  });
});

it('uses defaults when the provider reports no name or type', async () => {
  pick.mockResolvedValue([{ ...pickedDocument, name: null, type: null }]);

  await expect(pickDocument(['application/pdf'])).resolves.toMatchObject({
    file: { name: 'document', mimeType: 'application/octet-stream' },
  });
});

it.each([
  ['OPERATION_CANCELED', 'cancelled'],
  ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
])('maps the rejection %s to %s', async (code, expectedStatus) => {
  pick.mockRejectedValue({ code });

  await expect(pickDocument(['application/pdf'])).resolves.toEqual({ status: expectedStatus });
});

it('returns failed when keepLocalCopy resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);

  await expect(pickDocument(['application/pdf'])).resolves.toEqual({ status: 'failed' });
});
