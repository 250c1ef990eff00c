// Fakes the permission functions of expo-audio.
import type { MicrophonePermission } from '../../src/ports/microphone';

function createInitialState() {
  return {
    status: 'granted' as MicrophonePermission,
    promptAnswer: 'granted' as MicrophonePermission,
    promptCount: 0,
  };
}

/** Tests read and set its fields. */
export const nativePermission = createInitialState();

beforeEach(() => {
  Object.assign(nativePermission, createInitialState());
});

export async function getRecordingPermissionsAsync() {
  const { status } = nativePermission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestRecordingPermissionsAsync() {
  if (nativePermission.status === 'undetermined') {
    nativePermission.promptCount++;
    nativePermission.status = nativePermission.promptAnswer;
  }
  return getRecordingPermissionsAsync();
}
