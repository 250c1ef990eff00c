import { FRAME_INTERVAL_SEC, type PitchFrame } from '../../core/pitch/pitch-frame';
import type { TimeRange } from '../../core/playback/time-range';
import { BYTES_PER_FRAME, decodeFrames, encodeFrame } from '../../core/takes/pitch-line';
import { getPitchLinePath, getSummaryPath } from '../../core/takes/take-paths';
import {
  createTakeSummarizer,
  decodeSummary,
  encodeSummary,
  type TakeSummary,
} from '../../core/takes/take-summary';
import type { Files } from '../../ports/files';
import { type Appender, createAppender } from './appender';

const FRAMES_PER_BLOCK = 50;

/** Over half a frame, so that rounding cannot alternate between dropping and inserting one. */
const MAX_DRIFT_SEC = 0.75 * FRAME_INTERVAL_SEC;

const SILENT_FRAME: PitchFrame = { timeSec: 0, pitch: null, rms: 0, isClipping: false };

interface PitchLineWriter {
  /** Counts a frame that is already in the file. All such frames precede any `pushFrame`. */
  replayFrame(frame: PitchFrame): void;
  /** Stores `frame` at `timeSec` of the take. A gap before it is filled with silence. */
  pushFrame(frame: PitchFrame, timeSec: number): void;
  /** Writes the frames pushed so far. Rejects after any failure. */
  flushFrames(): Promise<void>;
  /** Writes the summary, whose presence marks the line as complete. Rejects after any failure. */
  finishLine(): Promise<TakeSummary>;
  close(): Promise<void>;
}

export async function openPitchLineWriter(files: Files, takeId: string): Promise<PitchLineWriter> {
  const writer = await files.openWriter(getPitchLinePath(takeId));
  const summarizer = createTakeSummarizer();
  const errors: unknown[] = [];
  let lastWrite: Promise<unknown> = Promise.resolve();
  let appender: Appender | undefined;
  let frameCount = 0;

  function countFrame(frame: PitchFrame): void {
    summarizer.pushFrame({ ...frame, timeSec: frameCount * FRAME_INTERVAL_SEC });
    frameCount += 1;
  }

  function appendFrame(frame: PitchFrame): void {
    appender ??= createAppender({
      startOffset: frameCount * BYTES_PER_FRAME,
      blockBytes: FRAMES_PER_BLOCK * BYTES_PER_FRAME,
      writeBlock(offset, bytes) {
        lastWrite = writer.write(offset, bytes).catch((error: unknown) => errors.push(error));
      },
    });
    appender.appendBytes(encodeFrame(frame));
    countFrame(frame);
  }

  async function flushFrames(): Promise<void> {
    appender?.flushBytes();
    await lastWrite;
    if (errors.length > 0) throw errors[0];
  }

  return {
    replayFrame: countFrame,
    pushFrame(frame, timeSec) {
      // Writing on after a failure would leave a hole that reads as silence.
      if (errors.length > 0 || timeSec < frameCount * FRAME_INTERVAL_SEC - MAX_DRIFT_SEC) return;
      while (timeSec > frameCount * FRAME_INTERVAL_SEC + MAX_DRIFT_SEC) appendFrame(SILENT_FRAME);
      appendFrame(frame);
    },
    flushFrames,
    async finishLine() {
      await flushFrames();
      const summary = summarizer.finishSummary();
      await files.write(getSummaryPath(takeId), encodeSummary(summary));
      return summary;
    },
    close: writer.close,
  };
}

export async function readFrameCount(files: Files, takeId: string): Promise<number> {
  return Math.floor(((await files.getSize(getPitchLinePath(takeId))) ?? 0) / BYTES_PER_FRAME);
}

export async function readFrames(
  files: Files,
  takeId: string,
  { startSec, endSec }: TimeRange,
): Promise<PitchFrame[]> {
  const startIndex = Math.max(0, Math.round(startSec / FRAME_INTERVAL_SEC));
  const endIndex = Math.round(endSec / FRAME_INTERVAL_SEC);
  const bytes = await files.read(getPitchLinePath(takeId), {
    offset: startIndex * BYTES_PER_FRAME,
    byteCount: (endIndex - startIndex) * BYTES_PER_FRAME,
  });
  return decodeFrames(bytes, startIndex);
}

/** Returns null unless the summary and the whole pitch line that it describes are stored. */
export async function readSummary(files: Files, takeId: string): Promise<TakeSummary | null> {
  const [summary, frameCount] = await Promise.all([
    files.read(getSummaryPath(takeId)).then(decodeSummary, () => null),
    readFrameCount(files, takeId),
  ]);
  return summary?.frameCount === frameCount ? summary : null;
}
