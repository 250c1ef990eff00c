import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

import { decodePcm16 } from '../src/core/sound/wav';

interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

function averageChannels(interleaved: Float32Array, channelCount: number): Float32Array {
  if (channelCount === 1) return interleaved;
  const samples = new Float32Array(Math.floor(interleaved.length / channelCount));
  interleaved.forEach((sample, index) => {
    samples[Math.floor(index / channelCount)] += sample / channelCount;
  });
  return samples;
}

/** Reads a WAV file of any bit depth and channel count. */
export function readWavFile(path: string): MonoAudio {
  const wav = new WaveFile(readFileSync(path));
  // wavefile converts samples far more slowly than the tracker runs, so 16-bit files bypass it.
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  const { samples: pcmBytes } = wav.data as { samples: Uint8Array };
  return { samples: averageChannels(decodePcm16(pcmBytes), numChannels), sampleRate };
}
