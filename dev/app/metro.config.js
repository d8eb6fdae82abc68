const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// op-sqlite's worker loads sqlite-wasm's binary as an asset.
config.resolver.assetExts.push('wasm');
// sqlite-wasm names its own workers without "./", which Metro resolves as packages.
config.resolver.nodeModulesPaths.push(
  dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
);

module.exports = config;
