// Pickers and <Image> use percent-encoded file:// URIs. react-native-blob-util takes plain paths.
const FILE_URI_PREFIX = 'file://';

// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_LENGTH = 63;
const PRESERVED_SUFFIX_LENGTH = 12;

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_URI_PREFIX, ''));
}

export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns one valid path segment. A long name loses its middle, so the extension is preserved. */
export function sanitizeFileName(fileName: string): string {
  const characters = Array.from(fileName.replace(/[\\/:*?"<>|]|^\./g, '_') || '_');
  const excessLength = characters.length - MAX_FILE_NAME_LENGTH;
  if (excessLength > 0) {
    characters.splice(MAX_FILE_NAME_LENGTH - PRESERVED_SUFFIX_LENGTH, excessLength);
  }
  return characters.join('');
}
