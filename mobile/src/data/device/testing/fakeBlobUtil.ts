/** File contents by path. */
export const fakeFiles = new Map<string, string>();

function readFakeFile(path: string): string {
  const content = fakeFiles.get(path);
  if (content === undefined) {
    throw new Error(`path ${path} does not exist`);
  }
  return content;
}

function listPathsUnder(path: string): string[] {
  return [...fakeFiles.keys()].filter(key => key === path || key.startsWith(`${path}/`));
}

/** The part of react-native-blob-util that the adapters use, over an in-memory file system. */
export const fakeBlobUtil = {
  fetch: jest.fn(),
  config: jest.fn(),
  wrap: (path: string) => `ReactNativeBlobUtil-file://${path}`,
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
  fs: {
    dirs: { CacheDir: '/cache' },
    mkdir: async () => true,
    exists: async (path: string) => listPathsUnder(path).length > 0,
    stat: async (path: string) => ({ size: readFakeFile(path).length }),
    readFile: async (path: string) => readFakeFile(path),
    async mv(sourcePath: string, destinationPath: string) {
      fakeFiles.set(destinationPath, readFakeFile(sourcePath));
      fakeFiles.delete(sourcePath);
    },
    async unlink(path: string) {
      const paths = listPathsUnder(path);
      // Android rejects for a missing path.
      if (paths.length === 0) {
        throw new Error(`Failed to delete '${path}'`);
      }
      paths.forEach(key => fakeFiles.delete(key));
    },
  },
};
