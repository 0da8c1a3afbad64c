const path = require('node:path');

const { createMetroConfig } = require('../scripts/metro-config');

const config = createMetroConfig(__dirname);
// Expo watches the workspaces and node_modules, and the app's source is in neither.
config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../assets'));

module.exports = config;
