const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel compiles path aliases to absolute paths, so two checkouts cannot share cached modules.
  cacheVersion: repositoryRoot,
  watchFolders: [path.join(repositoryRoot, 'contract'), path.join(repositoryRoot, 'node_modules')],
});
