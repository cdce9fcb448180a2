const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {readBuildVariables} = require('./scripts/buildConfiguration');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel compiles these variables into the app, so a change must invalidate Metro's cache.
  cacheVersion: JSON.stringify(readBuildVariables()),
});
