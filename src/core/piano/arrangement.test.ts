import { Note } from 'tonal';

import {
  arrangeChart,
  getChordIndexAtBeat,
  type ArrangementOptions,
  type ChordChart,
} from './arrangement';

const CHART: ChordChart = {
  key: { root: 0, mode: 'major' },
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

function formatEvents(kind: 'note' | 'click', options: Partial<ArrangementOptions>, chart = CHART) {
  return arrangeChart(chart, { ...PLAIN_OPTIONS, ...options })
    .sequence.events.filter((event) => event.kind === kind)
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
  const chart: ChordChart = {
    ...CHART,
    chords: [{ degree: 1, quality: 'maj7' }],
    beatsPerChord: 1,
  };
  expect(formatEvents('note', { pattern: 'broken' }, chart)).toBe('C4@0 E4@0.25 G4@0.5 B4@0.75');
});

test('the bass plays the root in the second octave', () => {
  expect(formatEvents('note', { hasBass: true })).toBe('C4@0 E4@0 G4@0 C2@0');
});

test('the count-in is one bar before beat 0', () => {
  expect(formatEvents('click', { hasCountIn: true })).toBe('-4! -3 -2 -1');
});

test('the click accents the first beat of a bar', () => {
  const chart = { ...CHART, chords: [...CHART.chords, ...CHART.chords], beatsPerChord: 3 };
  expect(formatEvents('click', { hasClick: true }, chart)).toBe('0! 1 2 3! 4 5');
});

test('the chord index is 0 in the count-in and wraps at the loop', () => {
  const chart = { ...CHART, chords: [...CHART.chords, ...CHART.chords] };
  expect([-1, 1.99, 2, 4].map((beat) => getChordIndexAtBeat(chart, beat))).toEqual([0, 0, 1, 0]);
});
