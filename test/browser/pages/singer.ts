import type { Page } from '@playwright/test';

import type { VoiceSegment } from '../../../dev/synthetic-voice';
import type { CaptureInterruption, MicrophoneFailure } from '../../../src/ports/microphone';
// Declares the `microphoneScript` global.
import type {} from '../../app/scripted-microphone';

/** Drives the scripted microphone of a page that was opened with `?scripted`. */
export class Singer {
  constructor(private readonly page: Page) {}

  /** Sings much faster than real time, and resolves when all of `segments` was delivered. */
  async singFast(segments: VoiceSegment[]) {
    await this.waitForMicrophone();
    await this.page.evaluate((value) => microphoneScript.singFast(value), segments);
  }

  /** Starts to sing in real time, in place of whatever is being sung, and resolves at once. */
  async startSinging(segments: VoiceSegment[]) {
    await this.waitForMicrophone();
    await this.page.evaluate((value) => microphoneScript.startSinging(value), segments);
  }

  /** While paused, capture time passes only in `singFast`, so no silence separates two calls. */
  async setClockPaused(isPaused: boolean) {
    await this.page.evaluate((value) => microphoneScript.setClockPaused(value), isPaused);
  }

  /** Makes later attempts to open the microphone fail, or succeed again if `failure` is null. */
  async setFailure(failure: MicrophoneFailure | null) {
    await this.page.evaluate((value) => microphoneScript.setFailure(value), failure);
  }

  async interruptCapture(reason: CaptureInterruption = 'interrupted') {
    await this.waitForMicrophone();
    await this.page.evaluate((value) => microphoneScript.interruptCapture(value), reason);
  }

  isMicrophoneOpen() {
    return this.page.evaluate(() => microphoneScript.isOpen());
  }

  async waitForMicrophone() {
    await this.page.waitForFunction(() => globalThis.microphoneScript?.isOpen());
  }
}
