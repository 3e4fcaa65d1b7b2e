const process = require('node:process');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
// The address is written into the code that Metro caches, so each address needs a cache of its own.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';
// A module runs when it is first used, so starting does not pay for the screens that are not open.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });

module.exports = withUniwindConfig(config, { cssEntryFile: './src/global.css' });
