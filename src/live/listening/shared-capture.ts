import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Capture, CaptureInterruption, MicrophoneFailure } from '../../ports/microphone';
import type { Services } from '../../ports/services';

/** Why a lease ended without being released. */
export type CaptureEndReason = MicrophoneFailure | CaptureInterruption | 'background';

interface CaptureStatus {
  phase: 'closed' | 'opening' | 'open';
}

interface LeaseHandlers {
  /** Called before the lease's first samples; synchronously if the microphone is already open. */
  onOpen?: (sampleRate: number) => void;
  /** Called at most once, after the last frame. The lease is then over and needs no release. */
  onEnd?: (reason: CaptureEndReason) => void;
}

interface CaptureSink {
  startCapture: (sampleRate: number) => void;
  pushSamples: (samples: Float32Array) => void;
  /** Called before an unrequested end, so that the leases receive the last frames. */
  flushFrames: () => void;
  finishCapture: () => void;
}

export interface SharedCapture {
  statusStore: StoreApi<CaptureStatus>;
  /** Keeps the microphone open until the returned function is called or `onEnd` is. */
  acquireMicrophone: (handlers?: LeaseHandlers) => () => void;
}

/** One capture, open for as long as at least one lease is held. */
export function createSharedCapture(services: Services, sink: CaptureSink): SharedCapture {
  const statusStore = createStore<CaptureStatus>(() => ({ phase: 'closed' }));
  const leases = new Set<LeaseHandlers>();
  let capture: Capture | null = null;
  let isInBackground = false;

  function closeCapture(): void {
    if (capture !== null) {
      capture.close();
      capture = null;
      sink.finishCapture();
    }
    statusStore.setState({ phase: 'closed' });
  }

  function endCapture(reason: CaptureEndReason): void {
    sink.flushFrames();
    const endedLeases = [...leases];
    leases.clear();
    closeCapture();
    endedLeases.forEach((lease) => lease.onEnd?.(reason));
  }

  async function openCapture(): Promise<void> {
    statusStore.setState({ phase: 'opening' });
    const result = await services.microphone.openCapture({
      onSamples: sink.pushSamples,
      onInterruption: endCapture,
    });
    if (result.status === 'failed') {
      endCapture(result.failure);
    } else if (leases.size === 0) {
      result.capture.close();
      statusStore.setState({ phase: 'closed' });
    } else if (isInBackground) {
      result.capture.close();
      endCapture('background');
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
      if (wasLastLease && capture !== null) closeCapture();
    };
  }

  services.appLifecycle.subscribeToState((state) => {
    isInBackground = state === 'background';
    // An opening capture is left alone: Android's permission prompt also backgrounds the app.
    if (isInBackground && capture !== null) endCapture('background');
  });

  return { statusStore, acquireMicrophone };
}
