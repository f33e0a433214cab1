const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// npm installs the dependencies in the workspace root.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
});
