const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const SCRIPTS = '\\.[jt]sx?$';
const UNCOMPILED =
  '@?(react-native|expo)|@rn-primitives|@shopify|@noble|nativewind|p-limit|yocto-queue|standard-navigation';

/** Runs test/native on one of jest-expo's presets. */
function project({ transform: { [SCRIPTS]: scripts, ...assets }, ...preset }) {
  // Jest warns of this option in a project.
  delete preset.watchPlugins;
  const [babelJest, babel] = scripts;
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.native.ts'],
    testEnvironment: './test/native/runtime/environment.mjs',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/native/runtime/styles.ts',
      ...preset.moduleNameMapper,
    },
    transform: {
      ...assets,
      [SCRIPTS]: [babelJest, { ...babel, plugins: ['./test/native/runtime/metro-syntax.js'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  maxWorkers: 2,
  // The first launch compiles the whole app.
  testTimeout: 600_000,
};
