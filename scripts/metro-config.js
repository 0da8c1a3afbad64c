const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of both the production and the dev project. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite runs as WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  return config;
}

module.exports = { createMetroConfig };
