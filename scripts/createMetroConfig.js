const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const repositoryRoot = path.dirname(require.resolve('../package.json'));

/** The one Metro config of the production, dev and test entry points. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  // expo-sqlite imports its wasm file as an asset on the web.
  config.resolver.assetExts.push('wasm');
  return config;
};
