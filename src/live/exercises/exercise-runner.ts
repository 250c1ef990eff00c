import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '../../core/events/emitter';
import type { Exercise, ExerciseEffect, ExerciseEvent } from '../../core/exercises/exercise';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { createOwnSoundDetector } from '../listening/own-sound-detector';
import type { Runtime } from '../runtime';
import { createCuePlayer } from './cue-player';

export interface ExerciseRunner<State, Command, Result> {
  /** Updated at once after a command or an effect, and otherwise with the readout. */
  store: StoreApi<State>;
  dispatchCommand: (command: Command) => void;
  /** Starts feeding the open microphone's frames to the exercise. */
  startRun: () => void;
  /** Stops the frames and the sound, and lets the exercise save what is under way. */
  stopRun: () => void;
  /** True while the microphone may be hearing the app's own sound. */
  isOwnSoundAudible: () => boolean;
  subscribeToResults: (listener: (result: Result) => void) => () => void;
  /** `listener` runs when the exercise no longer needs the microphone, or its cue is interrupted. */
  subscribeToFinish: (listener: () => void) => () => void;
}

export function createExerciseRunner<State, Command, Result>(
  runtime: Runtime,
  exercise: Exercise<State, Command, Result>,
): ExerciseRunner<State, Command, Result> {
  const { services, storage, listening, recorder, tonePlayer } = runtime;
  const store = createStore<State>(() => exercise.initialState);
  const results = createEmitter<Result>();
  const finishes = createEmitter<undefined>();
  const cuePlayer = createCuePlayer(runtime, () => finishes.emit(undefined));
  const ownSound = createOwnSoundDetector(
    storage,
    () => tonePlayer.isPlaying() || cuePlayer.isPlaying(),
  );
  let state = exercise.initialState;
  /** Null while no run is in progress. */
  let subscriptions: (() => void)[] | null = null;

  function publishState(): void {
    store.setState(state, true);
  }

  function applyEffect(effect: ExerciseEffect<Result>): void {
    switch (effect.type) {
      case 'play-tone':
        return tonePlayer.playTone(effect.midi, effect.durationSec);
      case 'play-cue':
        return cuePlayer.playCue(effect.notes);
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
    if (shouldPublish || effects.length > 0) publishState();
    effects.forEach(applyEffect);
  }

  function handleFrame(heardFrame: PitchFrame): void {
    const ownSoundPhase = ownSound.pushFrame(heardFrame);
    const frame = ownSoundPhase === 'silent' ? heardFrame : { ...heardFrame, pitch: null };
    const cueStartSec = cuePlayer.getStartSec();
    dispatchEvent({ type: 'frame', frame, ownSoundPhase, cueStartSec }, false);
  }

  return {
    store,
    dispatchCommand: (command) => dispatchEvent(command, true),
    startRun() {
      subscriptions ??= [
        listening.subscribeToFrames(handleFrame),
        listening.readoutStore.subscribe(publishState),
        recorder.excludeOwnSound(ownSound.isAudible),
      ];
    },
    stopRun() {
      if (subscriptions === null) return;
      for (const unsubscribe of subscriptions) unsubscribe();
      subscriptions = null;
      ownSound.reset();
      tonePlayer.stopTone();
      cuePlayer.stopCue();
      dispatchEvent({ type: 'stop' }, true);
    },
    isOwnSoundAudible: ownSound.isAudible,
    subscribeToResults: results.subscribe,
    subscribeToFinish: finishes.subscribe,
  };
}
