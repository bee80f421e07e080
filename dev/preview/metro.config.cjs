const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');

// Only the renderer is mapped. Device stand-ins are passed to App by index.tsx.
const rendererModules = {
  'react-native': 'react-native-web',
  'react-native/asset-registry': 'react-native-web/dist/modules/AssetRegistry',
};

// The phone app is the project root, so that its Babel config applies.
module.exports = mergeConfig(getDefaultConfig(path.join(repositoryRoot, 'mobile')), {
  // Babel compiles path aliases to absolute paths, so two checkouts cannot share cached modules.
  cacheVersion: repositoryRoot,
  watchFolders: ['contract', 'dev/preview', 'node_modules'].map(name =>
    path.join(repositoryRoot, name),
  ),
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        rendererModules[moduleName] ?? moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  reporter: { update: () => undefined },
});
