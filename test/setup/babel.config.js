const EXPO_PRESET = 'expo/internal/babel-preset';

/** Babel for Jest only. Metro uses Expo's default configuration. */
module.exports = {
  overrides: [
    { exclude: /node_modules/, presets: [EXPO_PRESET] },
    // Each test file loads its modules anew, so a package loads only the modules that it executes.
    { include: /node_modules/, presets: [[EXPO_PRESET, { lazyImports: () => true }]] },
  ],
};
