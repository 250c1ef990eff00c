import { convertSecToFrames } from './frame-count';

/**
 * `playing`: the singer hears the app's sound. `decaying`: the sound has ended, but may still be
 * arriving at the microphone. `silent`: any pitch is the singer's.
 */
export type OwnSoundPhase = 'playing' | 'decaying' | 'silent';

interface OwnSound {
  phase: OwnSoundPhase;
  framesSinceOutput: number;
  framesSincePitch: number;
}

interface OwnSoundInput {
  isOutputActive: boolean;
  hasPitch: boolean;
  outputDelaySec: number;
}

/** 0.3 s of unreported Bluetooth delay, 0.4 s of reverberation and 0.15 s of input latency. */
const MAX_DECAY_FRAMES = convertSecToFrames(0.85);

/** This long without a pitch shows that the output does not reach the microphone, or has ended. */
const UNHEARD_FRAMES = convertSecToFrames(0.4);

export const NO_OWN_SOUND: OwnSound = {
  phase: 'silent',
  framesSinceOutput: 0,
  framesSincePitch: 0,
};

/** Advances by one frame. */
export function advanceOwnSound(
  ownSound: OwnSound,
  { isOutputActive, hasPitch, outputDelaySec }: OwnSoundInput,
): OwnSound {
  if (ownSound.phase === 'silent' && !isOutputActive) return ownSound;
  const framesSinceOutput = isOutputActive ? 0 : ownSound.framesSinceOutput + 1;
  const framesSincePitch = hasPitch ? 0 : ownSound.framesSincePitch + 1;
  const decayFrames = framesSinceOutput - convertSecToFrames(outputDelaySec);
  if (decayFrames <= 0) return { phase: 'playing', framesSinceOutput, framesSincePitch };
  if (decayFrames > MAX_DECAY_FRAMES || framesSincePitch >= UNHEARD_FRAMES) return NO_OWN_SOUND;
  return { phase: 'decaying', framesSinceOutput, framesSincePitch };
}
