const path = require('node:path');

const { version, description } = require('./package.json');

const DARK_BACKGROUND = '#0f1018';
const LIGHT_BACKGROUND = '#f6f5f2';
const APPLICATION_ID = 'app.vocalpitchpractice';

/** @param {import('expo/config').ConfigContext} context */
module.exports = ({ projectRoot }) => {
  // The dev and test entry points reuse this file from their own project roots.
  const resolvePath = (file) => path.relative(projectRoot, path.join(__dirname, file));

  return {
    name: 'Vocal Pitch Practice',
    slug: 'vocal-pitch-practice',
    scheme: 'vocalpitchpractice',
    version,
    description,
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icons/icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/icons/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/icons/adaptive-icon.png'),
        backgroundColor: DARK_BACKGROUND,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { output: 'single' },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/icons/rounded-icon.png'),
          imageWidth: 120,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'expo-audio',
        {
          microphonePermission:
            'The microphone is used to show the note you sing and to record your takes. The sound stays on this device.',
          enableBackgroundPlayback: false,
        },
      ],
      [
        'react-native-audio-api',
        { iosBackgroundMode: false, androidForegroundService: false, androidPermissions: [] },
      ],
    ],
  };
};
