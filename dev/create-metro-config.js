const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of an Expo project inside dev/ that bundles the app's source. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.assetExts.push('wasm');
  return config;
};
