import type { PitchFrame } from '../../core/pitch/pitch-frame';
import type { Listening } from '../listening/listening';
import type { CaptureEndReason } from '../listening/shared-capture';
import type { TakeWriter } from './take-writer';

interface TakeCaptureOptions {
  limitSec: number;
  /** Called once for every frame, in order. */
  isOwnSound: (frame: PitchFrame) => boolean;
  /** Called when the microphone is open, and after each chunk. */
  onProgress: () => void;
  onEnd: (reason: CaptureEndReason | 'limit') => void;
}

/** Feeds `writer` from the shared microphone until the returned function is called. */
export function captureTake(
  listening: Listening,
  writer: TakeWriter,
  { limitSec, isOwnSound, onProgress, onEnd }: TakeCaptureOptions,
): () => void {
  let unsubscribers: (() => void)[] = [];

  function subscribeWriter(rateHz: number): void {
    const startTimeSec = listening.getTimeSec();
    let remainingSampleCount = Math.round(limitSec * rateHz);
    unsubscribers = [
      listening.subscribeToFrames((frame) => {
        const sungFrame = isOwnSound(frame) ? { ...frame, pitch: null } : frame;
        writer.pushFrame(sungFrame, frame.timeSec - startTimeSec);
      }),
      listening.subscribeToSamples((chunk) => {
        const samples = chunk.subarray(0, remainingSampleCount);
        remainingSampleCount -= samples.length;
        writer.pushSamples(samples, rateHz);
        onProgress();
        if (remainingSampleCount === 0) onEnd('limit');
      }),
    ];
    onProgress();
  }

  const releaseMicrophone = listening.acquireMicrophone({ onOpen: subscribeWriter, onEnd });
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    releaseMicrophone();
  };
}
