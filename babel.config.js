const {createBuildConfiguration, readBuildVariables} = require('./scripts/buildConfiguration');

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not compile.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-define',
      {
        BUILD_CONFIGURATION: createBuildConfiguration(readBuildVariables(), api.env('production')),
        // Expo's modules expect the bundler to name the platform.
        'process.env.EXPO_OS': api.caller(caller => caller?.platform),
      },
    ],
  ],
});
