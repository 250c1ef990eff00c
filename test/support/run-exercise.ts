import type { VoiceSegment } from '../../dev/synthetic-voice';
import type { Exercise } from '../../src/core/exercises/exercise';
import { createExerciseRunner } from '../../src/live/exercises/exercise-runner';
import { createRuntime } from '../../src/live/runtime';
import { openStorage } from '../../src/storage/storage';
import { createFakeServices } from '../stand-ins/fake-services';
import { type Leak, singInRoom } from './simulated-room';

export const TRAINED_VIBRATO = { rateHz: 6, widthCents: 70 };
export const LOUDSPEAKER_LEAK: Leak = { delaySec: 0.25, gainDb: -12, tailSec: 0.4 };

export const createRest = (durationSec: number): VoiceSegment => ({ midi: null, durationSec });

/** Runs `exercise` on the real runner and tracker, over fake devices. Enables fake timers. */
export async function runExercise<State, Command, Result>(
  exercise: Exercise<State, Command, Result>,
  leak?: Leak,
) {
  jest.useFakeTimers();
  const services = createFakeServices();
  services.microphone.sampleRate = 16_000;
  const runtime = createRuntime({ services, storage: await openStorage(services.database) });
  const runner = createExerciseRunner(runtime, exercise);
  const results: Result[] = [];
  runner.subscribeToResults((result) => results.push(result));
  await new Promise((onOpen) => {
    runtime.listening.acquireMicrophone({ onOpen, onEnd: runner.stopRun });
  });
  runner.startRun();
  return {
    ...runner,
    services,
    runtime,
    results,
    getState: runner.store.getState,
    sing: (...segments: VoiceSegment[]) =>
      singInRoom(services, segments, { leak, shouldRunTimers: true }),
  };
}
