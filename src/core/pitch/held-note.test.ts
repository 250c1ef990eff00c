import { listDisplayedNotes, trackVoice } from '../../../test/support/track-pitch';
import { listIntegers } from '../math/numbers';
import { getCentsOffset } from '../music/tuning';
import { FRAME_INTERVAL_SEC } from './pitch-frame';

const vibrato = { rateHz: 6, widthCents: 70 };

/** The tracker's 60 ms, plus a frame that waits for the rest of a 20 ms microphone chunk. */
const LATENCY_SEC = 0.07;

/** Times that fall on different phases of the vibrato and of the frame grid. */
const CHANGE_TIMES_SEC = listIntegers(0, 7).map((index) => 0.5 + index / (8 * vibrato.rateHz));

/** Lists the notes displayed from `deadlineSec` after the new note starts, for each change time. */
function listNotesAfterChange(
  [fromMidi, toMidi]: number[],
  deadlineSec: number,
  { glideSec = 0, ...style } = {},
) {
  const notes = CHANGE_TIMES_SEC.flatMap((changeSec) => {
    const startSec = changeSec + glideSec;
    const getStyleAt = (timeSec: number) => ({ ...style, vibratoPhase: timeSec * vibrato.rateHz });
    const glide = { midi: fromMidi, endMidi: toMidi, durationSec: glideSec };
    const frames = trackVoice([
      { midi: fromMidi, durationSec: changeSec, ...getStyleAt(0) },
      ...(glideSec > 0 ? [{ ...glide, ...getStyleAt(changeSec) }] : []),
      { midi: toMidi, durationSec: 0.6, ...getStyleAt(startSec) },
    ]);
    const lastEmittedSec = startSec + deadlineSec - LATENCY_SEC - FRAME_INTERVAL_SEC;
    return listDisplayedNotes(frames, lastEmittedSec, startSec + 0.55);
  });
  return [...new Set(notes)];
}

describe('A4 with a vibrato of 6 Hz and 70 cents', () => {
  const frames = trackVoice([{ midi: 69, durationSec: 3, vibrato }]);
  const pitches = frames.slice(60, -5).flatMap(({ pitch }) => pitch ?? []);

  test('is displayed as A4 throughout', () => {
    expect(listDisplayedNotes(frames, 0.03, 2.97)).toEqual([69]);
  });

  test('has its center within 3 cents', () => {
    const offsets = pitches.map(({ centerMidi }) => Math.abs(getCentsOffset(centerMidi, 69)));
    expect(Math.max(...offsets)).toBeLessThan(3);
  });

  test('reports the rate', () => {
    expect(frames[200].pitch?.vibrato?.rateHz).toBeCloseTo(6, 0.5);
  });

  test('reports the width', () => {
    expect(frames[200].pitch?.vibrato?.widthCents).toBeCloseTo(70, -0.5);
  });

  test('keeps the wave in the pitch line', () => {
    const midis = pitches.map(({ midi }) => midi);
    expect(Math.max(...midis) - Math.min(...midis)).toBeGreaterThan(1.25);
  });
});

describe.each([
  ['without vibrato', {}],
  ['under vibrato', { vibrato }],
  ['after a glide', { glideSec: 0.06 }],
  ['after a glide under vibrato', { glideSec: 0.06, vibrato }],
])('%s', (_, style) => {
  const leaps = [50, 69].flatMap((midi) => [3, -3, 7, 12, -12].map((step) => [midi, midi + step]));

  test.each(leaps)('a leap from MIDI %i to %i shows within 150 ms', (fromMidi, toMidi) => {
    expect(listNotesAfterChange([fromMidi, toMidi], 0.15, style)).toEqual([toMidi]);
  });
});

test.each([4.5, 5.5, 7])('a vibrato of %d Hz and 140 cents is not a series of leaps', (rateHz) => {
  const wideVibrato = { vibrato: { rateHz, widthCents: 140 }, vibratoPhase: 0.75 };

  const frames = trackVoice([{ midi: 69, durationSec: 2, ...wideVibrato }]);

  expect(listDisplayedNotes(frames, 0.2, 1.95)).toEqual([69]);
});

test.each([1, -1])('a step of %i semitone under vibrato shows within 300 ms', (interval) => {
  expect(listNotesAfterChange([69, 69 + interval], 0.3, { vibrato })).toEqual([69 + interval]);
});

test('a whole-tone step does not display the note in between', () => {
  const frames = trackVoice([60, 62].map((midi) => ({ midi, durationSec: 1 })));

  expect(listDisplayedNotes(frames, 0.03, 1.97)).toEqual([60, 62]);
});

test.each([
  [69.7, [69]],
  [69.8, [69, 70]],
])('a held A4 that drifts to %d is displayed as %j', (endMidi, expectedNotes) => {
  const frames = trackVoice([
    { midi: 69, endMidi, durationSec: 1 },
    { midi: endMidi, durationSec: 0.5 },
  ]);

  expect(listDisplayedNotes(frames, 0.03, 1.45)).toEqual(expectedNotes);
});

test.each([
  ['a slight waver', { rateHz: 6, widthCents: 15 }],
  ['a slow wander', { rateHz: 2, widthCents: 60 }],
])('%s is not vibrato', (_, modulation) => {
  const frames = trackVoice([{ midi: 69, durationSec: 3, vibrato: modulation }]);

  expect(frames[250].pitch).toMatchObject({ vibrato: null });
});

test('the vibrato ends when the note becomes straight', () => {
  const frames = trackVoice([
    { midi: 69, durationSec: 1, vibrato },
    { midi: 69, durationSec: 1 },
  ]);

  expect(frames[140].pitch).toMatchObject({ vibrato: null });
});
