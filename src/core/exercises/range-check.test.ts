import { createRest, runExercise, TRAINED_VIBRATO } from '../../../test/support/run-exercise';
import { isNoteUnsteady, isSearching, rangeCheckExercise } from './range-check';

async function startRangeCheck() {
  const check = await runExercise(rangeCheckExercise);
  const holdNotes = (...midis: number[]) =>
    check.sing(...midis.map((midi) => ({ midi, durationSec: 1.2 })), createRest(0.3));
  return {
    ...check,
    holdNotes,
    async completeStep(midi: number) {
      await holdNotes(midi);
      check.dispatchCommand({ type: 'next-step' });
    },
    getFurthestMidi() {
      const state = check.getState();
      if (!isSearching(state)) throw new Error(`Range Check is in phase "${state.phase}"`);
      return state.furthestNote?.targetMidi ?? null;
    },
  };
}

test('A2 and then E4 is a baritone', async () => {
  const check = await startRangeCheck();
  await check.completeStep(45);
  await check.completeStep(64);
  expect(check.results).toMatchObject([{ lowMidi: 45, highMidi: 64, voiceType: 'baritone' }]);
});

test('accepts a note with a wide vibrato', async () => {
  const check = await startRangeCheck();
  await check.sing({ midi: 69, durationSec: 1.2, vibrato: TRAINED_VIBRATO });
  expect(check.getFurthestMidi()).toBe(69);
});

test('does not accept a note held for 0.9 s', async () => {
  const check = await startRangeCheck();
  await check.sing({ midi: 57, durationSec: 0.9 }, createRest(0.5));
  expect(check.getFurthestMidi()).toBeNull();
});

test('does not accept a slide that deviates by more than 30 cents', async () => {
  const check = await startRangeCheck();
  await check.sing({ midi: 60, endMidi: 55, durationSec: 4 });
  expect(check.getFurthestMidi()).toBeNull();
});

test.each([
  [true, 56.7],
  [false, 58],
])('isNoteUnsteady is %j for a note from MIDI 58 to %d', async (expected, endMidi) => {
  const check = await startRangeCheck();
  await check.sing({ midi: 58, endMidi, durationSec: 1.15 });
  const state = check.getState();
  expect(isSearching(state) && isNoteUnsteady(state)).toBe(expected);
});

test('keeps the lowest note of the first step', async () => {
  const check = await startRangeCheck();
  await check.holdNotes(48, 47, 45, 50);
  expect(check.getFurthestMidi()).toBe(45);
});

test('keeps the highest note of the second step', async () => {
  const check = await startRangeCheck();
  await check.completeStep(45);
  await check.holdNotes(62, 64, 60);
  expect(check.getFurthestMidi()).toBe(64);
});

test('rejects a low note above the high note', async () => {
  const check = await startRangeCheck();
  await check.completeStep(64);
  await check.completeStep(45);
  expect([check.getState().phase, check.results]).toEqual(['rejected', []]);
});

test('Retry in the second step keeps the low note', async () => {
  const check = await startRangeCheck();
  await check.completeStep(45);
  await check.holdNotes(70);
  check.dispatchCommand({ type: 'retry' });
  await check.completeStep(64);
  expect(check.results).toMatchObject([{ lowMidi: 45, highMidi: 64 }]);
});

test('stopping with both notes accepted saves the range', async () => {
  const check = await startRangeCheck();
  await check.completeStep(45);
  await check.holdNotes(64);
  check.stopRun();
  expect(check.results).toMatchObject([{ lowMidi: 45, highMidi: 64 }]);
});

test('an interrupted check continues from its step', async () => {
  const check = await startRangeCheck();
  await check.completeStep(45);
  await check.holdNotes(45);
  check.stopRun();
  check.startRun();
  check.dispatchCommand({ type: 'start' });
  await check.completeStep(64);
  expect(check.results).toMatchObject([{ lowMidi: 45, highMidi: 64 }]);
});

test('starting after a finished check begins a new one', async () => {
  const check = await startRangeCheck();
  await check.completeStep(45);
  await check.completeStep(64);
  check.dispatchCommand({ type: 'start' });
  expect(check.getState().phase).toBe('low');
});
