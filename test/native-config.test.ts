import { execFileSync } from 'node:child_process';

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
function introspectNativeConfig() {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  // Jest's timeout cannot interrupt a synchronous call.
  const output = execFileSync(process.execPath, args, {
    encoding: 'utf8',
    timeout: 120_000,
    killSignal: 'SIGKILL',
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

const { manifest, infoPlist } = introspectNativeConfig();
const [application] = manifest.application;

describe('Android', () => {
  test('requests only the expected permissions', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('disables automatic backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('declares no service', () => {
    expect(application.service ?? []).toEqual([]);
  });
});

describe('iOS', () => {
  test('explains the microphone permission', () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/stays on this device/);
  });

  test('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('does not expose its documents to the Files app', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeFalsy();
  });
});
