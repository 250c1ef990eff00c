import type {
  Capture,
  CaptureHandlers,
  CaptureInterruption,
  Microphone,
  MicrophoneFailure,
  MicrophonePermission,
  OpenResult,
} from '../../ports/microphone';
import { createCaptureNode } from './capture-worklet.web';

// Voice processing treats a held note as noise and fades it out within seconds.
const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

const PERMISSION_BY_STATE: Record<PermissionState, MicrophonePermission> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'denied',
};

async function getPermission(): Promise<MicrophonePermission> {
  try {
    return PERMISSION_BY_STATE[(await navigator.permissions.query({ name: 'microphone' })).state];
  } catch {
    // Firefox before version 132 rejects this permission name.
    return 'undetermined';
  }
}

function classifyError(error: unknown): MicrophoneFailure {
  const name = error instanceof DOMException ? error.name : null;
  if (name === 'NotAllowedError' || name === 'SecurityError') return 'permission-denied';
  return name === 'NotFoundError' ? 'not-found' : 'busy';
}

async function startCapture(stream: MediaStream, handlers: CaptureHandlers): Promise<Capture> {
  const [track] = stream.getAudioTracks();
  // A page that is capturing may start an AudioContext without a user gesture.
  const context = new AudioContext();
  const controller = new AbortController();
  const { signal } = controller;

  function closeCapture(): void {
    if (signal.aborted) return;
    controller.abort();
    track.stop();
    void context.close();
  }

  function interruptCapture(reason: CaptureInterruption): void {
    closeCapture();
    handlers.onInterruption(reason);
  }

  function checkContextState(): void {
    if (context.state !== 'running') interruptCapture('interrupted');
  }

  try {
    const node = await createCaptureNode(context);
    if (track.readyState === 'ended') throw new DOMException('Track ended', 'NotFoundError');
    node.port.addEventListener('message', ({ data }) => handlers.onSamples(data), { signal });
    node.port.start();
    context.createMediaStreamSource(stream).connect(node).connect(context.destination);
  } catch (error) {
    closeCapture();
    throw error;
  }
  track.addEventListener('ended', () => interruptCapture('device-changed'), { signal });
  track.addEventListener('mute', () => interruptCapture('interrupted'), { signal });
  context.addEventListener('statechange', checkContextState, { signal });
  return { sampleRate: context.sampleRate, close: closeCapture };
}

async function openCapture(handlers: CaptureHandlers): Promise<OpenResult> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
    return { status: 'open', capture: await startCapture(stream, handlers) };
  } catch (error) {
    return { status: 'failed', failure: classifyError(error) };
  }
}

export function createMicrophone(): Microphone {
  return { getPermission, openCapture, openSystemSettings: null };
}
