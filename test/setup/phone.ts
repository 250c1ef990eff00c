// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// The preset's `jest.fn(Date.now)` retains each call, and React calls it for every component.
performance.now = Date.now;

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('../native/modal').FakeModal,
}));
