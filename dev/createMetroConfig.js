const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of the dev entry in `entryDirectory`. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(entryDirectory, '../..')];
  config.resolver.sourceExts.push('sql');
  config.resolver.assetExts.push('wasm');
  // An export inlines the address, and Metro's cache would otherwise keep that of an earlier export.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
  return config;
};
