/** Bundles the app for a browser. Its only substitution is react-native-web for react-native. */
const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../../metro.config');

module.exports = mergeConfig(phoneConfig, {
  watchFolders: [phoneConfig.projectRoot],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getPolyfills: () => [],
    getModulesRunBeforeMainModule: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
