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
    // Without this, every Math call crosses the sandbox boundary and numeric tests run 18x slower.
    sandboxInjectedGlobals: ['Math'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: [require.resolve('expo/internal/babel-preset')],
          caller: { name: 'metro', bundler: 'metro', platform },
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
