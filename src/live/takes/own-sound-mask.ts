import { convertSecToFrames } from '../../core/exercises/frame-count';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import type { Storage } from '../../storage/storage';
import { createOwnSoundDetector } from '../listening/own-sound-detector';
import { DAMPER_FADE_SEC } from '../piano/sampler';
import type { TonePlayer } from '../tones/tone-player';

const FADE_FRAME_COUNT = convertSecToFrames(DAMPER_FADE_SEC);

/** Decides which frames of a take may contain the app's own sound. */
interface OwnSoundMask {
  /** Masks frames while `isAudible` holds. If it holds at removal, the sound's decay is masked too. */
  addSource: (isAudible: () => boolean) => () => void;
  /** Call once for every frame, in order. */
  isOwnSound: (frame: PitchFrame) => boolean;
  /** Call before a take's first frame. The sources stay. */
  resetDecay: () => void;
}

export function createOwnSoundMask(storage: Storage, tonePlayer: TonePlayer): OwnSoundMask {
  const sources = new Set<() => boolean>();
  let remainingFadeFrames = 0;
  // A note picker plays reference tones while no exercise is running.
  const detector = createOwnSoundDetector(
    storage,
    () => remainingFadeFrames > 0 || tonePlayer.isPlaying(),
  );

  return {
    addSource(isAudible) {
      sources.add(isAudible);
      return () => {
        if (sources.delete(isAudible) && isAudible()) remainingFadeFrames = FADE_FRAME_COUNT;
      };
    },
    isOwnSound(frame) {
      detector.pushFrame(frame);
      if (remainingFadeFrames > 0) remainingFadeFrames--;
      return detector.isAudible() || [...sources].some((isAudible) => isAudible());
    },
    resetDecay() {
      remainingFadeFrames = 0;
      detector.reset();
    },
  };
}
