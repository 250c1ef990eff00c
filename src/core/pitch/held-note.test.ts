import { listDisplayedNotes, trackVoice } from '../../../test/support/track-pitch';
import { getCentsOffset } from '../music/tuning';

const vibrato = { rateHz: 6, widthCents: 70 };

/** A frame is emitted at most this long after the sound that it describes. */
const LATENCY_SEC = 0.06;

/** Times that fall on different phases of the vibrato and of the frame grid. */
const CHANGE_TIMES_SEC = [1, 1.042, 1.083, 1.125];

/** Lists the displayed notes from `deadlineSec` after a change of note, for each change time. */
function listNotesAfterChange(midis: number[], deadlineSec: number, style = {}) {
  const notes = CHANGE_TIMES_SEC.flatMap((changeSec) => {
    const frames = trackVoice(midis.map((midi) => ({ midi, durationSec: changeSec, ...style })));
    return listDisplayedNotes(frames, changeSec + deadlineSec - LATENCY_SEC - 0.01, 1.9);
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

test.each([3, -3, 7, 12, -12])('a leap of %i semitones shows within 150 ms', (interval) => {
  expect(listNotesAfterChange([57, 57 + interval], 0.15)).toEqual([57 + interval]);
});

test.each([3, -3, 12, -12])('a leap of %i under vibrato shows within 200 ms', (interval) => {
  expect(listNotesAfterChange([50, 50 + interval], 0.2, { vibrato })).toEqual([50 + interval]);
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
