import type { Page } from '@playwright/test';

import { synthesizeVoice, type VoiceSegment } from '../../../dev/synthetic-voice';
import { encodeWav } from '../../../src/core/sound/wav';
import { TRACKS_DIRECTORY } from '../../../src/core/tracks/track-paths';

export function createTrackFile(name: string, segments: VoiceSegment[], sampleRate = 16_000) {
  const samples = synthesizeVoice(segments, { sampleRate });
  return { name, buffer: Buffer.from(encodeWav(samples, sampleRate)) };
}

export class TracksPage {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSeekBar() {
    return this.page.getByRole('slider', { name: 'Position' });
  }

  /** Picks a file, given by its content or by its path. */
  async addTrack(file: { name: string; buffer: Buffer } | string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.getButton('Add a track').click();
    const payload = typeof file === 'string' ? file : { ...file, mimeType: '' };
    await (await chooser).setFiles(payload);
  }

  async clickSeekBar(fraction: number) {
    const width = await this.getSeekBar().evaluate((element) => element.clientWidth);
    await this.getSeekBar().click({ position: { x: fraction * width, y: 20 } });
  }

  listStoredFiles() {
    return this.page.evaluate(async (directoryName) => {
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle(directoryName, { create: true });
      return Array.fromAsync(directory.keys());
    }, TRACKS_DIRECTORY);
  }
}
