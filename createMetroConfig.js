const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the app and its dev entries share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.sourceExts.push('sql');
  // An export inlines the address, and Metro's cache would otherwise keep that of an earlier export.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
  // Babel's module transform, React Native's default, gives less bytecode than Expo's, which emits
  // a getter for every export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return config;
};
