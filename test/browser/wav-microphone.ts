import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { synthesizeVoice, type VoiceSegment } from '../../dev/synthetic-voice';
import { encodeWav } from '../../src/core/sound/wav';
import { test } from './fixtures';

const SAMPLE_RATE = 48_000;

/**
 * Returns a `test` whose Chromium has a WAV file of `segments` as its real microphone, with the
 * permission granted. The file loops, and starts again each time the microphone opens.
 */
export function createWavMicrophoneTest(segments: VoiceSegment[]) {
  return test.extend({
    permissions: ['microphone'],
    launchOptions: async ({ launchOptions }, runWorker, { project, workerIndex }) => {
      const wavPath = path.join(project.outputDir, `microphone-${workerIndex}.wav`);
      const samples = synthesizeVoice(segments, { sampleRate: SAMPLE_RATE });
      await mkdir(project.outputDir, { recursive: true });
      await writeFile(wavPath, encodeWav(samples, SAMPLE_RATE));
      const args = [
        ...(launchOptions.args ?? []),
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${wavPath}`,
        // A test that clears the permission gets a user who refuses the prompt.
        '--deny-permission-prompts',
      ];
      await runWorker({ ...launchOptions, args });
    },
  });
}
