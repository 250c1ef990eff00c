import { Note } from 'tonal';

import { createProgressionDraft, type ProgressionDraft } from '../model/progression';
import { arrangeProgression, getChordIndexAtBeat, type ArrangementOptions } from './arrangement';

const PROGRESSION: ProgressionDraft = {
  ...createProgressionDraft({ root: 0, mode: 'major' }),
  chords: [{ degree: 1, quality: 'maj' }],
  beatsPerChord: 2,
};

const PLAIN_OPTIONS: ArrangementOptions = {
  pattern: 'held',
  hand: 'right',
  isSmooth: false,
  hasBass: false,
  hasClick: false,
  hasCountIn: false,
};

function formatEvents(
  kind: 'note' | 'click',
  options: Partial<ArrangementOptions>,
  progression = PROGRESSION,
) {
  return arrangeProgression(progression, { ...PLAIN_OPTIONS, ...options })
    .events.filter((event) => event.kind === kind)
    .map((event) =>
      event.kind === 'note'
        ? `${Note.fromMidi(event.midi)}@${event.startBeat}`
        : `${event.startBeat}${event.isAccented ? '!' : ''}`,
    )
    .join(' ');
}

test.each([
  ['held', 'C4@0 E4@0 G4@0'],
  ['on-beat', 'C4@0 E4@0 G4@0 C4@1 E4@1 G4@1'],
  ['broken', 'C4@0 E4@0.5 G4@1 E4@1.5'],
] as const)('the %s pattern plays %s', (pattern, expected) => {
  expect(formatEvents('note', { pattern })).toBe(expected);
});

test('a broken chord of one beat still plays every tone', () => {
  const progression: ProgressionDraft = {
    ...PROGRESSION,
    chords: [{ degree: 1, quality: 'maj7' }],
    beatsPerChord: 1,
  };
  expect(formatEvents('note', { pattern: 'broken' }, progression)).toBe(
    'C4@0 E4@0.25 G4@0.5 B4@0.75',
  );
});

test.each([
  [4, 60, [0]],
  [3, 40, [0]],
  [8, 80, [0, 4]],
  [5, 40, [0, 3]],
  [8, 40, [0, 2, 4, 6]],
])(
  'a chord held for %i beats at %i BPM is struck at beats %j',
  (beatsPerChord, tempoBpm, expected) => {
    const { events } = arrangeProgression(
      { ...PROGRESSION, beatsPerChord, tempoBpm },
      PLAIN_OPTIONS,
    );
    expect([...new Set(events.map((event) => event.startBeat))]).toEqual(expected);
  },
);

test('a bass note that would outlast its sample is struck again', () => {
  const progression = { ...PROGRESSION, beatsPerChord: 8 };
  expect(formatEvents('note', { pattern: 'broken', hasBass: true }, progression)).toMatch(
    /C2@0 C2@4$/,
  );
});

test('the bass plays the root in the second octave', () => {
  expect(formatEvents('note', { hasBass: true })).toBe('C4@0 E4@0 G4@0 C2@0');
});

test('the count-in is one bar before beat 0', () => {
  expect(formatEvents('click', { hasCountIn: true })).toBe('-4! -3 -2 -1');
});

test('the click accents the first beat of a bar', () => {
  const progression = {
    ...PROGRESSION,
    chords: [...PROGRESSION.chords, ...PROGRESSION.chords],
    beatsPerChord: 3,
  };
  expect(formatEvents('click', { hasClick: true }, progression)).toBe('0! 1 2 3! 4 5');
});

test('the chord index is 0 in the count-in and wraps at the loop', () => {
  const progression = { ...PROGRESSION, chords: [...PROGRESSION.chords, ...PROGRESSION.chords] };
  expect([-1, 1.99, 2, 4].map((beat) => getChordIndexAtBeat(progression, beat))).toEqual([
    0, 0, 1, 0,
  ]);
});
