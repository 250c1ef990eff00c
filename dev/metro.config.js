const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro watches only workspace packages by default, and `src` is not one.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
