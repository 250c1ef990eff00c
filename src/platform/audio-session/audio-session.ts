import { AudioManager, type SessionOptions } from 'react-native-audio-api';

// The `playback` category also sounds when the iOS silent switch is on.
const PLAYBACK_OPTIONS: SessionOptions = { iosCategory: 'playback', iosMode: 'default' };

const RECORDING_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  // `measurement` mode would make the loudspeaker too quiet for reference tones.
  iosMode: 'default',
  // Bluetooth HFP is left out because it lowers input and output to telephone quality.
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};

// The operating system gives a process one audio session, so this state is module-wide.
let isRecording = false;

async function activateSession(): Promise<void> {
  AudioManager.setAudioSessionOptions(isRecording ? RECORDING_OPTIONS : PLAYBACK_OPTIONS);
  // On Android this call also requests audio focus, which another app may have taken.
  AudioManager.observeAudioInterruptions(true);
  await AudioManager.setAudioSessionActivity(true);
}

/** Call before playing sound. Leaves a recording session unchanged. Rejects during a phone call. */
export async function activatePlaybackSession(): Promise<void> {
  if (!isRecording) await activateSession();
}

/** Rejects during a phone call. Always pair it with `endRecordingSession`. */
export function beginRecordingSession(): Promise<void> {
  isRecording = true;
  return activateSession();
}

export function endRecordingSession(): void {
  isRecording = false;
  AudioManager.setAudioSessionOptions(PLAYBACK_OPTIONS);
}

/** Calls `listener` when a call or another app takes the audio. Returns the unsubscribe function. */
export function subscribeToInterruptions(listener: () => void): () => void {
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') listener();
  });
  return () => subscription.remove();
}
