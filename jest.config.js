/** Name prefixes of the packages that ship untranspiled source or only ES modules. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'dinero.js',
  'fast-check',
  'pure-rand',
  'uuid',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject(platform, testPattern) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = transform[SCRIPT_PATTERN];
  // Tests run the same compiled components as the app.
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{src,dev,plugins}/**/${testPattern}`],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transform: {
      [SCRIPT_PATTERN]: [babelJest, { ...options, caller }],
      '\\.mjs$': [babelJest, options],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a run with a cold cache includes the transpilation of React Native.
  testTimeout: 180_000,
  projects: [createProject('ios', '*.test.{ts,tsx}'), createProject('android', '*.device.test.ts')],
};
