/** Dependencies that publish only ES modules or Flow, which Babel compiles for Jest. */
const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'mobx[^/]*',
  'd3-[^/]+',
  'internmap',
  'pbf',
  '@mapbox',
  '@noble',
];

const compilation = {
  roots: ['<rootDir>/core', '<rootDir>/src', '<rootDir>/dev'],
  transform: {
    '/node_modules/.+\\.(m?js|tsx?)$': [
      'babel-jest',
      {presets: ['module:@react-native/babel-preset'], configFile: false},
    ],
    '\\.tsx?$': [
      'ts-jest',
      {
        tsconfig: {
          isolatedModules: true,
          jsx: 'react-jsx',
          module: 'commonjs',
          target: 'es2022',
          rootDir: '.',
        },
      },
    ],
  },
  // Jest's sandbox makes each global lookup slow, which dominates the geometry tests.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
};

module.exports = {
  // The first screen test compiles React Native when Jest's cache is cold.
  testTimeout: 120_000,
  projects: [
    {...compilation, displayName: 'logic', testEnvironment: 'node', testMatch: ['**/*.test.ts']},
    {
      ...compilation,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      // Animations and notices use global timers, which would fire at random points of a test.
      // Promise chains still need real tasks: `FakeClock` waits for them with `setImmediate`.
      fakeTimers: {enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']},
      // The preset's export conditions select the ES modules; Node's select a CommonJS bundle.
      moduleNameMapper: {'^mediabunny$': require.resolve('mediabunny')},
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.js'],
    },
  ],
};
