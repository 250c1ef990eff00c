import { createRest, LOUDSPEAKER_LEAK, runExercise } from '../../../test/support/run-exercise';
import type { Leak } from '../../../test/support/simulated-room';
import type { Exercise } from '../../core/exercises/exercise';
import { longToneExercise } from '../../core/exercises/long-tone';
import { readFrames } from '../takes/pitch-line-file';

async function startLongTone(leak?: Leak) {
  const run = await runExercise(longToneExercise, leak);
  run.dispatchCommand({ type: 'start', chosenMidi: null });
  return run;
}

const pitchedFrameCounter: Exercise<number, never, never> = {
  initialState: 0,
  step: (count, event) => ({
    state: event.type === 'frame' && event.frame.pitch ? count + 1 : count,
  }),
};

/** Plays a tone to a silent room and counts the pitched frames before and after masking. */
async function countLeakedFrames(leak: Leak, outputDelayMs: number) {
  const run = await runExercise(pitchedFrameCounter, leak);
  let heard = 0;
  run.runtime.storage.settings.update({ outputDelayMs });
  run.runtime.listening.subscribeToFrames(({ pitch }) => pitch && heard++);
  run.runtime.tonePlayer.playTone(69);
  await run.sing(createRest(3));
  return { heard, scored: run.getState() };
}

test('masks a tone that the tracker hears through the loudspeaker', async () => {
  const { heard, scored } = await countLeakedFrames(LOUDSPEAKER_LEAK, 0);
  expect(heard).toBeGreaterThan(120);
  expect(scored).toBe(0);
});

test('the output delay setting extends the mask', async () => {
  const lateLeak = { ...LOUDSPEAKER_LEAK, delaySec: 0.65 };
  expect((await countLeakedFrames(lateLeak, 0)).scored).toBeGreaterThan(0);
  expect((await countLeakedFrames(lateLeak, 400)).scored).toBe(0);
});

test('listens as soon as the tone ends when the microphone did not hear it', async () => {
  const run = await startLongTone();
  run.runtime.tonePlayer.playTone(69);
  await run.sing(createRest(1.1));
  expect(run.getState()).toMatchObject({ ownSoundPhase: 'silent' });
});

test('publishes at most 20 states for 100 frames', async () => {
  const run = await startLongTone();
  const listener = jest.fn();
  run.store.subscribe(listener);
  await run.sing({ midi: 57, durationSec: 1 });
  expect(listener.mock.calls.length).toBeLessThanOrEqual(20);
  expect(listener.mock.calls.length).toBeGreaterThan(15);
});

test('an interruption saves what is under way', async () => {
  const run = await startLongTone();
  await run.sing({ midi: 57, durationSec: 2 });
  run.services.microphone.interruptCapture();
  expect(run.results).toMatchObject([{ durationSec: expect.closeTo(2, 1) }]);
});

test('going to the background saves what is under way', async () => {
  const run = await startLongTone();
  await run.sing({ midi: 57, durationSec: 2 });
  run.services.appLifecycle.setState('background');
  expect(run.results).toHaveLength(1);
});

test('stopping silences the tone', async () => {
  const run = await startLongTone();
  run.runtime.tonePlayer.playTone(69);
  await run.sing(createRest(0.1));
  run.stopRun();
  await run.sing(createRest(0.1));
  expect(run.services.speaker.getActiveSounds()).toEqual([]);
});

test('a take omits the cue that rings on after its run has stopped', async () => {
  const cueEffect = { type: 'play-cue', notes: [{ midi: 60, startSec: 0, endSec: 2 }] } as const;
  const cueExercise: Exercise<null, { type: 'start' }, never> = {
    initialState: null,
    step: (state, { type }) => ({ state, effects: type === 'start' ? [cueEffect] : [] }),
  };
  const run = await runExercise(cueExercise, LOUDSPEAKER_LEAK);
  const { recorder } = run.runtime;
  recorder.start({ sourceTool: 'warmup' });
  const { takeId } = recorder.store.getState();
  run.dispatchCommand({ type: 'start' });
  await run.sing(createRest(1.5));

  run.stopRun();
  await run.sing(createRest(1.5), { midi: 70, durationSec: 0.5 });
  recorder.stop();
  await jest.advanceTimersByTimeAsync(0);

  const frames = await readFrames(run.services.files, takeId, { startSec: 0, endSec: 4 });
  expect(new Set(frames.flatMap(({ pitch }) => pitch?.noteMidi ?? []))).toEqual(new Set([70]));
});
