const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ['build', 'server'].map(createDirectoryPattern) },
});
