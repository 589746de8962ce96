const path = require('node:path');

const createMetroConfig = require('../createMetroConfig');

/** Returns the Metro configuration of the dev entry in `entryDirectory`. */
module.exports = function createDevMetroConfig(entryDirectory) {
  const config = createMetroConfig(entryDirectory);
  config.watchFolders = [path.resolve(entryDirectory, '../..')];
  config.resolver.assetExts.push('wasm');
  return config;
};
