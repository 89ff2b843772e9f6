const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repository = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repository];

module.exports = withNativeWind(config, {
  input: path.join(repository, 'global.css'),
  configPath: 'tailwind.config.cjs',
  disableTypeScriptGeneration: true,
});
