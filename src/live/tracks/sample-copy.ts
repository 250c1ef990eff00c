import { getRms } from '../../core/dsp/level';
import { mixToMono } from '../../core/sound/mix-to-mono';
import { mixToSide } from '../../core/sound/mix-to-side';
import { BYTES_PER_SAMPLE, decodePcm16, encodePcm16 } from '../../core/sound/wav';
import { decodeRows, encodeNumbers } from '../../core/tracks/number-file';
import { TRACK_COPY_RATE_HZ, type Track } from '../../core/tracks/track';
import { type CopyChannel, getPeaksPath, getSampleCopyPath } from '../../core/tracks/track-paths';
import type { Files } from '../../ports/files';
import type { Services } from '../../ports/services';
import { runSlicedJob, type SlicedJob } from '../jobs/sliced-job';

export type JobOptions = Omit<SlicedJob, 'stepCount' | 'runStep'>;

/** One block is one step of the job and one peak: 0.9 s of the longest analyzed track. */
const MAX_BLOCK_COUNT = 1000;
const MIN_BLOCK_SAMPLE_COUNT = 400;

/** Decodes the track, and stores its mid and side copies and its waveform peaks. */
export async function writeSampleCopy(
  { audioDecoder, files }: Pick<Services, 'audioDecoder' | 'files'>,
  track: Track,
  options: JobOptions,
): Promise<void> {
  const { url, release } = await files.openUrl(track.fileUri);
  const channels = await audioDecoder.decodeFile(url, TRACK_COPY_RATE_HZ).finally(release);
  const sampleCount = channels[0].length;
  const blockLength = Math.max(MIN_BLOCK_SAMPLE_COUNT, Math.ceil(sampleCount / MAX_BLOCK_COUNT));
  const midBytes = new Uint8Array(sampleCount * BYTES_PER_SAMPLE);
  const sideBytes = new Uint8Array(channels.length > 1 ? midBytes.length : 0);
  const peaks: number[] = [];
  await runSlicedJob({
    ...options,
    stepCount: Math.ceil(sampleCount / blockLength),
    runStep(blockIndex) {
      const startIndex = blockIndex * blockLength;
      const endIndex = startIndex + blockLength;
      const offset = startIndex * BYTES_PER_SAMPLE;
      const samples = mixToMono(channels, startIndex, endIndex);
      midBytes.set(encodePcm16(samples), offset);
      sideBytes.subarray(offset).set(encodePcm16(mixToSide(channels, startIndex, endIndex)));
      // RMS, because the sample maxima of a mastered song are all at full scale.
      peaks.push(getRms(samples));
    },
  });
  await files.write(getSampleCopyPath(track.id), midBytes);
  await files.write(getSampleCopyPath(track.id, 'side'), sideBytes);
  await files.write(getPeaksPath(track.id), encodeNumbers(peaks));
}

export async function readPeaks(files: Files, trackId: string): Promise<number[]> {
  return decodeRows(await files.read(getPeaksPath(trackId)), 1).flat();
}

/** Returns exactly `sampleCount` samples; those outside the track are 0. */
export async function readSampleCopy(
  files: Files,
  trackId: string,
  startIndex: number,
  sampleCount: number,
  channel: CopyChannel = 'mid',
): Promise<Float32Array> {
  const samples = new Float32Array(sampleCount);
  const paddingCount = Math.max(0, -startIndex);
  if (paddingCount >= sampleCount) return samples;
  const bytes = await files.read(getSampleCopyPath(trackId, channel), {
    offset: (startIndex + paddingCount) * BYTES_PER_SAMPLE,
    byteCount: (sampleCount - paddingCount) * BYTES_PER_SAMPLE,
  });
  samples.set(decodePcm16(bytes), paddingCount);
  return samples;
}
