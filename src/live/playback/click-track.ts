import { CLICK_INTERVAL_SEC } from '../../core/playback/output-delay';
import { synthesizeClick } from '../../core/sound/metronome-click';
import type { Speaker } from '../../ports/speaker';

const LOOKAHEAD_SEC = 2;
const SCHEDULE_INTERVAL_MS = 500;

/** Clicks at each multiple of `CLICK_INTERVAL_SEC` on the audio clock. Returns the stop function. */
export function startClicks(speaker: Speaker): () => void {
  const click = speaker.createSound(synthesizeClick(speaker.getSampleRateHz(), true));
  let clickIndex = Math.floor(speaker.getTimeSec() / CLICK_INTERVAL_SEC) + 1;

  function scheduleClicks(): void {
    while (clickIndex * CLICK_INTERVAL_SEC < speaker.getTimeSec() + LOOKAHEAD_SEC) {
      click.play({ startSec: clickIndex++ * CLICK_INTERVAL_SEC });
    }
  }

  scheduleClicks();
  const timer = setInterval(scheduleClicks, SCHEDULE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    speaker.stopAll();
  };
}
