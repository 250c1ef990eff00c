import { findBestRange, listRangeMarks } from './range-marks';

function buildNotes(centsByMidi: Record<number, (number | null)[]>) {
  return Object.entries(centsByMidi).flatMap(([midi, offsets]) =>
    offsets.map((settledCents) => ({
      targetMidi: Number(midi),
      settledCents,
      isHit: settledCents !== null && Math.abs(settledCents) <= 20,
    })),
  );
}

it('marks each sung pitch by most of its attempts', () => {
  const notes = buildNotes({ 48: [0, 5, -30], 50: [-30, -35, 0], 52: [40], 53: [null] });
  expect(listRangeMarks(notes)).toEqual([
    { midi: 48, intonation: 'in-tune' },
    { midi: 50, intonation: 'flat' },
    { midi: 52, intonation: 'sharp' },
  ]);
});

it('finds the longest in-tune part of the range', () => {
  const notes = buildNotes({ 48: [0], 50: [-30], 52: [0], 53: [0], 55: [0], 57: [-30] });
  expect(findBestRange(listRangeMarks(notes))).toMatchObject({ lowMidi: 52, highMidi: 55 });
});
