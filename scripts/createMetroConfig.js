const path = require('node:path');
const escapeStringRegexp = require('escape-string-regexp');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(require.resolve('../package.json'));

function createDirectoryPattern(directory) {
  return new RegExp(`^${escapeStringRegexp(path.join(repositoryRoot, directory, path.sep))}`);
}

/** The one Metro config of the production, dev and test entry points. */
exports.createMetroConfig = (projectRoot, { blockedDirectories = [] } = {}) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.blockList.push(
    ...['bench', 'test/out', ...blockedDirectories].map(createDirectoryPattern),
  );
  // expo-sqlite imports its wasm file as an asset on the web.
  config.resolver.assetExts.push('wasm');
  // Evaluates each module on first use, so launch runs only what Home needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
