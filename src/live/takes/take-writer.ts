import type { Recording } from '../../core/model/recording';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { createRecording, formatAudioPath, type TakeMetadata } from '../../core/takes/take-paths';
import type { Files, FileWriter } from '../../ports/files';
import { writeEmptyMarker, writeReservingMarker } from './pending-marker';
import { openPitchLineWriter } from './pitch-line-file';
import { repairTake } from './take-files';
import { createWavStream, type WavStream } from './wav-file';

export interface TakeWriter {
  /** `rateHz` must be the same in every call. */
  pushSamples(samples: Float32Array, rateHz: number): void;
  pushFrame(frame: PitchFrame, timeSec: number): void;
  getDurationSec(): number;
  /** Closes the files. Returns the take's row, or null, leaving no file, if it has no sound. */
  finishTake(): Promise<Recording | null>;
}

async function openAudioWriter(files: Files, metadata: TakeMetadata): Promise<FileWriter> {
  try {
    await writeReservingMarker(files, metadata.id);
    return await files.openWriter(formatAudioPath(metadata));
  } catch (error) {
    await writeEmptyMarker(files, metadata.id);
    throw error;
  }
}

/**
 * Writes the files of one take. `onAudioError` reports each failed write of sound. A failure of the
 * pitch line is not reported, because review computes a missing line from the sound.
 */
export async function openTakeWriter(
  files: Files,
  metadata: TakeMetadata,
  onAudioError: (error: unknown) => void,
): Promise<TakeWriter> {
  const audioWriter = await openAudioWriter(files, metadata);
  const pitchLine = await openPitchLineWriter(files, metadata.id).catch(() => null);
  let wavStream: WavStream | undefined;
  let sampleCount = 0;
  let durationSec = 0;
  let hasFailed = false;

  function handleAudioError(error: unknown): void {
    hasFailed = true;
    onAudioError(error);
  }

  return {
    pushSamples(samples, rateHz) {
      wavStream ??= createWavStream(audioWriter, rateHz, handleAudioError);
      wavStream.pushSamples(samples);
      sampleCount += samples.length;
      durationSec = sampleCount / rateHz;
    },
    pushFrame: (frame, timeSec) => pitchLine?.pushFrame(frame, timeSec),
    getDurationSec: () => durationSec,
    async finishTake() {
      await wavStream?.flushSamples();
      await audioWriter.close().catch(handleAudioError);
      await writeEmptyMarker(files, metadata.id);
      await Promise.allSettled([pitchLine?.finishLine()]);
      await Promise.allSettled([pitchLine?.close()]);
      const isComplete = sampleCount > 0 && !hasFailed;
      return isComplete ? createRecording(metadata, durationSec) : repairTake(files, metadata);
    },
  };
}
