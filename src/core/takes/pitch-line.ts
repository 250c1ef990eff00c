/**
 * The stored pitch line: four unsigned 16-bit values for each frame, with no header, so a time
 * maps directly to a byte offset. Vibrato and clipping are not stored.
 */
import { FRAME_INTERVAL_SEC, type PitchFrame } from '../pitch/pitch-frame';

const VALUES_PER_FRAME = 4;
export const BYTES_PER_FRAME = VALUES_PER_FRAME * Uint16Array.BYTES_PER_ELEMENT;

/** Units of a fifth of a cent. */
const MIDI_SCALE = 500;
const RMS_SCALE = 0xffff;

/** A frame without pitch is stored with a `noteMidi` of 0, and any `unverifiedMidi` as `midi`. */
export function encodeFrame({ pitch, unverifiedMidi = 0, rms }: PitchFrame): Uint8Array {
  const values = new Uint16Array(VALUES_PER_FRAME);
  values[0] = Math.round((pitch?.midi ?? unverifiedMidi) * MIDI_SCALE);
  if (pitch !== null) {
    values[1] = Math.round(pitch.centerMidi * MIDI_SCALE);
    values[2] = pitch.noteMidi;
  }
  values[3] = Math.round(Math.min(1, rms) * RMS_SCALE);
  return new Uint8Array(values.buffer);
}

/** Decodes the frames that start at `firstFrameIndex`. An incomplete last frame is ignored. */
export function decodeFrames(bytes: Uint8Array, firstFrameIndex: number): PitchFrame[] {
  const frameCount = Math.floor(bytes.length / BYTES_PER_FRAME);
  const values = new Uint16Array(bytes.buffer, bytes.byteOffset, frameCount * VALUES_PER_FRAME);
  return Array.from({ length: frameCount }, (_, index) => {
    const offset = index * VALUES_PER_FRAME;
    const midi = values[offset] / MIDI_SCALE;
    const centerMidi = values[offset + 1] / MIDI_SCALE;
    const noteMidi = values[offset + 2];
    return {
      timeSec: (firstFrameIndex + index) * FRAME_INTERVAL_SEC,
      pitch: noteMidi === 0 ? null : { midi, centerMidi, noteMidi, vibrato: null },
      unverifiedMidi: noteMidi === 0 && midi > 0 ? midi : undefined,
      rms: values[offset + 3] / RMS_SCALE,
      isClipping: false,
    };
  });
}
