import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

import { mixToMono } from '../src/core/sound/mix-to-mono';
import { decodePcm16 } from '../src/core/sound/wav';

interface WavAudio {
  channels: Float32Array[];
  /** The mean of the channels. */
  samples: Float32Array;
  sampleRate: number;
}

/** The fields used from wavefile's untyped `fmt` chunk. */
interface WavFormat {
  audioFormat: number;
  subformat: number[];
  bitsPerSample: number;
  numChannels: number;
  sampleRate: number;
}

const FLOAT_FORMAT_CODE = 3;

function splitChannels(interleaved: Float32Array, channelCount: number): Float32Array[] {
  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(Math.floor(interleaved.length / channelCount));
    for (let index = 0; index < channel.length; index++) {
      channel[index] = interleaved[index * channelCount + channelIndex];
    }
    return channel;
  });
}

function decodeSamples(wav: WaveFile): Float32Array {
  const getBytes = (): Uint8Array => new Uint8Array((wav.data as { samples: Uint8Array }).samples);
  // wavefile mistakes extensible float data for integers, and converts any format far more slowly
  // than the tracker runs, so the two common formats bypass its conversion.
  const { audioFormat, subformat, bitsPerSample } = wav.fmt as WavFormat;
  const isFloat = (subformat[0] ?? audioFormat) === FLOAT_FORMAT_CODE;
  if (isFloat && bitsPerSample === 32) return new Float32Array(getBytes().buffer);
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  return decodePcm16(getBytes());
}

/** Reads a WAV file of any bit depth and channel count. */
export function readWavFile(path: string): WavAudio {
  const wav = new WaveFile(readFileSync(path));
  const { sampleRate, numChannels } = wav.fmt as WavFormat;
  const channels = splitChannels(decodeSamples(wav), numChannels);
  return { channels, samples: mixToMono(channels, 0, channels[0].length), sampleRate };
}
