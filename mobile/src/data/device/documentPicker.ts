import { errorCodes, isKnownType, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { PickResult } from '@core/deviceServices';
import { moveFileToCache } from './fileCache';
import { convertUriToPath } from './filePaths';
import { hasErrorCode } from './nativeErrors';

const DEFAULT_FILE_NAME = 'document';
const DEFAULT_MIME_TYPE = 'application/octet-stream';
const CSV_MIME_TYPE = 'text/csv';
// Android's own document providers report this type for a .csv file.
const ANDROID_CSV_MIME_TYPE = 'text/comma-separated-values';

export async function pickDocument(mimeTypes: readonly string[]): Promise<PickResult> {
  try {
    const [{ uri, name, type }] = await pick({ type: mimeTypes.flatMap(getPickerTypes) });
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: DEFAULT_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      return { status: 'failed' };
    }
    const file = await moveFileToCache(convertUriToPath(copy.localUri), {
      name: name ?? DEFAULT_FILE_NAME,
      mimeType: type === ANDROID_CSV_MIME_TYPE ? CSV_MIME_TYPE : (type ?? DEFAULT_MIME_TYPE),
    });
    return { status: 'picked', file };
  } catch (error) {
    return { status: hasErrorCode(error, errorCodes.OPERATION_CANCELED) ? 'cancelled' : 'failed' };
  }
}

/** The iOS picker filters by uniform type identifier, and the Android picker by MIME type. */
function getPickerTypes(mimeType: string): string[] {
  if (Platform.OS === 'ios') {
    const { UTType } = isKnownType({ kind: 'mimeType', value: mimeType });
    return UTType ? [UTType] : [];
  }
  return mimeType === CSV_MIME_TYPE ? [CSV_MIME_TYPE, ANDROID_CSV_MIME_TYPE] : [mimeType];
}
