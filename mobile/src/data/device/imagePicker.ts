import ImageResizer from '@bam.tech/react-native-image-resizer';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { LocalFile, PickResult } from '@core/deviceServices';
import { moveFileToCache } from './fileCache';
import { convertUriToPath } from './filePaths';

interface ImageEncoding {
  format: 'JPEG' | 'PNG';
  extension: string;
  mimeType: string;
}

const JPEG_ENCODING: ImageEncoding = { format: 'JPEG', extension: 'jpg', mimeType: 'image/jpeg' };
const PNG_ENCODING: ImageEncoding = { format: 'PNG', extension: 'png', mimeType: 'image/png' };
const JPEG_QUALITY = 85;
const ROTATION_DEGREES = 0;
// EXIF metadata can contain the GPS position.
const KEEP_METADATA = false;

export async function pickImage(
  source: 'library' | 'camera',
  maxDimensionPx: number,
): Promise<PickResult> {
  try {
    if (source === 'camera' && !(await requestCameraAccess())) {
      return { status: 'permissionDenied' };
    }

    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker({ mediaType: 'photo' });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      return { status: errorCode === 'permission' ? 'permissionDenied' : 'failed' };
    }

    // A PNG keeps its transparency. Every other format, HEIC included, becomes a JPEG.
    const encoding = asset.type === PNG_ENCODING.mimeType ? PNG_ENCODING : JPEG_ENCODING;
    const file = await resizeImage(asset.uri, maxDimensionPx, encoding);
    // asset.uri is the picker's full-size temporary copy, which clearFileCache does not cover.
    await BlobUtil.fs.unlink(convertUriToPath(asset.uri));
    return { status: 'picked', file };
  } catch {
    return { status: 'failed' };
  }
}

/** Android's camera intent needs no permission. iOS shows a black preview without one. */
async function requestCameraAccess(): Promise<boolean> {
  return Platform.OS === 'android' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

/** Unlike the picker's own maxWidth option, the resizer subsamples, which limits memory use. */
async function resizeImage(
  uri: string,
  maxDimensionPx: number,
  encoding: ImageEncoding,
): Promise<LocalFile> {
  const { path } = await ImageResizer.createResizedImage(
    uri,
    maxDimensionPx,
    maxDimensionPx,
    encoding.format,
    JPEG_QUALITY,
    ROTATION_DEGREES,
    null,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  // The system pickers report a UUID or a row id instead of the photo's name.
  const name = `IMG_${format(new Date(), 'yyyyMMdd_HHmmss')}.${encoding.extension}`;
  return moveFileToCache(path, { name, mimeType: encoding.mimeType });
}
