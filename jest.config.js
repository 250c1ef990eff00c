const { availableParallelism } = require('node:os');

const ESM_PACKAGES = ['d3-[a-z-]+', 'internmap', 'tinybase', 'lucide-react-native', 'pitchy'];
const NATIVE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  'standard-navigation',
];

function createProject(displayName, platform, options) {
  return {
    displayName,
    roots: ['src', 'dev', 'test', 'bench', 'scripts'],
    modulePathIgnorePatterns: ['/dist/'],
    // Any other global is looked up across the sandbox boundary, which slows numeric code 18x.
    sandboxInjectedGlobals: [
      'Array',
      'Error',
      'Float32Array',
      'Infinity',
      'Math',
      'Number',
      'Object',
    ],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./test/setup/babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...ESM_PACKAGES, ...NATIVE_PACKAGES].join('|')})/)`,
    ],
    ...options,
  };
}

function createPhoneProject(platform) {
  return createProject(platform, platform, {
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Jest would pick this module's compiled copy, which lacks worklets; Metro uses the source.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/phone.ts'],
  });
}

module.exports = {
  // Jest's default leaves one core free, which on two cores doubles the duration.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first screen test of a run also compiles React Native.
  testTimeout: 120_000,
  projects: [
    createProject('node', 'ios', {
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
