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

// The parts of those packages that are already CommonJS, and are slow to transform.
const TRANSPILED_PATHS = [
  '/lib/commonjs/',
  '/react-native/Libraries/Renderer/implementations/',
  '/expo/virtual/streams',
];

module.exports = {
  // With a cold cache, a first render waits for Babel to transform React Native's lazy modules.
  testTimeout: 120_000,
  // One for each platform. With a cold cache, further workers only repeat their transforms.
  maxWorkers: 2,
  projects: ['android', 'ios'].map((platform) => {
    const [, { caller }] = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
    return {
      preset: `jest-expo/${platform}`,
      testEnvironment: '<rootDir>/test/sqlite-environment.cjs',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      // With the engine that Metro names, Babel applies the same transforms as in the app's bundle.
      transform: {
        '\\.(mjs|[jt]sx?)$': ['babel-jest', { caller: { ...caller, engine: 'hermes' } }],
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
        ...TRANSPILED_PATHS,
      ],
    };
  }),
};
