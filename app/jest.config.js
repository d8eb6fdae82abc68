// These ship only ES modules or untranspiled source.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@maplibre',
  'color',
  'd3-',
  'internmap',
  'standard-navigation',
  'uuid',
];

module.exports = {
  // With a cold cache, a first render waits for Babel to transform React Native's lazy modules.
  testTimeout: 120_000,
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: ['android', 'ios'].map((platform) => {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    return {
      preset: `jest-expo/${platform}`,
      testEnvironment: '<rootDir>/test/sqlite-environment.cjs',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
    };
  }),
};
