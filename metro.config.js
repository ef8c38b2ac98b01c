const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's version is compiled into the web bundle, and Metro would reuse the old one.
config.cacheVersion = require('./package.json').version;

// SQLite is WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// The gesture library picks these up when it can, and works without them. Only the phones'
// toasts need them, so the web bundle is spared their weight.
const PHONE_ONLY = ['react-native-reanimated', 'react-native-worklets'];

config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && PHONE_ONLY.includes(name)
    ? context.resolveRequest(context, require.resolve('./src/platform/absent-module.js'), platform)
    : context.resolveRequest(context, name, platform);

module.exports = config;
