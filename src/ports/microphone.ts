/** `undetermined` means that the system prompt has not been answered yet. */
export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

/** Why the microphone did not open. */
export type MicrophoneFailure = 'permission-denied' | 'not-found' | 'busy';

/** Why an open microphone closed without a call to `close`. */
export type CaptureInterruption = 'interrupted' | 'device-changed';

export interface CaptureHandlers {
  /** Receives consecutive chunks of unprocessed mono samples. A chunk is never reused. */
  onSamples(samples: Float32Array): void;
  /** Called at most once, after the device has been released. */
  onInterruption(reason: CaptureInterruption): void;
}

export interface Capture {
  /** The true rate of the samples, constant until the capture closes. */
  sampleRate: number;
  /** Releases the device; no handler is called afterwards. Idempotent. */
  close(): void;
}

export type OpenResult =
  { status: 'open'; capture: Capture } | { status: 'failed'; failure: MicrophoneFailure };

export interface Microphone {
  /** Never shows the system prompt. */
  getPermission(): Promise<MicrophonePermission>;
  /** Shows the system prompt if necessary. Never rejects. Only one capture may be open at a time. */
  openCapture(handlers: CaptureHandlers): Promise<OpenResult>;
  /** Null in a browser, where a page cannot open its own site settings. */
  openSystemSettings: (() => Promise<void>) | null;
}
