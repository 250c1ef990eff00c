import { createStore, type StoreApi } from 'zustand/vanilla';

import { convertMidiToHz } from '../../core/music/tuning';
import { synthesizeReferenceTone } from '../../core/sound/reference-tone';
import type { ScheduledSound } from '../../ports/speaker';
import type { Dependencies } from '../dependencies';

const DEFAULT_DURATION_SEC = 1;

/** Plays one reference tone at a time, tuned to the A4 setting. */
export interface TonePlayer {
  /** `hasFailed` is true when the system refused to play the latest tone. */
  statusStore: StoreApi<{ hasFailed: boolean }>;
  /** Replaces the current tone. */
  playTone: (midi: number, durationSec?: number) => void;
  stopTone: () => void;
  /** True from `playTone` until the audio clock passes the end of the tone. */
  isPlaying: () => boolean;
}

interface Tone {
  /** Audio-clock time; infinite while the output is still starting. */
  endSec: number;
  sound?: ScheduledSound;
}

export function createTonePlayer({ services: { speaker }, storage }: Dependencies): TonePlayer {
  const statusStore = createStore(() => ({ hasFailed: false }));
  let currentTone: Tone | null = null;

  function stopTone(): void {
    currentTone?.sound?.release();
    currentTone = null;
  }

  async function startTone(tone: Tone, midi: number, durationSec: number): Promise<void> {
    await speaker.resume();
    if (tone !== currentTone) return;
    const samples = synthesizeReferenceTone({
      frequencyHz: convertMidiToHz(midi, storage.settings.get().a4Hz),
      durationSec,
      sampleRateHz: speaker.getSampleRateHz(),
    });
    tone.sound = speaker.createSound(samples).play();
    tone.endSec = speaker.getTimeSec() + durationSec;
  }

  speaker.onInterruption(stopTone);

  return {
    statusStore,
    stopTone,
    playTone(midi, durationSec = DEFAULT_DURATION_SEC) {
      stopTone();
      const tone = { endSec: Infinity };
      currentTone = tone;
      statusStore.setState({ hasFailed: false });
      startTone(tone, midi, durationSec).catch(() => {
        if (tone !== currentTone) return;
        stopTone();
        statusStore.setState({ hasFailed: true });
      });
    },
    isPlaying: () => currentTone !== null && speaker.getTimeSec() < currentTone.endSec,
  };
}
