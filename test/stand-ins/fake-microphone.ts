import type {
  CaptureHandlers,
  CaptureInterruption,
  MicrophoneFailure,
  MicrophonePermission,
  OpenResult,
} from '../../src/ports/microphone';

const CHUNK_LENGTH = 1024;

/** A microphone that delivers exactly the samples that a test pushes. Its fields are settable. */
export function createFakeMicrophone() {
  let openHandlers: CaptureHandlers | null = null;

  const microphone = {
    sampleRate: 44_100,
    permission: 'granted' as MicrophonePermission,
    /** What the user answers to the system prompt. */
    promptAnswer: 'granted' as MicrophonePermission,
    /** Makes `openCapture` fail although permission is granted. */
    failure: null as MicrophoneFailure | null,
    /** `openCapture` resolves only after this does. */
    openingDelay: Promise.resolve(),
    systemSettingsOpenCount: 0,

    getPermission: async () => microphone.permission,

    async openSystemSettings() {
      microphone.systemSettingsOpenCount++;
    },

    async openCapture(handlers: CaptureHandlers): Promise<OpenResult> {
      await microphone.openingDelay;
      if (microphone.permission === 'undetermined') microphone.permission = microphone.promptAnswer;
      if (microphone.permission !== 'granted') {
        return { status: 'failed', failure: 'permission-denied' };
      }
      if (microphone.failure !== null) return { status: 'failed', failure: microphone.failure };
      if (openHandlers !== null) return { status: 'failed', failure: 'busy' };
      openHandlers = handlers;
      const close = () => {
        if (openHandlers === handlers) openHandlers = null;
      };
      return { status: 'open', capture: { sampleRate: microphone.sampleRate, close } };
    },

    isOpen: () => openHandlers !== null,

    /** Delivers `samples` synchronously in chunks, for as long as the capture is open. */
    pushSamples(samples: Float32Array) {
      for (let offset = 0; offset < samples.length; offset += CHUNK_LENGTH) {
        openHandlers?.onSamples(samples.subarray(offset, offset + CHUNK_LENGTH));
      }
    },

    interruptCapture(reason: CaptureInterruption = 'interrupted') {
      const handlers = openHandlers;
      openHandlers = null;
      handlers?.onInterruption(reason);
    },
  };
  return microphone;
}
