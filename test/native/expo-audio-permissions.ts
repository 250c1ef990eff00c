// Fakes the permission functions of expo-audio.
import type { MicrophonePermission } from '../../src/ports/microphone';

function createInitialState() {
  return {
    status: 'granted' as MicrophonePermission,
    promptAnswer: 'granted' as MicrophonePermission,
    promptCount: 0,
    /** Expo's Android module caches this after a request, and the system never resets it. */
    isMarkedBlocked: false,
  };
}

/** Tests read and set its fields. */
export const nativePermission = createInitialState();

beforeEach(() => {
  Object.assign(nativePermission, createInitialState());
});

export async function getRecordingPermissionsAsync() {
  const { status, isMarkedBlocked } = nativePermission;
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied' && !isMarkedBlocked,
  };
}

export function requestRecordingPermissionsAsync() {
  if (nativePermission.status === 'undetermined') {
    nativePermission.promptCount++;
    nativePermission.status = nativePermission.promptAnswer;
  }
  return getRecordingPermissionsAsync();
}
