const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
// An export inlines the address, and Metro's cache would otherwise keep that of an earlier export.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
