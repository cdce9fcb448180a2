const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {readBuildVariables} = require('./scripts/buildConfiguration');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel compiles these variables into the app, so a change must invalidate Metro's cache.
  cacheVersion: JSON.stringify(readBuildVariables()),
  server: {
    // A debug build asks for each `import()` as a separate bundle. Expo replaces React Native's
    // bundle loader with one that rejects outside Expo's CLI, so Metro serves a single bundle.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});
