import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickImage } from './imagePicker';
import { fakeFiles } from './testing/fakeBlobUtil';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./testing/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted' },
  request: jest.fn(),
}));

// iOS labels both JPEG and HEIC as image/jpg.
const asset = { uri: 'file:///cache/original.jpg', type: 'image/jpg' };

beforeEach(() => {
  jest.clearAllMocks();
  fakeFiles.clear();
  fakeFiles.set('/cache/original.jpg', 'full-size image').set('/cache/resized.jpg', 'resized');
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [asset] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });
  jest.mocked(ImageResizer.createResizedImage).mockResolvedValue({
    path: '/cache/resized.jpg',
    uri: 'file:///cache/resized.jpg',
    name: 'resized.jpg',
    size: 7,
    width: 2000,
    height: 1500,
  });
});

it('returns the resized image as a cached JPEG', async () => {
  await expect(pickImage('library', 2000)).resolves.toEqual({
    status: 'picked',
    file: {
      uri: expect.stringContaining('file:///cache/files/'),
      name: expect.stringMatching(/^IMG_\d{8}_\d{6}\.jpg$/),
      mimeType: 'image/jpeg',
      sizeBytes: 7,
    },
  });
});

it('scales down to maxDimensionPx without metadata', async () => {
  await pickImage('library', 2000);

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    asset.uri,
    2000,
    2000,
    'JPEG',
    85,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('keeps a PNG as a PNG', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ ...asset, type: 'image/png' }] });

  await expect(pickImage('library', 2000)).resolves.toMatchObject({
    file: { name: expect.stringMatching(/\.png$/), mimeType: 'image/png' },
  });
  expect(jest.mocked(ImageResizer.createResizedImage).mock.lastCall).toContain('PNG');
});

it("deletes the picker's full-size copy", async () => {
  await pickImage('library', 2000);

  expect(fakeFiles.has('/cache/original.jpg')).toBe(false);
});

it('requests no permission for the photo library', async () => {
  await pickImage('library', 2000);

  expect(request).not.toHaveBeenCalled();
});

it('launches the camera for the camera source', async () => {
  await pickImage('camera', 2000);

  expect(launchCamera).toHaveBeenCalledWith({ mediaType: 'photo' });
});

it('requires the camera permission on iOS only', async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  await expect(pickImage('camera', 2000)).resolves.toMatchObject({
    status: Platform.select({ ios: 'permissionDenied', android: 'picked' }),
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ errorCode: 'others' }, 'failed'],
] as const)('maps the picker response %j to %s', async (response, expectedStatus) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  await expect(pickImage('camera', 2000)).resolves.toEqual({ status: expectedStatus });
});

it('returns failed when the image cannot be decoded', async () => {
  jest.mocked(ImageResizer.createResizedImage).mockRejectedValue(new Error('Unable to load image'));

  await expect(pickImage('library', 2000)).resolves.toEqual({ status: 'failed' });
});
