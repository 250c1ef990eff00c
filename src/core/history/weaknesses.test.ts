import { createSeededRandom } from '../../../dev/seeded-random';
import { listIntegers } from '../math/numbers';
import { mergeNoteOffsets, summarizeNoteOffsets } from '../model/note-offsets';
import { assessNotes, describeWeaknesses, findWeakestNote } from './weaknesses';

const D4 = 62;

/** Attempts at each note from G3 to G4, scattered by up to 15 cents around the singer's bias. */
function simulateOffsets(getBiasCents, { attemptCount = 10, date = '2027-01-08', seed = 1 } = {}) {
  const getRandom = createSeededRandom(seed);
  const notes = listIntegers(55, 67).flatMap((targetMidi) =>
    Array.from({ length: attemptCount }, () => ({
      targetMidi,
      settledCents: getBiasCents(targetMidi) + 30 * (getRandom() - 0.5),
      isHit: false,
    })),
  );
  return summarizeNoteOffsets(notes, date);
}

const describeOffsets = (offsets) => describeWeaknesses(assessNotes(offsets), 'letters');

it('tells a singer who is 30 cents flat above D4 so', () => {
  expect(describeOffsets(simulateOffsets((midi) => (midi > D4 ? -30 : 0)))).toEqual([
    'Above D4 you tend to sing about 30 cents flat.',
  ]);
});

it('tells none of 100 accurate singers of a weakness, even on the least evidence', () => {
  const descriptions = listIntegers(1, 100).flatMap((seed) =>
    describeOffsets(simulateOffsets(() => 0, { attemptCount: 6, seed })),
  );
  expect(descriptions).toEqual([]);
});

it.each([
  [[55, 56], /^Below A3 .* sharp/],
  [[60], /^On C4 .* sharp/],
  [[59, 60, 61], /^From B3 to C♯4 .* sharp/],
])('locates the sharp notes %j', (sharpMidis, expectedText) => {
  expect(describeOffsets(simulateOffsets((midi) => (sharpMidis.includes(midi) ? 35 : 0)))).toEqual([
    expect.stringMatching(expectedText),
  ]);
});

it('does not extend a weakness over notes that have no evidence', () => {
  const offsets = simulateOffsets((midi) => (midi > D4 ? -30 : 0));
  expect(describeOffsets(offsets.filter(({ midi }) => [55, 65, 67].includes(midi)))).toEqual([
    expect.stringMatching(/^From F4 to G4 /),
  ]);
});

it('says nothing about a note with fewer than six attempts', () => {
  expect(assessNotes(simulateOffsets(() => -40, { attemptCount: 5 }))).toEqual([]);
});

it('ignores notes sung in another octave', () => {
  expect(simulateOffsets(() => -1200)).toEqual([]);
});

it('selects the note that is furthest out as the weakest', () => {
  const offsets = simulateOffsets((midi) => ({ 57: 30, 64: -55 })[midi] ?? 0);
  expect(findWeakestNote(assessNotes(offsets)).midi).toBe(64);
});

it('stops reporting a habit that was corrected', () => {
  const oldOffsets = simulateOffsets(() => -30, { attemptCount: 50, date: '2026-07-08' });
  const newOffsets = simulateOffsets(() => 0);
  expect(describeOffsets(mergeNoteOffsets([...oldOffsets, ...newOffsets]))).toEqual([]);
});
