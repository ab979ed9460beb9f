const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');
const { withNativeWind } = require('nativewind/metro');

/** Large or often rewritten directories that hold no app code. */
const UNWATCHED_DIRECTORIES = ['server', 'output'];

/** Creates the Metro configuration of the phone app or, with `dev/` as root, of the preview. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A release inlines the address into a module, and Metro's cache key does not include it.
  config.cacheVersion =
    process.env.NODE_ENV === 'production' ? process.env.EXPO_PUBLIC_API_URL : '';
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...UNWATCHED_DIRECTORIES.map(
      (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name))}($|[\\\\/])`),
    ),
  ];
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
