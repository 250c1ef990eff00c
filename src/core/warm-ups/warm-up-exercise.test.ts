import { getPianoMidis } from '../../../test/support/piano';
import { createRest, LOUDSPEAKER_LEAK, runExercise } from '../../../test/support/run-exercise';
import { type SingerHabits, singTargets } from '../../../test/support/warm-up-singer';
import { assessNotes, describeWeaknesses } from '../history/weaknesses';
import { summarizeNoteOffsets } from '../model/note-offsets';
import { getHitPercent } from '../model/note-result';
import { getPatternSpan, planProgram } from './plan';
import { listGraphTargets } from './round-display';
import { warmUpExercise } from './warm-up-exercise';
import { listNotesByPart } from './warm-up-run';
import { FIVE_NOTE_SCALE, LONG_TONES, TRIAD, WARM_UPS, type WarmUp } from './warm-ups';

const [C3, E3, D4] = [48, 52, 62];
const ALL_WARM_UPS = [...WARM_UPS, LONG_TONES];

const MAX_RUN_SEC = 900;

/** Starts `warmUps` in turn, each from C3 up through `keyCount` keys and back. */
async function startRun(warmUps: WarmUp[], options = {}) {
  const { notesPerMinute = 80, outputDelayMs = 0, keyCount = 1, leak } = options;
  const run = await runExercise(warmUpExercise, leak);
  run.runtime.storage.settings.update({ outputDelayMs });
  await run.runtime.piano.preloadSamples();
  const parts = warmUps.flatMap((warmUp) => {
    const range = { lowMidi: C3, highMidi: C3 + getPatternSpan(warmUp) + keyCount - 1 };
    return planProgram(warmUp, { range, notesPerMinute });
  });
  const settings = { name: 'Test', notesPerMinute, toleranceCents: 20, parts };
  run.dispatchCommand({ type: 'start-or-resume', settings });
  const { speaker } = run.services;
  const getRound = () => run.getState().run.attempt.round;

  /** The loops below await only microtasks, so Jest's timeout could not end them. */
  function isRunActive() {
    if (speaker.getTimeSec() > MAX_RUN_SEC) throw new Error(`The run exceeded ${MAX_RUN_SEC} s`);
    return run.getState().phase === 'active';
  }

  async function restWhile(isWaiting: () => boolean) {
    while (isRunActive() && isWaiting()) await run.sing(createRest(0.02));
  }

  /** The singer takes the time from the piano's first sound, not from the exercise's state. */
  async function singRound(habits: SingerHabits = {}) {
    const round = getRound();
    const soundCount = speaker.getPlayedSounds().length;
    await restWhile(() => speaker.getPlayedSounds().length === soundCount);
    const startSec = speaker.getPlayedSounds()[soundCount].startSec - round.cueNotes[0].startSec;
    const lagSec = startSec - speaker.getTimeSec() + (habits.lagSec ?? 0);
    await run.sing(...singTargets(round.targets, { ...habits, lagSec }));
    await restWhile(() => getRound() === round);
  }

  async function singToEnd(habits?: SingerHabits) {
    while (isRunActive()) await singRound(habits);
    return run.results.at(-1).notes;
  }

  return { ...run, settings, restWhile, singRound, singToEnd };
}

describe.each(ALL_WARM_UPS)('$name', (warmUp) => {
  it('accepts a singer who has vibrato, slides into each note and is 150 ms late', async () => {
    const run = await startRun([warmUp], { keyCount: 2, leak: LOUDSPEAKER_LEAK });
    expect(getHitPercent(await run.singToEnd({ lagSec: 0.15 }))).toBe(100);
  });

  it('accepts that singer behind an output delay of 250 ms, once it is set', async () => {
    const run = await startRun([warmUp], { outputDelayMs: 250 });
    expect(getHitPercent(await run.singToEnd({ lagSec: 0.4 }))).toBe(100);
  });

  it('scores nothing when the microphone hears only the piano', async () => {
    // 100 notes a minute leaves the shortest breath after the cue.
    const run = await startRun([warmUp], { notesPerMinute: 100, leak: LOUDSPEAKER_LEAK });
    const heardMidis = new Set();
    run.runtime.listening.subscribeToFrames(({ pitch }) => heardMidis.add(pitch?.noteMidi));
    await run.restWhile(() => true);

    const notes = listNotesByPart(run.getState().run).flat();
    expect(heardMidis).toContain(notes[0].targetMidi);
    expect(notes.map(({ settledCents }) => settledCents)).toEqual(warmUp.degrees.map(() => null));
    expect(run.results).toEqual([]);
  });
});

it.each([-0.1, 0, 0.15])(
  'accepts a singer %s s off the beat at the fastest tempo',
  async (lagSec) => {
    const run = await startRun([FIVE_NOTE_SCALE], { notesPerMinute: 140 });
    expect(getHitPercent(await run.singToEnd({ lagSec }))).toBe(100);
  },
);

it('shifts the targets by the output delay', async () => {
  async function getFirstTargetSec(outputDelayMs: number) {
    const run = await startRun([TRIAD], { outputDelayMs });
    await run.sing(createRest(1));
    return listGraphTargets(run.getState().run.attempt)[0].startSec;
  }
  expect((await getFirstTargetSec(250)) - (await getFirstTargetSec(0))).toBeCloseTo(0.25);
});

it('marks a singer who is 40 cents flat on the third on those notes alone', async () => {
  const run = await startRun([FIVE_NOTE_SCALE]);
  const isThird = FIVE_NOTE_SCALE.degrees.map(({ degree }) => degree === 3);
  await run.singToEnd({ lagSec: 0.15, getCents: (midi) => (midi === E3 ? -40 : 0) });
  const marks = listGraphTargets(run.getState().run.attempt).flatMap(({ result }) => result ?? []);
  expect(marks).toEqual(isThird.map((isFlat) => (isFlat ? 'flat' : 'in-tune')));
});

it('gives History enough to tell a singer who is 30 cents flat above D4 so', async () => {
  const run = await startRun([FIVE_NOTE_SCALE], { keyCount: 13 });
  const notes = await run.singToEnd({ getCents: (midi) => (midi > D4 ? -30 : 0) });
  const assessments = assessNotes(summarizeNoteOffsets(notes, '2027-01-08'));
  expect(describeWeaknesses(assessments, 'letters')).toEqual([
    'Above D4 you tend to sing about 30 cents flat.',
  ]);
});

it('plays the pattern once, and the chord and first note before each round', async () => {
  const run = await startRun([TRIAD], { keyCount: 2 });
  await run.restWhile(() => true);
  expect(getPianoMidis(run.services.speaker.getPlayedSounds())).toEqual([
    ...[48, 52, 55, 52, 48],
    ...[48, 52, 55, 48],
    ...[49, 53, 56, 49],
    ...[48, 52, 55, 48],
  ]);
});

it('saves after each part, before the run ends', async () => {
  const run = await startRun([TRIAD, LONG_TONES]);
  await run.singRound();
  expect(run.getState().phase).toBe('active');
  expect(run.results.map(({ notes }) => notes.length)).toEqual([5]);
});

it('does not count the notes of a skipped part', async () => {
  const run = await startRun([FIVE_NOTE_SCALE, TRIAD]);
  run.dispatchCommand({ type: 'skip-part' });
  expect((await run.singToEnd()).map(({ isHit }) => isHit)).toEqual(Array(5).fill(true));
});

it('pauses at an interruption and saves what was sung', async () => {
  const run = await startRun([TRIAD], { keyCount: 2 });
  await run.singRound();
  run.services.microphone.interruptCapture('interrupted');
  expect(run.getState()).toMatchObject({ phase: 'paused', run: { roundIndex: 1 } });
  expect(run.results.map(({ notes }) => notes.length)).toEqual([5]);
});

it.each(['skip-part', 'finish', 'stop'])('does not count the silence before %s', async (type) => {
  const run = await startRun([FIVE_NOTE_SCALE], { keyCount: 2 });
  await run.singRound();
  await run.restWhile(() => run.getState().run.attempt.notes.length < 3);
  run.dispatchCommand({ type });
  expect(getHitPercent(run.results.at(-1).notes)).toBe(100);
});

it('gives no credit for a neighboring note that is held instead of the target', async () => {
  const run = await startRun([FIVE_NOTE_SCALE], { notesPerMinute: 140 });
  const notes = await run.singToEnd({ getCents: (midi) => (midi === E3 ? 100 : 0) });
  expect(notes.filter(({ isHit }) => !isHit).map(({ targetMidi }) => targetMidi)).toEqual([E3, E3]);
});

it('silences the piano when it pauses', async () => {
  const run = await startRun([TRIAD]);
  await run.sing(createRest(3));
  run.stopRun();
  await run.sing(createRest(0.5));
  expect(run.services.speaker.getActiveSounds()).toEqual([]);
});

it('resumes at the interrupted round, and keeps the earlier notes', async () => {
  const run = await startRun([TRIAD], { keyCount: 2 });
  await run.singRound();
  run.stopRun();
  run.startRun();
  run.dispatchCommand({ type: 'start-or-resume', settings: run.settings });
  expect((await run.singToEnd()).map(({ isHit }) => isHit)).toEqual(Array(15).fill(true));
});
