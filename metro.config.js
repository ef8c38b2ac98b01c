const { getDefaultConfig } = require('expo/metro-config');
const { resolveForWeb } = require('./scripts/web-modules');

const config = getDefaultConfig(__dirname);

// The app's version is compiled into the web bundle, and Metro would reuse the old one.
config.cacheVersion = require('./package.json').version;

// SQLite is WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web'
    ? resolveForWeb(context, name)
    : context.resolveRequest(context, name, platform);

// A module runs when one of its names is first used, so launch skips what Home does not need.
// One that must run for its side effect needs a bare `import './module'`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
