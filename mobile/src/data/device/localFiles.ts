import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { LocalFile, LocalFiles } from '@core/deviceServices';
import { clearFileCache } from './fileCache';
import { convertUriToPath } from './filePaths';
import { hasErrorCode } from './nativeErrors';

const NO_VIEWER_ERROR_CODE = Platform.OS === 'ios' ? 'EINVAL' : 'ENOAPP';

export const localFiles: LocalFiles = { openFile, saveFile, deleteAllFiles: clearFileCache };

async function openFile(file: LocalFile): Promise<'opened' | 'noViewer'> {
  const path = convertUriToPath(file.uri);
  try {
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.openDocument(path);
    } else {
      await BlobUtil.android.actionViewIntent(path, file.mimeType);
    }
    return 'opened';
  } catch (error) {
    if (hasErrorCode(error, NO_VIEWER_ERROR_CODE)) {
      return 'noViewer';
    }
    throw error;
  }
}

async function saveFile(file: LocalFile): Promise<'saved' | 'cancelled'> {
  try {
    const [result] = await saveDocuments({
      sourceUris: [file.uri],
      fileName: file.name,
      mimeType: file.mimeType,
      // By default, iOS moves the source file.
      copy: true,
    });
    if (result.error) {
      throw new Error(`saveDocuments failed for "${file.name}": ${result.error}`);
    }
    return 'saved';
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return 'cancelled';
    }
    throw error;
  }
}
