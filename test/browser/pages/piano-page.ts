import { expect, type Page } from '@playwright/test';

import { PIANO_SAMPLE_MIDIS } from '../../../src/core/piano/samples';

interface AudioProbe {
  decodedCount: number;
  /** For each started sound, the time since the last pointerdown event was dispatched. */
  latenciesMs: number[];
  analyser?: AnalyserNode;
}

declare const audioProbe: AudioProbe;

/** Runs in the page. Observes Web Audio without changing what it plays. */
function installAudioProbe() {
  const probe: AudioProbe = { decodedCount: 0, latenciesMs: [] };
  Object.assign(window, { audioProbe: probe });
  let pointerDownMs = 0;
  window.addEventListener('pointerdown', () => (pointerDownMs = performance.now()), true);

  const { createGain, decodeAudioData } = AudioContext.prototype;
  const { start } = AudioBufferSourceNode.prototype;
  AudioContext.prototype.createGain = function () {
    const gain = createGain.call(this);
    if (probe.analyser) gain.connect(probe.analyser);
    return gain;
  };
  AudioContext.prototype.decodeAudioData = function (bytes) {
    // Created here, so that its allocation is not counted in the first note's latency.
    probe.analyser ??= new AnalyserNode(this, { fftSize: 16_384, smoothingTimeConstant: 0 });
    return decodeAudioData.call(this, bytes).finally(() => probe.decodedCount++);
  };
  AudioBufferSourceNode.prototype.start = function (...args) {
    start.apply(this, args);
    probe.latenciesMs.push(performance.now() - pointerDownMs);
  };
}

export class PianoPage {
  constructor(private readonly page: Page) {}

  async open(url: string) {
    await this.page.addInitScript(installAudioProbe);
    await this.page.goto(url);
    await this.page.waitForFunction(
      (count) => audioProbe.decodedCount === count,
      PIANO_SAMPLE_MIDIS.length,
    );
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).click();
  }

  /** Returns a point near the bottom of a key, where no black key covers it. */
  async getKeyPoint(noteName: string) {
    const box = await this.getButton(new RegExp(`^${noteName}(,|$)`)).boundingBox();
    if (box === null) throw new Error(`Key ${noteName} is not visible`);
    return { x: box.x + box.width / 2, y: box.y + 0.9 * box.height };
  }

  async clickKeys(...noteNames: string[]) {
    for (const noteName of noteNames) {
      const { x, y } = await this.getKeyPoint(noteName);
      await this.page.mouse.click(x, y);
    }
  }

  async holdKeysByTouch(...noteNames: string[]) {
    const points = await Promise.all(noteNames.map((name) => this.getKeyPoint(name)));
    const session = await this.page.context().newCDPSession(this.page);
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }

  async expectFingering(expected: string[]) {
    const getNames = () =>
      this.getButton(/, finger/).evaluateAll((keys) => keys.map((key) => key.ariaLabel));
    await expect.poll(getNames).toEqual(expected);
  }

  getLatenciesMs() {
    return this.page.evaluate(() => audioProbe.latenciesMs);
  }

  /** Starts to observe before the click, because a chord can end before the next command arrives. */
  async expectButtonToSound(name: string, midis: number[]) {
    await Promise.all([this.waitForSoundingNotes(midis), this.pressButtons(name)]);
  }

  /** Waits until the output's spectrum from C4 to B4 holds exactly the fundamentals of `midis`. */
  async waitForSoundingNotes(midis: number[]) {
    await this.page.waitForFunction((expected) => {
      const { analyser } = audioProbe;
      if (analyser === undefined) return false;
      const spectrum = new Float32Array(analyser.frequencyBinCount);
      analyser.getFloatFrequencyData(spectrum);
      const binWidthHz = analyser.context.sampleRate / analyser.fftSize;
      const octave = Array.from({ length: 12 }, (_, index) => 60 + index);
      const levelsDb = octave.map(
        (midi) => spectrum[Math.round((440 * 2 ** ((midi - 69) / 12)) / binWidthHz)],
      );
      const thresholdDb = Math.max(-90, ...levelsDb.map((levelDb) => levelDb - 25));
      return octave.filter((_, index) => levelsDb[index] > thresholdDb).join() === expected.join();
    }, midis);
  }
}
