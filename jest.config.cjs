const { availableParallelism } = require('node:os');
const { zoneAtNoon } = require('./test/support/time-zone.cjs');

/** Packages that ship JSX, Flow or ES modules, which Jest runs only once Babel has seen them. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'd3-',
  'internmap',
  'ky',
  'uuid',
];

/** React's own renderer, which is the largest file in React Native. */
const ALREADY_COMPILED = '/Libraries/Renderer/implementations/';

/** Jest's sandbox makes a global slow to reach, and React and drizzle use these at every step. */
const BUSY_GLOBALS = ['Array', 'Error', 'Math', 'Object', 'String'];

/** The screens are the same code on both systems, so iOS repeats only the lesson and the device tests. */
const ON_IOS = [
  '**/acceptance/{offline-live-session,sync-on-reconnect,bluetooth-denied}.test.tsx',
  '**/acceptance/{duplicate-press,second-response,idk-answer}.test.tsx',
  '**/phone/src/**/*.test.tsx',
];

function project(platform, testMatch) {
  const babel = {
    presets: ['babel-preset-expo'],
    // Metro handles import() itself, and Jest does not.
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    testMatch,
    sandboxInjectedGlobals: BUSY_GLOBALS,
    moduleNameMapper: {
      '^lucide-react-native/icons/': '<rootDir>/test/support/screens/blank-icon.ts',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/screens/set-up.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [ALREADY_COMPILED, `/node_modules/(?!${UNCOMPILED.join('|')})`],
  };
}

process.env.TZ ??= zoneAtNoon();

// Leaves Node's fetch in place of Expo's native one, so that the app reaches the real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// React makes so much short-lived garbage that the workers gain from more room for it.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

module.exports = {
  projects: [project('android', ['**/*.test.tsx']), project('ios', ON_IOS)],
  testSequencer: '<rootDir>/test/support/screens/sequencer.cjs',
  globalSetup: '<rootDir>/test/support/screens/start-server.cjs',
  globalTeardown: '<rootDir>/test/support/screens/stop-server.cjs',
  // Tests spend much of their time waiting for a timer or the server.
  maxWorkers: Math.min(availableParallelism() + 1, 6),
  testTimeout: 120_000,
};
