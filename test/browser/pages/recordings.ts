import type { Page } from '@playwright/test';

import type { VoiceSegment } from '../../../dev/synthetic-voice';
import { expect } from '../fixtures';
import { Singer } from './singer';

/** The Recorder, the Recordings list and take review. */
export class RecordingsPage {
  readonly singer: Singer;

  constructor(readonly page: Page) {
    this.singer = new Singer(page);
  }

  /** Opens `path` with a microphone that delivers only what the test sings. */
  async open(path: string, { isPremium = false } = {}) {
    await this.page.goto(`${path}?scripted${isPremium ? '&premium' : ''}`);
    await this.singer.setClockPaused(true);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRows() {
    return this.getButton(/, \d\d:\d\d · \d+:\d\d$/);
  }

  /** Repeats the tap, because one straight after Stop is ignored as a double tap. */
  async startTake() {
    await expect(async () => {
      if (await this.getButton('Record').isVisible()) await this.getButton('Record').click();
      await expect(this.page.getByText(/^\d+:\d\d left$/)).toBeVisible({ timeout: 500 });
    }).toPass();
  }

  async recordTake(segments: VoiceSegment[] = [{ midi: 57, durationSec: 2 }]) {
    await this.startTake();
    await this.singer.singFast(segments);
    await this.getButton('Stop recording').click();
    await expect(this.getButton(/^Take saved/)).toBeVisible();
  }

  async showList() {
    await this.getButton('Recordings').click();
    await expect(this.page.getByRole('heading', { name: 'Recordings' })).toBeVisible();
  }

  /** Chooses from the menu of the newest take. */
  async chooseAction(label: string) {
    await this.getButton(/^More for /)
      .first()
      .click();
    await this.page.getByRole('dialog').getByRole('button', { name: label }).click();
  }

  async renameTake(name: string) {
    await this.chooseAction('Rename');
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.getButton('Save').click();
  }

  async confirmDeletion() {
    await this.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }

  /** Decodes each stored take with the browser's own decoder. */
  decodeDurationsSec() {
    return this.page.evaluate(async () => {
      const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('takes');
      const durations = [];
      for await (const name of directory.keys()) {
        const bytes = await (await (await directory.getFileHandle(name)).getFile()).arrayBuffer();
        durations.push(
          (await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(bytes)).duration,
        );
      }
      return durations;
    });
  }

  /** The size on disk of the only take, which may still be recording. */
  getTakeBytes() {
    return this.page.evaluate(async () => {
      const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('takes');
      const { value: name = '' } = await directory.keys().next();
      return (await (await directory.getFileHandle(name)).getFile()).size;
    });
  }

  listStoredFiles() {
    return this.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const names = [];
      for await (const directoryName of root.keys()) {
        for await (const name of (await root.getDirectoryHandle(directoryName)).keys())
          names.push(name);
      }
      return names;
    });
  }
}
