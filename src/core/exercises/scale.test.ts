import {
  createRest,
  LOUDSPEAKER_LEAK,
  runExercise,
  TRAINED_VIBRATO,
} from '../../../test/support/run-exercise';
import type { Leak } from '../../../test/support/simulated-room';
import { scaleExercise } from './scale';
import { getScaleMidis } from './scale-notes';

const A_MAJOR = { root: 9, mode: 'major' } as const;
const TARGET_MIDIS = getScaleMidis(A_MAJOR, 4, 'up');
const START_COMMAND = {
  type: 'start',
  key: A_MAJOR,
  targetMidis: TARGET_MIDIS,
  toleranceCents: 20,
} as const;
const WAIT_FOR_TONE = createRest(1.6);

async function startScale(leak?: Leak) {
  const scale = await runExercise(scaleExercise, leak);
  scale.dispatchCommand(START_COMMAND);
  return scale;
}

test('a scale sung with a wide vibrato hits all eight notes', async () => {
  const scale = await startScale();
  for (const midi of TARGET_MIDIS) {
    await scale.sing(WAIT_FOR_TONE, { midi, durationSec: 1.5, vibrato: TRAINED_VIBRATO });
  }
  expect(scale.results).toMatchObject([
    { keyRoot: 9, scaleType: 'major', notesHit: 8, toleranceCents: 20 },
  ]);
});

test('the reference tones leaking into the microphone hit no note', async () => {
  const scale = await startScale(LOUDSPEAKER_LEAK);
  for (let noteIndex = 0; noteIndex < TARGET_MIDIS.length; noteIndex++) {
    await scale.sing(createRest(12));
    scale.dispatchCommand({ type: 'skip-note' });
  }
  const notes = TARGET_MIDIS.map((targetMidi) => ({
    targetMidi,
    settledCents: null,
    isHit: false,
  }));
  expect(scale.results).toMatchObject([{ notesHit: 0, notes }]);
});

test('a note cannot be skipped in its first 10 s', async () => {
  const scale = await startScale();
  await scale.sing(createRest(10.5));
  scale.dispatchCommand({ type: 'skip-note' });
  expect(scale.getState()).toMatchObject({ run: { notes: [] } });
});

test('a skipped note stores where the voice settled', async () => {
  const scale = await startScale();
  await scale.sing(WAIT_FOR_TONE, { midi: 68.6, durationSec: 1 }, createRest(9));
  scale.dispatchCommand({ type: 'skip-note' });
  expect(scale.getState()).toMatchObject({ run: { notes: [{ settledCents: -40, isHit: false }] } });
});

test('moving an octave moves the rest of the scale', async () => {
  const scale = await startScale();
  scale.dispatchCommand({ type: 'move-octave', octaveOffset: -1 });
  await scale.sing(WAIT_FOR_TONE, { midi: 57, durationSec: 1.3 });
  expect(scale.getState()).toMatchObject({ run: { attempt: { targetMidi: 59 } } });
});

test('stopping saves the notes sung so far', async () => {
  const scale = await startScale();
  await scale.sing(WAIT_FOR_TONE, { midi: 69, durationSec: 1.3 });
  await scale.sing(WAIT_FOR_TONE, { midi: 70, durationSec: 0.8 });
  scale.stopRun();
  expect(scale.results).toMatchObject([
    { notesHit: 1, notes: [{ isHit: true }, { isHit: false, settledCents: -100 }] },
  ]);
});

test('stopping before singing saves nothing', async () => {
  const scale = await startScale();
  await scale.sing(createRest(2));
  scale.stopRun();
  expect(scale.results).toEqual([]);
});

test('the next tone waits for the singer to stop after a hit', async () => {
  const scale = await startScale();
  await scale.sing(WAIT_FOR_TONE, { midi: 69, durationSec: 1.5 });
  expect(scale.services.speaker.getPlayedSounds()).toHaveLength(1);
  await scale.sing(createRest(0.4));
  expect(scale.services.speaker.getPlayedSounds()).toHaveLength(2);
});

test('a stopped scale continues at its current note, which keeps its settled cents', async () => {
  const scale = await startScale();
  await scale.sing(WAIT_FOR_TONE, { midi: 69, durationSec: 1.3 });
  await scale.sing(WAIT_FOR_TONE, { midi: 70, durationSec: 0.8 });
  scale.stopRun();
  scale.startRun();
  scale.dispatchCommand(START_COMMAND);
  await scale.sing(WAIT_FOR_TONE, { midi: 71, durationSec: 1.3 });
  expect(scale.getState()).toMatchObject({
    run: { notes: [{ isHit: true }, { isHit: true, settledCents: -100 }] },
  });
});
