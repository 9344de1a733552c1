const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const {
  assertReleaseConfig,
  URL_SETTING_NAMES,
} = require('./scripts/releaseConfig');

const envFile = path.join(__dirname, '.env');
if (fs.existsSync(envFile)) {
  process.loadEnvFile(envFile);
}

const defaultConfig = getDefaultConfig(__dirname);
const serverDirectory = path.join(__dirname, 'server', path.sep);

const config = mergeConfig(defaultConfig, {
  // Cached modules contain absolute paths, and NativeWind's transformer leaves the project root
  // out of the cache key, so two checkouts cannot share Metro's default cache directory.
  cacheStores: ({FileStore}) => [
    new FileStore({root: path.join(__dirname, 'node_modules/.cache/metro')}),
  ],
  // Babel inlines these settings into the entry points, and Metro caches the result.
  cacheVersion: ['API_PORT', ...URL_SETTING_NAMES]
    .map(name => process.env[name])
    .join(),
  transformer: {
    getTransformOptions(entryPoints, options) {
      if (!options.dev) {
        assertReleaseConfig(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
      );
    },
  },
  resolver: {
    // Watching the server's virtual environment exhausts the inotify limit.
    blockList: new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`),
  },
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
