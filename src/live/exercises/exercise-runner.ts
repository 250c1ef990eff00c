import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '../../core/events/emitter';
import type { Exercise, ExerciseEffect, ExerciseEvent } from '../../core/exercises/exercise';
import { convertSecToFrames } from '../../core/exercises/frame-count';
import { advanceOwnSound, NO_OWN_SOUND } from '../../core/exercises/own-sound';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import type { Runtime } from '../runtime';

const PUBLISH_INTERVAL_FRAMES = convertSecToFrames(0.05);

export interface ExerciseRunner<State, Command, Result> {
  /** Updated at once after a command or an effect, and otherwise every 50 ms. */
  store: StoreApi<State>;
  dispatchCommand: (command: Command) => void;
  /** Starts feeding the open microphone's frames to the exercise. */
  startRun: () => void;
  /** Stops the frames and the tone, and lets the exercise save what is under way. */
  stopRun: () => void;
  /** True while the microphone may be hearing the app's own sound. */
  isOwnSoundAudible: () => boolean;
  subscribeToResults: (listener: (result: Result) => void) => () => void;
  /** `listener` runs when the exercise no longer needs the microphone. */
  subscribeToFinish: (listener: () => void) => () => void;
}

export function createExerciseRunner<State, Command, Result>(
  { services, storage, listening, tonePlayer }: Runtime,
  exercise: Exercise<State, Command, Result>,
): ExerciseRunner<State, Command, Result> {
  const store = createStore<State>(() => exercise.initialState);
  const results = createEmitter<Result>();
  const finishes = createEmitter<undefined>();
  let state = exercise.initialState;
  let ownSound = NO_OWN_SOUND;
  let frameCount = 0;
  let unsubscribeFromFrames: (() => void) | null = null;

  function applyEffect(effect: ExerciseEffect<Result>): void {
    switch (effect.type) {
      case 'play-tone':
        return tonePlayer.playTone(effect.midi, effect.durationSec);
      case 'signal-success':
        return services.haptics.signalSuccess();
      case 'save-result':
        return results.emit(effect.result);
      case 'stop-listening':
        return finishes.emit(undefined);
    }
  }

  function dispatchEvent(event: ExerciseEvent | Command, shouldPublish: boolean): void {
    const { state: nextState, effects = [] } = exercise.step(state, event);
    state = nextState;
    if (shouldPublish || effects.length > 0) store.setState(state, true);
    effects.forEach(applyEffect);
  }

  function handleFrame(heardFrame: PitchFrame): void {
    ownSound = advanceOwnSound(ownSound, {
      isOutputActive: tonePlayer.isPlaying(),
      hasPitch: heardFrame.pitch !== null,
      outputDelaySec: storage.settings.get().outputDelayMs / 1000,
    });
    const frame = ownSound.phase === 'silent' ? heardFrame : { ...heardFrame, pitch: null };
    const shouldPublish = ++frameCount % PUBLISH_INTERVAL_FRAMES === 0;
    dispatchEvent({ type: 'frame', frame, ownSoundPhase: ownSound.phase }, shouldPublish);
  }

  return {
    store,
    dispatchCommand: (command) => dispatchEvent(command, true),
    startRun() {
      unsubscribeFromFrames ??= listening.subscribeToFrames(handleFrame);
    },
    stopRun() {
      if (unsubscribeFromFrames === null) return;
      unsubscribeFromFrames();
      unsubscribeFromFrames = null;
      ownSound = NO_OWN_SOUND;
      tonePlayer.stopTone();
      dispatchEvent({ type: 'stop' }, true);
    },
    isOwnSoundAudible: () => ownSound.phase !== 'silent',
    subscribeToResults: results.subscribe,
    subscribeToFinish: finishes.subscribe,
  };
}
