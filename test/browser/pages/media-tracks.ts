import type { Page } from '@playwright/test';

declare global {
  var mediaTracks: MediaStreamTrack[];
  var finishOpening: () => void;
}

/** Observes the real tracks that the page receives from `getUserMedia`. */
export class MediaTracks {
  constructor(private readonly page: Page) {}

  /** Call before navigating. With `isOpeningHeld`, the app waits for `finishOpening`. */
  async startObserving({ isOpeningHeld = false } = {}) {
    await this.page.addInitScript((isHeld) => {
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      globalThis.mediaTracks = [];
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        const stream = await getUserMedia(constraints);
        mediaTracks.push(...stream.getTracks());
        if (isHeld) await new Promise<void>((resolve) => (globalThis.finishOpening = resolve));
        return stream;
      };
    }, isOpeningHeld);
  }

  async finishOpening() {
    await this.page.evaluate(() => finishOpening());
  }

  getStates() {
    return this.page.evaluate(() => mediaTracks.map((track) => track.readyState));
  }
}
