const UNTRANSPILED_PACKAGES =
  '@shopify|victory-native|d3-|internmap|lucide-react-native|react-error-boundary';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Runs the tests that render components, under the preset of one phone platform. */
function createPhoneProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const babel = preset.transform['\\.[jt]sx?$'];
  const [babelJest, babelOptions] = babel;
  // The app's source is tested as it ships, compiled by React Compiler.
  const compilingBabel = [
    babelJest,
    { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
  ];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/phone-environment.js',
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
      '<rootDir>/test/support/mock-native-modules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.js'],
    transform: {
      '^(?!.*/node_modules/|.*\\.test\\.).*\\.tsx?$': compilingBabel,
      ...preset.transform,
      '\\.mjs$': babel,
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/support/node-environment.js',
  moduleNameMapper,
  restoreMocks: true,
  transform: { '\\.(m?js|ts)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES}|expo/virtual))`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
};
