import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  Capture,
  CaptureInterruption,
  Microphone,
  MicrophoneFailure,
} from '../../ports/microphone';

/** Why a lease ended without being released. */
export type CaptureEndReason = MicrophoneFailure | CaptureInterruption | 'background';

export interface CaptureStatus {
  phase: 'closed' | 'opening' | 'open';
  /** Why the last capture ended; null while one is in use, and after an ordinary release. */
  endReason: CaptureEndReason | null;
}

export interface LeaseHandlers {
  /** Called before the lease's first samples; synchronously if the microphone is already open. */
  onOpen?: (sampleRate: number) => void;
  /** Called at most once, after the last frame. The lease is then over and needs no release. */
  onEnd?: (reason: CaptureEndReason) => void;
}

export interface CaptureSink {
  startCapture: (sampleRate: number) => void;
  pushSamples: (samples: Float32Array) => void;
  finishCapture: () => void;
}

export interface SharedCapture {
  statusStore: StoreApi<CaptureStatus>;
  /** Keeps the microphone open until the returned function is called or `onEnd` is. */
  acquireMicrophone: (handlers?: LeaseHandlers) => () => void;
  endCapture: (reason: CaptureEndReason) => void;
}

/** One capture, open for as long as at least one lease is held. */
export function createSharedCapture(microphone: Microphone, sink: CaptureSink): SharedCapture {
  const statusStore = createStore<CaptureStatus>(() => ({ phase: 'closed', endReason: null }));
  const leases = new Set<LeaseHandlers>();
  let capture: Capture | null = null;

  function closeCapture(endReason: CaptureEndReason | null): void {
    if (capture !== null) {
      capture.close();
      capture = null;
      sink.finishCapture();
    }
    statusStore.setState({ phase: 'closed', endReason });
  }

  function endCapture(reason: CaptureEndReason): void {
    const endedLeases = [...leases];
    leases.clear();
    closeCapture(reason);
    endedLeases.forEach((lease) => lease.onEnd?.(reason));
  }

  async function openCapture(): Promise<void> {
    statusStore.setState({ phase: 'opening', endReason: null });
    const result = await microphone.openCapture({
      onSamples: sink.pushSamples,
      onInterruption: endCapture,
    });
    if (result.status === 'failed') {
      endCapture(result.failure);
    } else if (leases.size === 0) {
      result.capture.close();
      statusStore.setState({ phase: 'closed' });
    } else {
      capture = result.capture;
      const waitingLeases = [...leases];
      sink.startCapture(capture.sampleRate);
      statusStore.setState({ phase: 'open' });
      for (const lease of waitingLeases) {
        if (leases.has(lease)) lease.onOpen?.(result.capture.sampleRate);
      }
    }
  }

  function acquireMicrophone(handlers: LeaseHandlers = {}): () => void {
    const lease = { ...handlers };
    leases.add(lease);
    if (capture !== null) lease.onOpen?.(capture.sampleRate);
    else if (statusStore.getState().phase !== 'opening') void openCapture();
    return () => {
      const wasLastLease = leases.delete(lease) && leases.size === 0;
      // A capture that is still opening is closed by `openCapture`.
      if (wasLastLease && capture !== null) closeCapture(null);
    };
  }

  return { statusStore, acquireMicrophone, endCapture };
}
