import {
  createRest,
  LOUDSPEAKER_LEAK,
  runExercise,
  TRAINED_VIBRATO,
} from '../../../test/support/run-exercise';
import type { Leak } from '../../../test/support/simulated-room';
import { getGuidance } from './guidance';
import { describeMatchOutcome } from './match-outcome';
import { pitchMatchExercise } from './pitch-match';

const A4 = 69;
const WAIT_FOR_TONE = createRest(2.3);

async function startMatch({
  toleranceCents = 20,
  leak,
}: { toleranceCents?: number; leak?: Leak } = {}) {
  const match = await runExercise(pitchMatchExercise, leak);
  match.dispatchCommand({ type: 'start', targetMidi: A4, toleranceCents });
  function getAttempt() {
    const state = match.getState();
    if (state.phase === 'idle') throw new Error('Pitch Match has no attempt');
    return state.attempt;
  }
  function getCurrentGuidance() {
    const { cents } = getAttempt();
    return cents === null ? null : getGuidance(cents, toleranceCents);
  }
  return { ...match, getAttempt, getCurrentGuidance };
}

test('a wide vibrato around the target succeeds', async () => {
  const match = await startMatch();
  await match.sing(WAIT_FOR_TONE, { midi: A4, durationSec: 2.5, vibrato: TRAINED_VIBRATO });
  expect(match.results).toMatchObject([{ targetMidi: A4, success: true, bestHoldSec: 2 }]);
});

test('success vibrates once', async () => {
  const match = await startMatch();
  await match.sing(WAIT_FOR_TONE, { midi: A4, durationSec: 3 });
  expect(match.services.haptics.getSuccessCount()).toBe(1);
});

test('a vibrato 40 cents flat is told to go higher', async () => {
  const match = await startMatch();
  await match.sing(WAIT_FOR_TONE, { midi: A4 - 0.4, durationSec: 1, vibrato: TRAINED_VIBRATO });
  expect(match.getCurrentGuidance()).toBe('A little higher');
});

test('a vibrato 40 cents flat fails after 15 s', async () => {
  const match = await startMatch();
  const flatNote = { midi: A4 - 0.4, vibrato: TRAINED_VIBRATO };
  await match.sing(WAIT_FOR_TONE, { ...flatNote, durationSec: 14.5 });
  expect(match.results).toEqual([]);
  await match.sing({ ...flatNote, durationSec: 0.5 });
  expect(match.results).toMatchObject([{ success: false }]);
});

test('40 cents flat succeeds at ±50, and the result stores that tolerance', async () => {
  const match = await startMatch({ toleranceCents: 50 });
  await match.sing(WAIT_FOR_TONE, { midi: A4 - 0.4, durationSec: 2.5 });
  expect(match.results).toMatchObject([{ success: true, toleranceCents: 50 }]);
});

test('changing the tolerance restarts the hold', async () => {
  const match = await startMatch({ toleranceCents: 50 });
  await match.sing(WAIT_FOR_TONE, { midi: A4, durationSec: 1.5 });
  match.dispatchCommand({ type: 'set-tolerance', toleranceCents: 10 });
  expect(match.getAttempt()).toMatchObject({ toleranceCents: 10, bestHeldFrames: 0 });
});

test('a hold that is in progress at the timeout can still succeed', async () => {
  const match = await startMatch();
  await match.sing(createRest(16), { midi: A4, durationSec: 2.5 });
  expect(match.results).toMatchObject([{ success: true }]);
});

test('two short holds do not add up', async () => {
  const match = await startMatch();
  const note = { midi: A4, durationSec: 1.5 };
  await match.sing(WAIT_FOR_TONE, note, createRest(0.3), note);
  expect(match.getState().phase).toBe('active');
});

test('the reference tone leaking into the microphone earns nothing', async () => {
  const match = await startMatch({ leak: LOUDSPEAKER_LEAK });
  await match.sing(createRest(5));
  match.dispatchCommand({ type: 'replay-tone' });
  await match.sing(createRest(16.5));
  expect(match.results).toMatchObject([
    { success: false, bestHoldSec: 0, notes: [{ settledCents: null }] },
  ]);
});

test('a singer who joins during the tone and holds on succeeds', async () => {
  const match = await startMatch({ leak: LOUDSPEAKER_LEAK });
  await match.sing(createRest(1), { midi: A4, durationSec: 4.2, vibrato: TRAINED_VIBRATO });
  expect(match.results).toMatchObject([{ success: true }]);
});

test('A3 sung against A4 gets the octave message', async () => {
  const match = await startMatch();
  await match.sing(WAIT_FOR_TONE, { midi: A4 - 12, durationSec: 3 });
  expect(match.getCurrentGuidance()).toBe('Right note, an octave lower');
});

test('the octave offset remains after the singer stops', async () => {
  const match = await startMatch();
  await match.sing(WAIT_FOR_TONE, { midi: A4 - 12, durationSec: 1 }, createRest(1));
  expect(match.getAttempt().octaveOffset).toBe(-1);
});

test('a reset attempt is not a failure', async () => {
  const match = await startMatch();
  await match.sing(WAIT_FOR_TONE, { midi: A4 - 12, durationSec: 1 });
  match.dispatchCommand({ type: 'reset' });
  match.dispatchCommand({ type: 'start', targetMidi: A4 - 12, toleranceCents: 20 });
  await match.sing(WAIT_FOR_TONE, { midi: A4 - 12, durationSec: 2.5 });
  expect(match.results).toMatchObject([{ targetMidi: A4 - 12, success: true }]);
});

test('stores where the voice first settled, not the slide or the correction', async () => {
  const match = await startMatch();
  await match.sing(
    WAIT_FOR_TONE,
    { midi: A4 - 3, endMidi: A4 - 0.35, durationSec: 0.3 },
    { midi: A4 - 0.35, durationSec: 0.8 },
    { midi: A4, durationSec: 2.5 },
  );
  expect(match.results[0].notes[0].settledCents).toBeCloseTo(-35, -1);
});

test('a vibrato does not bias the settled cents', async () => {
  const match = await startMatch();
  await match.sing(WAIT_FOR_TONE, { midi: A4 - 0.3, durationSec: 1, vibrato: TRAINED_VIBRATO });
  expect(match.getAttempt().settledCents).toBeCloseTo(-30, -1);
});

test('starting the next note saves a sung attempt as a failure', async () => {
  const match = await startMatch();
  await match.sing(WAIT_FOR_TONE, { midi: A4 + 1, durationSec: 1 });
  match.dispatchCommand({ type: 'start', targetMidi: 60, toleranceCents: 20 });
  expect(match.results).toMatchObject([
    { success: false, notes: [{ targetMidi: A4, settledCents: 100, isHit: false }] },
  ]);
});

test('stopping before singing saves nothing', async () => {
  const match = await startMatch();
  await match.sing(createRest(4));
  match.stopRun();
  expect(match.results).toEqual([]);
});

test('a voice that wavers around one pitch settles at its mean', async () => {
  const match = await startMatch();
  const rise = { midi: A4 - 12.5, endMidi: A4 - 11.5, durationSec: 0.2 };
  const fall = { midi: rise.endMidi, endMidi: rise.midi, durationSec: 0.2 };
  await match.sing(WAIT_FOR_TONE, rise, fall, rise, fall, rise, fall);
  expect(match.getAttempt().octaveOffset).toBe(-1);
});

test.each([
  [A4 - 0.4, 1, 'Not yet. Aim higher'],
  [A4 + 3, 1, 'Not yet. Aim lower'],
  [A4 - 12, 1, 'Right note, an octave lower'],
  [A4, 0.4, 'Not yet. Hold it longer'],
  [A4, 1.25, 'Nearly: you held it for 1.2 s'],
  [null, 1, 'No steady note heard. Try again'],
])('MIDI %j sung for %d s ends with "%s"', async (midi, durationSec, expected) => {
  const match = await startMatch();
  await match.sing(WAIT_FOR_TONE, { midi, durationSec }, createRest(0.5));
  expect(describeMatchOutcome(match.getAttempt())).toBe(expected);
});
