const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// Metro reads files outside this workspace on demand, but reloads only for those that it watches.
config.watchFolders.push(path.resolve(__dirname, '../src'));

module.exports = config;
