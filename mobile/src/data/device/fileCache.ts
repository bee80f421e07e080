import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import type { LocalFile } from '@core/deviceServices';
import { convertPathToUri, sanitizeFileName } from './filePaths';

type FileDescription = Pick<LocalFile, 'name' | 'mimeType'>;

function getCacheDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/files`;
}

/** Each file gets its own directory, so that viewers show `fileName` and equal names coexist. */
export async function createCachePath(fileName: string): Promise<string> {
  const directory = `${getCacheDirectory()}/${generateUuid()}`;
  await BlobUtil.fs.mkdir(directory);
  return `${directory}/${sanitizeFileName(fileName)}`;
}

export async function describeCachedFile(
  path: string,
  description: FileDescription,
): Promise<LocalFile> {
  const { size } = await BlobUtil.fs.stat(path);
  return { ...description, uri: convertPathToUri(path), sizeBytes: size };
}

export async function moveFileToCache(
  sourcePath: string,
  description: FileDescription,
): Promise<LocalFile> {
  const path = await createCachePath(description.name);
  await BlobUtil.fs.mv(sourcePath, path);
  return describeCachedFile(path, description);
}

export async function clearFileCache(): Promise<void> {
  const directory = getCacheDirectory();
  if (await BlobUtil.fs.exists(directory)) {
    await BlobUtil.fs.unlink(directory);
  }
}
