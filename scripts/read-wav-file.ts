import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

/** Reads a WAV file of any bit depth and averages its channels. */
export function readWavFile(path: string): MonoAudio {
  const wav = new WaveFile(readFileSync(path));
  wav.toBitDepth('32f');
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  const interleaved = wav.getSamples(true);
  const samples = new Float32Array(Math.floor(interleaved.length / numChannels));
  interleaved.forEach((sample, index) => {
    samples[Math.floor(index / numChannels)] += sample / numChannels;
  });
  return { samples, sampleRate };
}
